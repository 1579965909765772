import {rosterOf} from '../team';
import {advance} from './advance';
import type {MatchEvent, MatchRecord} from './record';
import type {MatchSet, ReplayedMatch} from './replayed';

/** The set in play, or the last one played. */
export function currentSet(match: ReplayedMatch): MatchSet {
  return match.sets[match.sets.length - 1];
}

export function replayEvents(
  record: MatchRecord,
  events: readonly MatchEvent[],
): ReplayedMatch {
  const match: ReplayedMatch = {
    roster: rosterOf(record.rosterSnapshot),
    state: record.abandoned ? 'abandoned' : 'live',
    winner: null,
    setsWon: {us: 0, them: 0},
    sets: [],
    rallies: [],
    problems: [],
  };
  events.forEach((event, index) => advance(match, record, event, index));
  return match;
}

/** A copy that can be advanced while the original stays as it is. */
function branchOf(match: ReplayedMatch): ReplayedMatch {
  const set = currentSet(match);
  const sets = match.sets.slice(0, -1).concat({
    ...set,
    rallies: set.rallies.slice(),
    substitutions: set.substitutions.slice(),
    timeouts: set.timeouts.slice(),
  });
  return {
    ...match,
    sets,
    setsWon: {...match.setsWon},
    rallies: match.rallies.slice(),
    problems: match.problems.slice(),
  };
}

function continues(record: MatchRecord, earlier: MatchRecord): boolean {
  return (
    record.id === earlier.id &&
    record.rosterSnapshot === earlier.rosterSnapshot &&
    record.bestOf === earlier.bestOf &&
    record.abandoned === earlier.abandoned &&
    earlier.events.every((event, index) => event === record.events[index])
  );
}

const replays = new WeakMap<MatchRecord, ReplayedMatch>();
let latest: {record: MatchRecord; match: ReplayedMatch} | undefined;

function replayFromLatest(record: MatchRecord): ReplayedMatch {
  const {events} = record;
  if (!latest?.match.sets.length || !continues(record, latest.record)) {
    return replayEvents(record, events);
  }
  const match = branchOf(latest.match);
  for (
    let index = latest.record.events.length;
    index < events.length;
    index++
  ) {
    advance(match, record, events[index], index);
  }
  return match;
}

/**
 * Records never change in place, so each is replayed once. During play each
 * continues the one before, and only its new events are played.
 */
export function replay(record: MatchRecord): ReplayedMatch {
  let match = replays.get(record);
  if (!match) {
    match = replayFromLatest(record);
    replays.set(record, match);
    latest = {record, match};
  }
  return match;
}
