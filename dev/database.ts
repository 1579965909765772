import {createAsyncStorage} from '@react-native-async-storage/async-storage';

import type {Database} from 'services/types';

export const DATABASE_NAME = 'rallywheel';

export async function openDatabase(): Promise<Database> {
  return createAsyncStorage(DATABASE_NAME);
}
