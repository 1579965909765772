import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import type {MatchSummary} from '../match/summary';
import type {SetDigest} from './digest';

export type Period =
  | {kind: 'all'}
  | {kind: 'last'; count: number}
  /** Calendar days, both included, in either order. */
  | {kind: 'dates'; from: string; to: string}
  | {kind: 'match'; matchId: string; setNumber?: number};

/** The rallies that an analysis covers. It travels as a route parameter. */
export interface Scope {
  teamId: string;
  period: Period;
  lineupId?: string;
  opponent?: string;
}

/** Opponents are typed afresh for each match, so capitals and spacing do not tell them apart. */
function opponentKey(name: string): string {
  return name.normalize().toLowerCase().replace(/\s+/g, ' ').trim();
}

export function opponentsOf(summaries: readonly MatchSummary[]): string[] {
  const names = summaries.map(({opponent}) => opponent);
  return sortBy(uniqBy(names, opponentKey), opponentKey);
}

/** `summaries` are newest first. Only a match asked for by its id may be unfinished. */
export function matchesInScope(
  summaries: readonly MatchSummary[],
  {teamId, period, lineupId, opponent}: Scope,
): MatchSummary[] {
  if (period.kind === 'match') {
    return summaries.filter(({id}) => id === period.matchId);
  }
  const narrowed = summaries.filter(
    match =>
      match.teamId === teamId &&
      match.state === 'finished' &&
      (opponent === undefined ||
        opponentKey(match.opponent) === opponentKey(opponent)) &&
      (lineupId === undefined ||
        match.sets.some(set => set.lineupId === lineupId)),
  );
  if (period.kind === 'dates') {
    const [first, last] = [period.from, period.to].sort();
    return narrowed.filter(({date}) => date >= first && date <= last);
  }
  return period.kind === 'last' ? narrowed.slice(0, period.count) : narrowed;
}

/** Of the sets of the matches in scope, those that are in scope themselves. */
export function setsInScope(
  sets: readonly SetDigest[],
  {period, lineupId}: Scope,
): SetDigest[] {
  const setNumber = period.kind === 'match' ? period.setNumber : undefined;
  return sets.filter(
    set =>
      (setNumber === undefined || set.number === setNumber) &&
      (lineupId === undefined || set.lineup?.id === lineupId),
  );
}
