import {tagsProblem} from './problems';
import type {MatchRecord} from './record';
import {replay, replayEvents} from './replay';
import type {ReplayProblem} from './replayed';

/** The first thing in a stored or imported record that could not have happened. */
export function recordProblem(record: MatchRecord): ReplayProblem | null {
  const {events, undone, pendingTags, rosterSnapshot} = record;
  const {roster, problems} =
    undone.length === 0
      ? replay(record)
      : replayEvents(record, events.concat([...undone].reverse().flat()));
  if (roster.size < rosterSnapshot.length) {
    return {eventIndex: 0, reason: 'doubledPlayer'};
  }
  const reason = tagsProblem(pendingTags, null, roster);
  return problems[0] ?? (reason && {eventIndex: events.length, reason});
}
