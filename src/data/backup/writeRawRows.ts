import type {OutgoingFile, Services} from 'services/types';

import {inBatches, type OnProgress} from './batches';
import {RAW_ROWS_FORMAT} from './format';
import {writeJsonFile} from './jsonFile';

/** Copies every row as it is. One that the device will not hand over is null, and is counted. */
export async function writeRawRows(
  {database, files}: Pick<Services, 'database' | 'files'>,
  onProgress: OnProgress,
): Promise<{file: OutgoingFile; unreadRows: number}> {
  const keys = await database.getAllKeys();
  let unreadRows = 0;

  // One key to a read, so that a bad row takes no other with it.
  async function read(key: string): Promise<[string, string | null]> {
    try {
      return [key, (await database.getMany([key]))[key]];
    } catch {
      unreadRows += 1;
      return [key, null];
    }
  }

  const file = await writeJsonFile(files, {
    format: RAW_ROWS_FORMAT,
    listName: 'rows',
    writeList: add =>
      inBatches(keys.length, onProgress, async (start, end) => {
        await add(await Promise.all(keys.slice(start, end).map(read)));
      }),
  });
  return {file, unreadRows};
}
