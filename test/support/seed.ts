import type {Club} from 'data/schemas/club';
import {replaceStored} from 'data/storage/replace';
import type {MatchRecord} from 'volleyball/match/record';

import {club as inventedClub} from '../../dev/demo/club';
import {MemoryDatabase} from './MemoryDatabase';

export interface Seed {
  club?: Club;
  matches?: MatchRecord[];
}

/** A database that holds the invented club, or the given one, and these matches. */
export async function seededDatabase({
  club = inventedClub,
  matches = [],
}: Seed = {}) {
  const database = new MemoryDatabase();
  await replaceStored(database, {club, matches});
  return database.copy();
}
