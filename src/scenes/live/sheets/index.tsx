import {
  StackActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {ConfirmSheet} from 'components/ConfirmSheet';
import {FormationView} from 'components/FormationView';
import {RotationSheet} from 'components/RotationSheet';
import {Sheet} from 'components/Sheet';
import {TapGuard} from 'components/Sheet/TapGuard';
import {t} from 'i18n';
import {abandon} from 'volleyball/match/recording';

import {useLive, useWholeLive} from '../feed';
import {useRecorder, type OpenSheet} from '../recorder';
import {ConflictSheet} from './ConflictSheet';
import {LiberoSheet} from './LiberoSheet';
import {MatchMenu} from './MatchMenu';
import {SetSummarySheet} from './SetSummarySheet';
import {SubstitutionSheet} from './SubstitutionSheet';
import {TagSheet} from './TagSheet';
import {TimeoutSheet} from './TimeoutSheet';

function ChosenSheet({sheet}: {sheet: OpenSheet}): ReactNode {
  const recorder = useRecorder();
  const {set, roster} = useWholeLive();
  switch (sheet.name) {
    case 'tag':
      return <TagSheet playerId={sheet.playerId} />;
    case 'conflict':
      return <ConflictSheet {...sheet} />;
    case 'substitution':
      return <SubstitutionSheet missedId={sheet.missedId} />;
    case 'timeout':
      return <TimeoutSheet />;
    case 'libero':
      return <LiberoSheet />;
    case 'menu':
      return <MatchMenu />;
    case 'formation':
      return (
        <Sheet title={t('live.formation')} onClose={recorder.close}>
          <FormationView plan={set.plan} court={set.court} roster={roster} />
        </Sheet>
      );
    case 'rotation':
      return (
        <RotationSheet
          court={set.court}
          roster={roster}
          onCorrect={recorder.enter}
          onClose={recorder.close}
        />
      );
    case 'abandon':
      return (
        <ConfirmSheet
          title={t('live.menu.abandonTitle')}
          message={t('live.menu.abandonMessage')}
          confirmLabel={t('live.menu.abandonConfirm')}
          onConfirm={() => recorder.change(abandon)}
          onCancel={recorder.close}
        />
      );
  }
}

/** Whatever lies over the board: a sheet that was asked for, or what follows a set or the match. */
export function Sheets(): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {matchId} = useRecorder();
  const {sheet, isMatchOver, showsSummary} = useLive(live => ({
    sheet: live.sheet,
    isMatchOver: live.match.state !== 'live',
    showsSummary: live.set.state === 'finished' && live.wantsSummary,
  }));
  if (!isFocused) {
    return null;
  }
  if (isMatchOver) {
    return (
      <TapGuard
        onQuiet={() =>
          navigation.dispatch(StackActions.popTo('Report', {matchId}))
        }
      />
    );
  }
  if (sheet) {
    return <ChosenSheet sheet={sheet} />;
  }
  return showsSummary && <SetSummarySheet />;
}
