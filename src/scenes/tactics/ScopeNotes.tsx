import type {ReactNode} from 'react';

import {Button} from 'components/Button';
import {Footnote} from 'components/ExplainedPanel';
import {Stack} from 'components/Layout';
import {Notice} from 'components/Notice';
import {useAppSelector} from 'data/hooks/redux';
import {selectSummaries} from 'data/redux/selectors';
import {t} from 'i18n';
import {dotted} from 'i18n/figures';
import {extentOf} from 'i18n/tactics';
import {hasSetter, startsDiffer} from 'volleyball/tactics/groups';

import type {AnalysisProps} from './useBreakdown';
import type {Tactics} from './useTactics';

/** What the figures cover, and what they leave out or mix. */
export function ScopeNotes({
  breakdown,
  grouping,
  scope: {period},
  setGrouping,
}: AnalysisProps & Pick<Tactics, 'scope' | 'setGrouping'>): ReactNode {
  const {sets, setsLeftOut} = breakdown;
  const extent = extentOf(breakdown);
  const state = useAppSelector(selectSummaries).find(
    ({id}) => period.kind === 'match' && id === period.matchId,
  )?.state;
  const isUnfinished = state === 'live' || state === 'abandoned';
  return (
    <>
      <Stack gap="none">
        <Footnote>
          {dotted(
            isUnfinished ? t(`tactics.scope.state.${state}`) : extent.matches,
            extent.sets,
            extent.rallies,
          )}
        </Footnote>
        {!hasSetter(sets) && <Footnote>{t('tactics.scope.noSetter')}</Footnote>}
        {setsLeftOut > 0 && (
          <Footnote>
            {t('tactics.scope.setsWithoutSetter', {count: setsLeftOut})}
          </Footnote>
        )}
      </Stack>
      {grouping === 'rotation' && startsDiffer(sets) && (
        <Notice
          message={t('tactics.scope.startsDiffer')}
          action={
            hasSetter(sets) && (
              <Button
                label={t('tactics.scope.regroup')}
                aria-label={t('tactics.scope.regroupBySetter')}
                onPress={() => setGrouping('setterZone')}
              />
            )
          }
        />
      )}
    </>
  );
}
