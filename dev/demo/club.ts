import {EMPTY_CLUB, type Club} from 'data/schemas/club';
import {planOfZones, type Lineup} from 'volleyball/lineup/plan';
import type {Player, PlayerId, Position, Team} from 'volleyball/team';

const SQUAD: [number: number, name: string, position: Position][] = [
  [1, 'Ivy', 'libero'],
  [2, 'Bea', 'outside'],
  [3, 'Mia', 'setter'],
  [4, 'Lea', 'outside'],
  [5, 'Tess', 'opposite'],
  [7, 'Ana', 'outside'],
  [8, 'Eva', 'outside'],
  [9, 'Kim', 'opposite'],
  [11, 'Sam', 'setter'],
  [12, 'Noor', 'middle'],
  [14, 'Uma', 'middle'],
  [15, 'Zoe', 'middle'],
  [17, 'Rae', 'middle'],
  [18, 'Jo', 'libero'],
];

export function shirt(number: number): PlayerId {
  return `player-${String(number).padStart(2, '0')}`;
}

export const team: Team = {
  id: 'harbour',
  name: 'Harbour',
  createdAt: '2026-08-01T09:00:00.000Z',
};

export const players: Player[] = SQUAD.map(([number, name, position]) => ({
  id: shirt(number),
  teamId: team.id,
  name,
  number,
  position,
  active: true,
}));

export const firstSix: Lineup = {
  ...planOfZones([3, 7, 12, 9, 4, 15].map(shirt)),
  id: 'first-six',
  teamId: team.id,
  name: 'First six',
  libero: {liberoId: shirt(1), covers: [12, 15].map(shirt), servesFor: null},
};

export const twoSetters: Lineup = {
  ...planOfZones([8, 14, 11, 7, 12, 3].map(shirt)),
  id: 'two-setters',
  teamId: team.id,
  name: 'Two setters',
  libero: {liberoId: shirt(1), covers: [12, 14].map(shirt), servesFor: null},
};

/** An invented club, for the demo, the tests and the benchmarks. */
export const club: Club = {
  ...EMPTY_CLUB,
  teams: [team],
  players,
  lineups: [firstSix, twoSetters],
};
