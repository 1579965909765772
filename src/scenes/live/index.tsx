import {useFocusEffect} from '@react-navigation/native';
import {memo, useCallback, type ReactNode} from 'react';

import {MatchGate} from 'components/MatchGate';
import {t} from 'i18n';
import type {SceneProps} from 'scenes/routes';
import {useServices} from 'services';

import {Board} from './Board';
import {RecorderContext, WaitingContext} from './context';
import {Sheets} from './sheets';
import {useLiveRecording} from './useLiveRecording';

const Recording = memo(function LiveRecording({
  matchId,
}: {
  matchId: string;
}): ReactNode {
  const {recorder, waiting, sheet, wantsSummary} = useLiveRecording(matchId);
  return (
    <RecorderContext value={recorder}>
      <WaitingContext value={waiting}>
        <Board />
      </WaitingContext>
      <Sheets sheet={sheet} wantsSummary={wantsSummary} />
    </RecorderContext>
  );
});

export function LiveScene({route}: SceneProps<'Live'>): ReactNode {
  const {matchId} = route.params;
  const {keepAwake} = useServices();

  useFocusEffect(
    useCallback(() => {
      keepAwake.activate();
      return () => keepAwake.deactivate();
    }, [keepAwake]),
  );

  return (
    <MatchGate matchId={matchId} title={t('live.title')}>
      {() => <Recording matchId={matchId} />}
    </MatchGate>
  );
}
