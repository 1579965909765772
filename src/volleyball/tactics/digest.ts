import type {MatchHeader, MatchRecord} from '../match/record';
import {replay} from '../match/replay';
import type {MatchSet, Rally} from '../match/replayed';
import {
  hasAttacksInPlay,
  hasServeTags,
  playerTotals,
  type PlayerTotals,
} from '../stats/playerTotals';
import type {PlayerId, Roster} from '../team';
import {ROTATIONS} from '../zones';
import {countRallies, type RallyCounts} from './counts';
import {courtsUsed, type CourtUse} from './courts';

export interface MatchLabel extends Pick<
  MatchHeader,
  'id' | 'opponent' | 'date'
> {
  roster: Roster;
  /** Attacks that stayed in play were tagged too. */
  attacksTagged: boolean;
}

export interface Run {
  length: number;
  firstSeq: number;
}

/** All the rallies of one set in one rotation. Every analysis is a sum of spells. */
export interface Spell extends RallyCounts {
  match: MatchLabel;
  setNumber: number;
  serviceTurns: number;
  longestRunLost: Run;
  players: Map<PlayerId, PlayerTotals>;
  courts: CourtUse[];
}

export interface SetDigest extends Pick<
  MatchSet,
  'number' | 'lineup' | 'startZones' | 'startSetterZone' | 'winner'
> {
  match: MatchLabel;
  /** Index 0 is rotation 1. */
  spells: Spell[];
}

function follows(rally: Rally, before: Rally | undefined): before is Rally {
  return before?.seq === rally.seq - 1;
}

function serviceTurns(rallies: readonly Rally[]): number {
  const served = rallies.filter(({servingSide}) => servingSide === 'us');
  return served.filter((rally, at) => {
    const before = at > 0 ? served[at - 1] : undefined;
    return !follows(rally, before) || before.winner === 'them';
  }).length;
}

function longestRunLost(rallies: readonly Rally[]): Run {
  let longest: Run = {length: 0, firstSeq: 0};
  let length = 0;
  let lastLost: Rally | undefined;
  for (const rally of rallies) {
    if (rally.winner === 'them') {
      length = follows(rally, lastLost) ? length + 1 : 1;
      lastLost = rally;
      if (length > longest.length) {
        longest = {length, firstSeq: rally.seq - length + 1};
      }
    }
  }
  return longest;
}

/** Six lists: index 0 is rotation 1. */
export function ralliesByRotation({rallies}: MatchSet): Rally[][] {
  return ROTATIONS.map(rotation =>
    rallies.filter(({rotationIndex}) => rotationIndex === rotation),
  );
}

/** A match reduced to counts, so that a long history fits in memory. Sets with no rally are left out. */
export function digestMatch(record: MatchRecord): SetDigest[] {
  const {id, opponent, date} = record;
  const replayed = replay(record);
  const attacksTagged = hasAttacksInPlay(replayed.rallies);
  const match = {id, opponent, date, roster: replayed.roster, attacksTagged};
  const servesRated = hasServeTags(replayed.rallies);
  return replayed.sets
    .filter(set => set.rallies.length > 0)
    .map(set => ({
      match,
      number: set.number,
      lineup: set.lineup,
      startZones: set.startZones,
      startSetterZone: set.startSetterZone,
      winner: set.winner,
      spells: ralliesByRotation(set).map(rallies => ({
        ...countRallies(rallies, attacksTagged),
        match,
        setNumber: set.number,
        serviceTurns: serviceTurns(rallies),
        longestRunLost: longestRunLost(rallies),
        players: playerTotals(rallies, servesRated),
        courts: courtsUsed(rallies),
      })),
    }));
}

export function matchesOf(parts: readonly {match: MatchLabel}[]): MatchLabel[] {
  return [...new Set(parts.map(({match}) => match))];
}

/** Everyone in these sets, as the first set that knows them has them. */
export function rosterOfSets(sets: readonly SetDigest[]): Roster {
  return new Map(
    matchesOf(sets)
      .reverse()
      .flatMap(({roster}) => [...roster]),
  );
}
