import type {Score} from '../scoring';
import type {MatchEvent, MatchRecord} from './record';
import {replay} from './replay';
import type {MatchSet, Rally} from './replayed';

export interface LogEntry {
  eventIndex: number;
  event: MatchEvent;
  set: MatchSet;
  /** Present when the event is a rally. */
  rally: Rally | undefined;
  /** The set's score after the entry. */
  score: Score;
}

/** Every event of a match with its place in the score. */
export function matchLog(record: MatchRecord): LogEntry[] {
  const {sets} = replay(record);
  return sets.flatMap((set, index) => {
    let played = 0;
    return record.events
      .slice(set.eventIndex, sets[index + 1]?.eventIndex)
      .map((event, offset) => {
        const rally =
          event.type === 'rally' ? set.rallies[played++] : undefined;
        const last: Rally | undefined = set.rallies[played - 1];
        const score = {us: last?.scoreUs ?? 0, them: last?.scoreThem ?? 0};
        return {eventIndex: set.eventIndex + offset, event, set, rally, score};
      });
  });
}
