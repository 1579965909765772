import type {ReactNode} from 'react';

import {Button} from 'components/Button';
import {Footnote} from 'components/ExplainedPanel';
import {ScanStatus} from 'components/ScanStatus';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {playerLabel} from 'i18n/players';
import type {Side} from 'volleyball/scoring';
import {playerIn} from 'volleyball/team';

import {ForecastBasis, ForecastVerdict} from './ForecastNotes';
import {StartOptions} from './StartOptions';
import {useLineupOutlook, type OutlookSubject} from './useLineupOutlook';

export interface AdviceProps extends OutlookSubject {
  firstServe: Side;
  /** `steps` as in `turned`. */
  onTurn(steps: number): void;
}

export function Advice({
  firstServe,
  onTurn,
  ...subject
}: AdviceProps): ReactNode {
  const {plan, roster, target} = subject;
  const {scan, advice} = useLineupOutlook(subject);
  if (!advice) {
    return (
      <>
        <ScanStatus scan={scan} />
        {scan.digests && (
          <Text tone="muted">{t('tactics.start.tooFewForLineup')}</Text>
        )}
      </>
    );
  }

  const {outlook, basis, usesOtherLineups} = advice;
  const {best, matters} = outlook.choices[firstServe];
  const startsThere = best === 0;
  const player = playerLabel(playerIn(roster, plan.zones[best]));
  return (
    <>
      <ScanStatus scan={scan} />
      <ForecastVerdict
        headline={
          matters
            ? t('tactics.start.withPlayer', {player})
            : t('tactics.start.any')
        }
        outlook={outlook}
        firstServe={firstServe}
      />
      {matters && (
        <Button
          icon={startsThere ? 'check' : 'rotate-cw'}
          label={t(startsThere ? 'tactics.start.stay' : 'tactics.start.turn')}
          disabled={startsThere}
          onPress={() => onTurn(best)}
        />
      )}
      <StartOptions
        advice={advice}
        roster={roster}
        firstServe={firstServe}
        onTurn={onTurn}
      />
      {usesOtherLineups && (
        <Footnote>{t('tactics.start.otherLineups')}</Footnote>
      )}
      <ForecastBasis basis={basis} target={target} />
    </>
  );
}
