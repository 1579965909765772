import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';

import {leadSetterZone, type Lineup, type LineupDraft} from '../lineup/plan';
import type {MatchSummary} from '../match/summary';
import type {Rate} from '../stats/rate';
import type {Roster} from '../team';
import {differClearly, gapBetween} from './confidence';
import {PHASE_RATES, PHASES, type Phase} from './counts';
import type {SetDigest} from './digest';
import {
  breakDown,
  byFormationOf,
  PLACINGS,
  type Breakdown,
  type Grouping,
} from './groups';

/** A 5% risk of a false alarm, shared between side-out and break. */
const CLEAR_Z = 2.24;

/** Rotation 1 is the lineup as saved, however it was turned to start each set. */
export function lineupRecord(
  sets: readonly SetDigest[],
  lineup: LineupDraft,
  roster: Roster,
): Breakdown {
  const setterZone = leadSetterZone(lineup, roster);
  return breakDown(sets, byFormationOf(lineup.zones, setterZone));
}

/** A phase in which one of two lineups has clearly done better. */
export interface Edge {
  phase: Phase;
  /** The index of the better lineup. */
  better: number;
  rate: Rate;
  other: Rate;
}

export interface LineupComparison {
  grouping: Grouping;
  records: (Breakdown & Pick<Lineup, 'id' | 'name'>)[];
  edges: Edge[];
}

/** The given lineup, if any, and then those that have started the most sets. */
export function likeliestPair(
  lineups: readonly Lineup[],
  matches: readonly MatchSummary[],
  firstId?: string,
): Lineup[] {
  const played = new Map(
    Object.entries(
      countBy(
        matches.flatMap(({sets}) => sets),
        'lineupId',
      ),
    ),
  );
  return sortBy(lineups, [
    ({id}) => id !== firstId,
    ({id}) => -(played.get(id) ?? 0),
  ]).slice(0, 2);
}

/** By setter zone if every set had a setter, since that puts like beside like. */
export function compareLineups(
  sets: readonly SetDigest[],
  pair: readonly Lineup[],
  roster: Roster,
): LineupComparison {
  const played = pair.map(({id}) => sets.filter(set => set.lineup?.id === id));
  const bySetter = played.flat().every(set => set.startSetterZone !== null);
  const records = pair.map((lineup, at) => ({
    id: lineup.id,
    name: lineup.name,
    ...(bySetter
      ? breakDown(played[at], PLACINGS.setterZone)
      : lineupRecord(played[at], lineup, roster)),
  }));
  const edges = PHASES.flatMap(phase => {
    const rates = records.map(({team}) => PHASE_RATES[phase](team.points));
    const better = gapBetween(rates[0], rates[1]) > 0 ? 0 : 1;
    return differClearly(rates[0], rates[1], CLEAR_Z)
      ? {phase, better, rate: rates[better], other: rates[1 - better]}
      : [];
  });
  return {grouping: bySetter ? 'setterZone' : 'rotation', records, edges};
}
