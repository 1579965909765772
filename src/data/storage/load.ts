import times from 'lodash/times';

import {newId} from 'data/ids';
import {clubSchema, EMPTY_CLUB, type Club} from 'data/schemas/club';
import type {Database} from 'services/types';
import type {MatchRecord} from 'volleyball/match/record';

import type {Pages} from './pages';
import {
  CLUB_KEY,
  decodeMatchRow,
  decodeRow,
  INDEX_KEY,
  indexSchema,
  matchKey,
  pageKey,
  pageSchema,
} from './rows';

/** What launch reads: the club, the index and the live matches. */
export interface Stored {
  /** True while the database has no rows at all. */
  isBlank: boolean;
  generation: string;
  club: Club;
  pages: Pages;
  liveMatches: MatchRecord[];
}

export async function loadMatch(
  database: Database,
  generation: string,
  matchId: string,
): Promise<MatchRecord> {
  const key = matchKey(generation, matchId);
  return decodeMatchRow((await database.getMany([key]))[key]);
}

/** Rejects unless the club and index were read whole, or the database is blank. */
export async function loadStored(database: Database): Promise<Stored> {
  const rows = await database.getMany([CLUB_KEY, INDEX_KEY]);
  const isBlank =
    rows[INDEX_KEY] === null && (await database.getAllKeys()).length === 0;
  if (isBlank) {
    const generation = newId();
    return {isBlank, generation, club: EMPTY_CLUB, pages: [], liveMatches: []};
  }

  const {generation, pages: count} = decodeRow(indexSchema, rows[INDEX_KEY]);
  const club = decodeRow(clubSchema, rows[CLUB_KEY]);
  const keys = times(count, page => pageKey(generation, page));
  const pageRows = count > 0 ? await database.getMany(keys) : {};
  const pages = keys.map(key => decodeRow(pageSchema, pageRows[key]));

  // A live match that cannot be read says so when opened, and blocks nothing else.
  const liveMatches = await Promise.all(
    pages
      .flat()
      .filter(({state}) => state === 'live')
      .map(({id}) => loadMatch(database, generation, id).catch(() => [])),
  );
  return {isBlank, generation, club, pages, liveMatches: liveMatches.flat()};
}
