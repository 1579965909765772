import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import {replaceStored} from 'data/storage/replace';
import {INDEX_KEY} from 'data/storage/rows';
import type {Database} from 'services/types';

const IS_DEMO = import.meta.env.MODE === 'demo';

/** The demo has a database of its own, so it never touches what you recorded. */
export const DATABASE_NAME = IS_DEMO ? 'rallywheel-demo' : 'rallywheel';

export async function openDatabase(): Promise<Database> {
  const database = createAsyncStorage(DATABASE_NAME);
  if (IS_DEMO && !(await database.getAllKeys()).includes(INDEX_KEY)) {
    const {inventSeason} = await import('./demo/season');
    await replaceStored(database, inventSeason());
  }
  return database;
}
