import type {Side} from '../scoring';
import type {MatchHeader, MatchRecord} from './record';
import {replay} from './replay';
import type {MatchState} from './replayed';

export interface SetSummary {
  us: number;
  them: number;
  winner: Side | null;
  lineupId: string | null;
}

/** What lists need of a match without loading it. */
export interface MatchSummary extends MatchHeader {
  state: MatchState;
  winner: Side | null;
  firstLineupId: string | null;
  /** Empty while the match is live, so that a rally leaves the summary as it is. */
  sets: SetSummary[];
}

export function summaryOf(record: MatchRecord): MatchSummary {
  const {id, teamId, teamName, opponent, date, bestOf, createdAt} = record;
  const {state, winner, sets} = replay(record);
  return {
    id,
    teamId,
    teamName,
    opponent,
    date,
    bestOf,
    createdAt,
    state,
    winner,
    firstLineupId: sets[0].lineup?.id ?? null,
    sets: (state === 'live' ? [] : sets).map(set => ({
      us: set.scoreUs,
      them: set.scoreThem,
      winner: set.winner,
      lineupId: set.lineup?.id ?? null,
    })),
  };
}
