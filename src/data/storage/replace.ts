import chunk from 'lodash/chunk';
import noop from 'lodash/noop';

import {newId} from 'data/ids';
import type {Club} from 'data/schemas/club';
import type {Database} from 'services/types';
import type {MatchRecord} from 'volleyball/match/record';
import {summaryOf, type MatchSummary} from 'volleyball/match/summary';

import type {Stored} from './load';
import {PAGE_SIZE} from './pages';
import {
  CLUB_KEY,
  encodeRow,
  INDEX_KEY,
  isKeyOf,
  matchKey,
  pageKey,
} from './rows';

const MATCHES_PER_WRITE = 10;
// SQLite on older Android binds at most 999 values to a statement.
const KEYS_PER_REMOVAL = 500;

export interface Replacement {
  club: Club;
  matches: readonly MatchRecord[];
  /** Called before each batch and before the commit. Throw from it to cancel. */
  onProgress?(matchesWritten: number): void;
}

async function removeRows(
  database: Database,
  isUnwanted: (key: string) => boolean,
): Promise<void> {
  const keys = (await database.getAllKeys()).filter(isUnwanted);
  for (const batch of chunk(keys, KEYS_PER_REMOVAL)) {
    await database.removeMany(batch);
  }
}

/** Frees the rows of replaced data, and of an import that was cut short. */
export function removeOtherGenerations(
  database: Database,
  generation: string,
): Promise<void> {
  return removeRows(
    database,
    key => key !== CLUB_KEY && key !== INDEX_KEY && !isKeyOf(generation, key),
  ).catch(noop);
}

async function writeMatches(
  database: Database,
  generation: string,
  {matches, onProgress}: Replacement,
): Promise<MatchSummary[][]> {
  const summaries: MatchSummary[] = [];
  for (const batch of chunk(matches, MATCHES_PER_WRITE)) {
    onProgress?.(summaries.length);
    await database.setMany(
      Object.fromEntries(
        batch.map(match => [matchKey(generation, match.id), encodeRow(match)]),
      ),
    );
    // A replay lives as long as its record, so summarise a short-lived copy.
    summaries.push(...batch.map(match => summaryOf({...match})));
  }
  const pages = chunk(summaries, PAGE_SIZE);
  for (const [page, entries] of pages.entries()) {
    await database.setMany({[pageKey(generation, page)]: encodeRow(entries)});
  }
  onProgress?.(summaries.length);
  return pages;
}

/**
 * Replaces all data, or nothing: matches go under a new generation, and one
 * atomic write of the club and index then switches to it.
 */
export async function replaceStored(
  database: Database,
  replacement: Replacement,
): Promise<Stored> {
  const {club, matches} = replacement;
  const generation = newId();
  let pages: MatchSummary[][];
  try {
    pages = await writeMatches(database, generation, replacement);
    await database.setMany({
      [CLUB_KEY]: encodeRow(club),
      [INDEX_KEY]: encodeRow({generation, pages: pages.length}),
    });
  } catch (error) {
    await removeRows(database, key => isKeyOf(generation, key)).catch(noop);
    throw error;
  }
  await removeOtherGenerations(database, generation);
  const summaries = pages.flat();
  const liveMatches = matches.filter((_, at) => summaries[at].state === 'live');
  return {isBlank: false, generation, club, pages, liveMatches};
}
