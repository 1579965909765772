import {useEffect, useMemo} from 'react';
import {useStore} from 'react-redux';

import type {AppStore} from 'data/redux/store';

import {createRecorder} from './createRecorder';
import type {Recorder} from './recorder';

/** Lets the frame with the new score go out before the next work begins. */
const AFTER_FRAME_MS = 4;

export function useLiveRecording(matchId: string): Recorder {
  const store = useStore() as AppStore;
  const recorder = useMemo(
    () => createRecorder(store, matchId),
    [matchId, store],
  );

  useEffect(() => {
    let frame = 0;
    let timer: ReturnType<typeof setTimeout> | undefined;
    function cancel(): void {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    }
    const unsubscribe = store.subscribe(() => {
      cancel();
      frame = requestAnimationFrame(() => {
        timer = setTimeout(recorder.catchUp, AFTER_FRAME_MS);
      });
    });
    return () => {
      unsubscribe();
      cancel();
    };
  }, [recorder, store]);

  return recorder;
}
