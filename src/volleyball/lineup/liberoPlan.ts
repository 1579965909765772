import type {PlayerId, Roster} from '../team';
import {MAX_COVERED_PLAYERS, type LiberoPlan, type LineupDraft} from './plan';

/** Another libero takes the plan over. A new plan starts by covering the middles. */
export function planForLibero(
  plan: LiberoPlan | null,
  liberoId: PlayerId,
  starters: readonly PlayerId[],
  roster: Roster,
): LiberoPlan {
  const covers = starters
    .filter(id => roster.get(id)?.position === 'middle')
    .slice(0, MAX_COVERED_PLAYERS);
  return {covers, servesFor: null, ...plan, liberoId};
}

/** A third player takes the place of the one chosen first. */
export function withCoverToggled(
  plan: LiberoPlan,
  playerId: PlayerId,
): LiberoPlan {
  const covers = plan.covers.includes(playerId)
    ? plan.covers.filter(id => id !== playerId)
    : [...plan.covers, playerId].slice(-MAX_COVERED_PLAYERS);
  const servesFor = covers.find(id => id === plan.servesFor) ?? null;
  return {...plan, covers, servesFor};
}

/** Where the coach has chosen the passers, a new libero passes unless the last one did not. */
export function withLiberoPlan(
  lineup: LineupDraft,
  libero: LiberoPlan | null,
): LineupDraft {
  const {passers, libero: before} = lineup;
  if (!passers || !libero) {
    return {...lineup, libero};
  }
  const others = passers.filter(
    id => id !== before?.liberoId && id !== libero.liberoId,
  );
  const passes = !before || passers.includes(before.liberoId);
  return {
    ...lineup,
    libero,
    passers: passes ? [...others, libero.liberoId] : others,
  };
}
