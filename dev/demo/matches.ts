import {subDays} from 'date-fns/subDays';

import {dateOfDay, dayOf} from 'i18n/days';
import type {Lineup, LineupPlan} from 'volleyball/lineup/plan';
import {playablePlan} from 'volleyball/lineup/within';
import {
  newMatch,
  type MatchEvent,
  type MatchHeader,
  type MatchRecord,
} from 'volleyball/match/record';
import {advance} from 'volleyball/match/advance';
import {currentSet, replayEvents} from 'volleyball/match/replay';
import type {MatchSet, ReplayedMatch} from 'volleyball/match/replayed';
import {nextSetStart} from 'volleyball/match/setStart';
import {winnerByTag} from 'volleyball/match/tags';
import type {Side} from 'volleyball/scoring';
import {rosterOf, type RosterPlayer} from 'volleyball/team';

import {firstSix, players as squad, team} from './club';
import {inventTags} from './rallyTags';
import {seededRandom, type Random} from './random';

const LAST_MATCH_DAY = '2026-12-12';
const OPPONENTS = [
  'Northside',
  'Old Mill',
  'Eastgate',
  'Lakeview',
  'St Anne’s',
];

export interface MatchOptions extends Partial<MatchHeader> {
  players?: RosterPlayer[];
  lineup?: Lineup;
  firstServe?: Side;
}

export interface PlayOptions {
  tagging?: 'all' | 'endings' | 'none';
  /** Our chance of winning the next rally of the set. */
  chanceOfPoint?(set: MatchSet): number;
}

function evenChance({court}: MatchSet): number {
  return court.serving === 'us' ? 0.42 : 0.6;
}

/** A match of the invented club at 0–0. */
export function startMatch({
  players = squad,
  lineup = firstSix,
  firstServe = 'us',
  ...header
}: MatchOptions = {}): MatchRecord {
  return newMatch(
    {
      id: 'match',
      teamId: team.id,
      teamName: team.name,
      opponent: OPPONENTS[0],
      date: LAST_MATCH_DAY,
      bestOf: 5,
      createdAt: `${header.date ?? LAST_MATCH_DAY}T18:00:00.000Z`,
      ...header,
    },
    players,
    {
      type: 'setStart',
      firstServe,
      lineup: {id: lineup.id, name: lineup.name},
      plan: playablePlan(lineup, rosterOf(players)) as LineupPlan,
    },
  );
}

function inventEvent(
  match: ReplayedMatch,
  random: Random,
  {tagging = 'all', chanceOfPoint = evenChance}: PlayOptions,
): MatchEvent {
  const set = currentSet(match);
  if (set.winner) {
    return nextSetStart(set);
  }
  const winner = random.chance(chanceOfPoint(set)) ? 'us' : 'them';
  const tags =
    tagging === 'none' ? [] : inventTags(random, winner, set, match.roster);
  return {
    type: 'rally',
    winner,
    tags: tagging === 'endings' ? tags.filter(winnerByTag) : tags,
  };
}

/** Plays a match on to its end. The same seed gives the same match. */
export function playOut(
  record: MatchRecord,
  seed: number,
  options: PlayOptions = {},
): MatchRecord {
  const random = seededRandom(seed);
  const events = [...record.events];
  const match = replayEvents(record, events);
  while (!match.winner) {
    const event = inventEvent(match, random, options);
    advance(match, record, event, events.length);
    events.push(event);
  }
  return {...record, events};
}

/** Finished matches a day apart, newest first. */
export function inventMatches(
  count: number,
  seed = 1,
  options: PlayOptions = {},
): MatchRecord[] {
  return Array.from({length: count}, (_, index) => {
    const record = startMatch({
      id: `match-${seed}-${index}`,
      opponent: OPPONENTS[index % OPPONENTS.length],
      date: dayOf(subDays(dateOfDay(LAST_MATCH_DAY), index + 1)),
      firstServe: index % 2 === 0 ? 'us' : 'them',
    });
    return playOut(record, seed * 100_000 + index, options);
  });
}
