export const POSITIONS = [
  'outside',
  'opposite',
  'middle',
  'setter',
  'libero',
] as const;

export const MAX_NAME_LENGTH = 40;
export const MAX_SHIRT_NUMBER = 99;
export const MIN_MATCH_PLAYERS = 6;
export const MAX_MATCH_PLAYERS = 20;

export type Position = (typeof POSITIONS)[number];
export type PlayerId = string;

export interface Team {
  id: string;
  name: string;
  createdAt: string;
}

/** What a match remembers of a player. */
export interface RosterPlayer {
  id: PlayerId;
  name: string;
  number: number;
  position: Position;
}

export interface Player extends RosterPlayer {
  teamId: string;
  active: boolean;
}

export type Roster = ReadonlyMap<PlayerId, RosterPlayer>;

const rosters = new WeakMap<readonly RosterPlayer[], Roster>();

/** Players by id, in shirt order. The same list gives the same map. */
export function rosterOf(players: readonly RosterPlayer[]): Roster {
  let roster = rosters.get(players);
  if (!roster) {
    roster = new Map(
      [...players]
        .sort((a, b) => a.number - b.number)
        .map(player => [player.id, player]),
    );
    rosters.set(players, roster);
  }
  return roster;
}

/** For ids that a replay or a lineup check has already vouched for. */
export function playerIn(roster: Roster, id: PlayerId): RosterPlayer {
  const player = roster.get(id);
  if (!player) {
    throw new Error('The player is not on the roster.');
  }
  return player;
}

export function isLibero(roster: Roster, id: PlayerId | null): boolean {
  return id !== null && roster.get(id)?.position === 'libero';
}

export function isSetter(roster: Roster, id: PlayerId | null): boolean {
  return id !== null && roster.get(id)?.position === 'setter';
}
