import {isLibero, type PlayerId, type Roster} from '../team';
import type {Rally} from './replayed';
import {fitsServingSide, type Tag} from './tags';

/** A tag that the record accepts, though it hints at a missed entry. */
export interface Doubt {
  rally: Rally;
  tagIndex: number;
  tag: Tag;
  reason: 'wrongServe' | 'offCourt';
}

/** A libero comes and goes without a substitution, so is never in doubt. */
export function isBenched(
  playerId: PlayerId | null,
  zones: readonly PlayerId[],
  roster: Roster,
): playerId is PlayerId {
  return (
    playerId !== null &&
    !zones.includes(playerId) &&
    !isLibero(roster, playerId)
  );
}

export function doubtsIn(rally: Rally, roster: Roster): Doubt[] {
  return rally.tags.flatMap((tag, tagIndex): Doubt[] => {
    if (!fitsServingSide(tag.play, rally.servingSide)) {
      return [{rally, tagIndex, tag, reason: 'wrongServe'}];
    }
    return isBenched(tag.by, rally.zonesBefore, roster)
      ? [{rally, tagIndex, tag, reason: 'offCourt'}]
      : [];
  });
}
