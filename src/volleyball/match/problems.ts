import {
  isSoundLiberoPlan,
  zonesProblem,
  type ZonesProblem,
} from '../lineup/plan';
import type {Side} from '../scoring';
import {isLibero, type Roster} from '../team';
import type {MatchEvent} from './record';
import type {ReplayedMatch} from './replayed';
import {substitutionProblem, type SubstitutionProblem} from './substitutions';
import {winnerByTag, type Tag} from './tags';

type TagsProblem = 'unknownPlayer' | 'twoEndings' | 'tagContradictsWinner';

export type EventProblem =
  | ZonesProblem
  | SubstitutionProblem
  | TagsProblem
  | 'matchOver'
  | 'noSetInPlay'
  | 'setStillInPlay'
  | 'unsoundLiberoPlan';

/** `winner` is null for the rally still in play. */
export function tagsProblem(
  tags: readonly Tag[],
  winner: Side | null,
  roster: Roster,
): TagsProblem | null {
  let ending: Side | null = null;
  for (const tag of tags) {
    const isNamedRightly =
      tag.play === 'opponentError'
        ? tag.by === null
        : tag.by !== null && roster.has(tag.by);
    if (!isNamedRightly) {
      return 'unknownPlayer';
    }
    const side = winnerByTag(tag);
    if (side && ending) {
      return 'twoEndings';
    }
    ending ??= side;
  }
  return ending && winner && ending !== winner ? 'tagContradictsWinner' : null;
}

/** Why an event cannot come next in a match, or null if it can. */
export function eventProblem(
  {roster, sets, winner}: ReplayedMatch,
  event: MatchEvent,
): EventProblem | null {
  if (winner) {
    return 'matchOver';
  }
  const set = sets.at(-1);
  if (event.type === 'setStart') {
    if (set?.state === 'live') {
      return 'setStillInPlay';
    }
    return isSoundLiberoPlan(event.plan.libero, roster)
      ? zonesProblem(event.plan.zones, roster)
      : 'unsoundLiberoPlan';
  }
  if (set?.state !== 'live') {
    return 'noSetInPlay';
  }
  switch (event.type) {
    case 'rally':
      return tagsProblem(event.tags, event.winner, roster);
    case 'substitution':
      return substitutionProblem(set.court, event, roster);
    case 'liberoChange':
      return isSoundLiberoPlan(event.plan, roster) ? null : 'unsoundLiberoPlan';
    case 'liberoPartner': {
      const {liberoId: outId, partnerId: inId} = event;
      return isLibero(roster, outId) && !isLibero(roster, inId)
        ? substitutionProblem(set.court, {outId, inId}, roster)
        : 'unsoundLiberoPlan';
    }
    case 'timeout':
    case 'correction':
      return null;
  }
}
