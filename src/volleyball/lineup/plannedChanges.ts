import {isLibero, type PlayerId, type Roster} from '../team';
import {ZONES} from '../zones';
import {reserves} from './edits';
import type {LineupDraft, PlannedSubstitution} from './plan';

/** One for each starter, as the rules pair a substitute with one player. */
export const MAX_PLANNED_SUBSTITUTIONS = ZONES.length;

export interface FreePlayers {
  starters: PlayerId[];
  substitutes: PlayerId[];
}

/** Who a planned change may name: no libero, and nobody in another change than `edited`. */
export function freeForChange(
  lineup: LineupDraft,
  roster: Roster,
  edited?: PlannedSubstitution,
): FreePlayers {
  const taken = lineup.substitutions
    .filter(planned => planned !== edited)
    .flatMap(({inId, outId}) => [inId, outId]);
  const isFree = (id: PlayerId | null): id is PlayerId =>
    id !== null && !isLibero(roster, id) && !taken.includes(id);
  return {
    starters: lineup.zones.filter(isFree),
    substitutes: reserves(lineup, roster)
      .map(({id}) => id)
      .filter(isFree),
  };
}

/** Why no further change can be planned, or null if one can. */
export function planningProblem(
  lineup: LineupDraft,
  roster: Roster,
): 'limit' | 'noStarter' | 'noSubstitute' | null {
  const {starters, substitutes} = freeForChange(lineup, roster);
  if (lineup.substitutions.length >= MAX_PLANNED_SUBSTITUTIONS) {
    return 'limit';
  }
  if (starters.length === 0) {
    return 'noStarter';
  }
  return substitutes.length === 0 ? 'noSubstitute' : null;
}
