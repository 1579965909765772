import {leadSetterZone, type LineupDraft} from '../lineup/plan';
import type {Rate} from '../stats/rate';
import type {Roster} from '../team';
import {differClearly, gapBetween} from './confidence';
import {PHASE_RATES, PHASES, type Phase} from './counts';
import type {SetDigest} from './digest';
import {
  breakDown,
  byFormationOf,
  hasSetter,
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
  records: Breakdown[];
  edges: Edge[];
}

/** By setter zone where both have a setter, since that sets like beside like. */
export function compareLineups(
  pair: readonly {lineup: LineupDraft; sets: readonly SetDigest[]}[],
  roster: Roster,
): LineupComparison {
  const bySetter = pair.every(({sets}) => hasSetter(sets));
  const records = pair.map(({lineup, sets}) =>
    bySetter
      ? breakDown(sets, PLACINGS.setterZone)
      : lineupRecord(sets, lineup, roster),
  );
  const edges = PHASES.flatMap(phase => {
    const rates = records.map(({team}) => PHASE_RATES[phase](team.points));
    const better = gapBetween(rates[0], rates[1]) > 0 ? 0 : 1;
    return differClearly(rates[0], rates[1], CLEAR_Z)
      ? {phase, better, rate: rates[better], other: rates[1 - better]}
      : [];
  });
  return {grouping: bySetter ? 'setterZone' : 'rotation', records, edges};
}
