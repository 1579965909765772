import {useFocusEffect} from '@react-navigation/native';
import {memo, useCallback, type ReactNode} from 'react';
import {Provider} from 'react-redux';

import {Stack} from 'components/Layout';
import {MatchGate} from 'components/MatchGate';
import {t} from 'i18n';
import type {SceneProps} from 'scenes/routes';
import {useServices} from 'services';

import {Board} from './Board';
import {FeedContext} from './feed';
import {RecorderContext} from './recorder';
import {Sheets} from './sheets';
import {useLiveRecording} from './useLiveRecording';

const Recording = memo(function LiveRecording({
  matchId,
}: {
  matchId: string;
}): ReactNode {
  const recorder = useLiveRecording(matchId);
  return (
    <RecorderContext value={recorder}>
      <Provider context={FeedContext} store={recorder.feed.store}>
        {/* However soon the next touch comes, it finds the controls up to date. */}
        <Stack gap="none" fill onTouchStart={recorder.catchUp}>
          <Board />
          <Sheets />
        </Stack>
      </Provider>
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
