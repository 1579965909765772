import {subWeeks} from 'date-fns/subWeeks';

import type {Club} from 'data/schemas/club';
import {dayOf} from 'i18n/days';
import type {Lineup} from 'volleyball/lineup/plan';
import type {MatchEvent, MatchRecord} from 'volleyball/match/record';
import {advance} from 'volleyball/match/advance';
import {currentSet, replayEvents} from 'volleyball/match/replay';
import type {MatchSet} from 'volleyball/match/replayed';
import {nextSetStart} from 'volleyball/match/setStart';
import {winnerByTag, type Tag} from 'volleyball/match/tags';
import {SIDES} from 'volleyball/scoring';
import type {Roster} from 'volleyball/team';
import {turned} from 'volleyball/zones';

import {club, firstSix, shirt, twoSetters} from './club';
import {startMatch, type PlayOptions} from './matches';
import {inventTags} from './rallyTags';
import {seededRandom, type Random} from './random';

const SEED = 1;
const SETTER = shirt(3);

/** With the setter here the team passes badly, for the findings to discover. */
export const WEAK_SETTER_ZONE = 4;

const CHANCES = {sideOut: 0.66, weakSideOut: 0.42, breakPoint: 0.42};
const START_TURNS = [0, 0, 0, 1, 5, 2];
const RUN_BEFORE_TIMEOUT = 4;
const TIMEOUTS_PER_SET = 2;
const LIVE_MATCH_RALLIES = 70;

const CHANGES = [
  {outId: shirt(9), inId: shirt(5), afterRallies: 28},
  {outId: shirt(7), inId: shirt(2), afterRallies: 36},
];

interface Fixture extends Pick<PlayOptions, 'tagging'> {
  opponent: string;
  lineup?: Lineup;
}

/** Newest first, a week apart. The first is being played now. */
const FIXTURES: Fixture[] = [
  {opponent: 'Riverside'},
  {opponent: 'Northside'},
  {opponent: 'Old Mill', lineup: twoSetters},
  {opponent: 'Eastgate'},
  {opponent: 'Lakeview'},
  {opponent: 'St Anne’s', lineup: twoSetters},
  {opponent: 'Hill Park'},
  {opponent: 'Riverside'},
  {opponent: 'Northside', lineup: twoSetters},
  {opponent: 'Old Mill'},
  {opponent: 'Eastgate'},
  {opponent: 'Lakeview', tagging: 'endings'},
  {opponent: 'St Anne’s', tagging: 'none'},
];

function inventRally(
  set: MatchSet,
  roster: Roster,
  {tagging = 'all'}: Fixture,
  random: Random,
): MatchEvent {
  const {serving, zones, onCourt} = set.court;
  const isWeak = serving === 'them' && zones[WEAK_SETTER_ZONE - 1] === SETTER;
  const sideOut = isWeak ? CHANCES.weakSideOut : CHANCES.sideOut;
  const isWon = random.chance(serving === 'us' ? CHANCES.breakPoint : sideOut);
  const winner = isWon ? 'us' : 'them';
  const outsides = onCourt.filter(id => roster.get(id)?.position === 'outside');
  const tags: Tag[] =
    isWeak && !isWon && random.chance(0.3)
      ? [{play: 'passError', by: random.pick(outsides)}]
      : inventTags(random, winner, set, roster);
  const kept = {all: tags, endings: tags.filter(winnerByTag), none: []};
  return {type: 'rally', winner, tags: kept[tagging]};
}

/** What the benches do before the next rally. */
function inventStoppages(
  {rallies, timeouts, court}: MatchSet,
  random: Random,
): MatchEvent[] {
  const events: MatchEvent[] = CHANGES.filter(
    ({outId, afterRallies}) =>
      afterRallies === rallies.length &&
      court.zones.includes(outId) &&
      random.chance(0.5),
  ).map(({outId, inId}) => ({type: 'substitution', outId, inId}));

  const sinceTimeout = rallies.slice(timeouts.at(-1)?.afterRallySeq);
  const run = sinceTimeout.slice(-RUN_BEFORE_TIMEOUT);
  for (const side of SIDES) {
    const lost = run.filter(({winner}) => winner !== side).length;
    const taken = timeouts.filter(timeout => timeout.side === side).length;
    if (lost === RUN_BEFORE_TIMEOUT && taken < TIMEOUTS_PER_SET) {
      events.push({type: 'timeout', side, note: ''});
    }
  }
  return events;
}

function inventMatch(
  fixture: Fixture,
  weeksAgo: number,
  today: Date,
): MatchRecord {
  const random = seededRandom(SEED * FIXTURES.length + weeksAgo);
  const lineup = {...(fixture.lineup ?? firstSix), leadSetterId: SETTER};
  const record = startMatch({
    id: `season-${weeksAgo}`,
    opponent: fixture.opponent,
    date: dayOf(subWeeks(today, weeksAgo)),
    firstServe: random.pick(SIDES),
    lineup,
  });
  const events = [...record.events];
  const match = replayEvents(record, events);

  function nextEvents(): MatchEvent[] {
    const set = currentSet(match);
    if (set.winner) {
      const zones = turned(match.sets[0].startZones, random.pick(START_TURNS));
      return [{...nextSetStart(set), plan: {...set.plan, zones}}];
    }
    const stoppages =
      events.at(-1)?.type === 'rally' ? inventStoppages(set, random) : [];
    return stoppages.length > 0
      ? stoppages
      : [inventRally(set, match.roster, fixture, random)];
  }

  const rallyLimit = weeksAgo === 0 ? LIVE_MATCH_RALLIES : Infinity;
  while (!match.winner && match.rallies.length < rallyLimit) {
    for (const event of nextEvents()) {
      advance(match, record, event, events.length);
      events.push(event);
    }
  }
  return {...record, events};
}

/** The invented club with twelve finished matches, and one in progress today. */
export function inventSeason(today = new Date()): {
  club: Club;
  matches: MatchRecord[];
} {
  return {
    club,
    matches: FIXTURES.map((fixture, weeksAgo) =>
      inventMatch(fixture, weeksAgo, today),
    ),
  };
}
