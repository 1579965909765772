import type {MatchSet, Rally, ReplayedMatch} from '../match/replayed';
import type {Score} from '../scoring';
import type {SetDigest} from './digest';
import {GROUP_NUMBERS, type Grouping} from './groups';

/** Rallies in a row that were played in one group. */
export interface Stretch {
  /** The rotation or the setter's zone. */
  number: number | null;
  ralliesBefore: number;
  length: number;
}

function groupNumberOf(rally: Rally, grouping: Grouping): number | null {
  return grouping === 'rotation' ? rally.rotationIndex : rally.setterZone;
}

/** The sets of a match that are among the digested ones. */
export function setsBehind(
  {sets}: ReplayedMatch,
  digests: readonly SetDigest[],
): MatchSet[] {
  return sets.filter(set =>
    digests.some(
      ({match, number}) => match.id === set.matchId && number === set.number,
    ),
  );
}

export function ralliesOfGroup(
  {rallies}: MatchSet,
  grouping: Grouping,
  index: number,
): Rally[] {
  const number = GROUP_NUMBERS[grouping][index];
  return rallies.filter(rally => groupNumberOf(rally, grouping) === number);
}

/** Our score minus theirs after each rally. */
export function leadsOf({rallies}: MatchSet): number[] {
  return rallies.map(({scoreUs, scoreThem}) => scoreUs - scoreThem);
}

export function biggestLeads(set: MatchSet): Score {
  return leadsOf(set).reduce(
    ({us, them}, lead) => ({
      us: Math.max(us, lead),
      them: Math.max(them, -lead),
    }),
    {us: 0, them: 0},
  );
}

export function stretchesOf(
  {rallies}: MatchSet,
  grouping: Grouping,
): Stretch[] {
  const stretches: Stretch[] = [];
  rallies.forEach((rally, ralliesBefore) => {
    const number = groupNumberOf(rally, grouping);
    const last = stretches.at(-1);
    if (last?.number === number) {
      last.length += 1;
    } else {
      stretches.push({number, ralliesBefore, length: 1});
    }
  });
  return stretches;
}

export function scoreAfter({rallies}: MatchSet, seq: number): Score {
  const rally: Rally | undefined = rallies[seq - 1];
  return {us: rally?.scoreUs ?? 0, them: rally?.scoreThem ?? 0};
}
