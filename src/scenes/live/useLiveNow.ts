import {useAppSelector} from 'data/hooks/redux';
import {selectRecord} from 'data/redux/selectors';
import type {MatchRecord} from 'volleyball/match/record';

import {useRecorder} from './recorder';

/** For the little that must not be a frame late, as `useLive` is. */
export function useLiveNow<Picked>(
  pick: (record: MatchRecord) => Picked,
): Picked {
  const {matchId} = useRecorder();
  // The screen is mounted only while its match is in the store.
  return useAppSelector(state =>
    pick(selectRecord(state, matchId) as MatchRecord),
  );
}
