import noop from 'lodash/noop';

import {BackupError} from 'data/backup/problem';
import {readBackup} from 'data/backup/readBackup';
import {restoreBackup} from 'data/backup/restore';
import {writeBackup} from 'data/backup/writeBackup';
import type {AppStore} from 'data/redux/store';
import {problemInWords} from 'features/backup/problemInWords';
import type {FileDescription, Files} from 'services/types';

/** Holds the last file that was made, until it is discarded. */
export class MemoryFiles implements Files {
  name = '';
  text: string | null = null;
  beforeAppend = noop;

  async create({name}: FileDescription) {
    this.name = name;
    this.text = '';
    return {
      append: async (content: string) => {
        this.beforeAppend();
        this.text += content;
      },
      share: async () => {},
      discard: async () => {
        this.text = null;
      },
    };
  }

  async pick() {
    return null;
  }
}

export function picked(content: string | Buffer) {
  const bytes = Buffer.from(content);
  return {bytes: bytes.length, readText: async () => bytes.toString()};
}

export async function exportFrom(store: AppStore) {
  const files = new MemoryFiles();
  await store.dispatch(writeBackup(files, noop));
  return files.text!;
}

/** Resolves to the message that the coach would see, or to null once imported. */
export async function importInto(store: AppStore, content: string | Buffer) {
  try {
    const backup = await readBackup(picked(content), noop);
    await store.dispatch(restoreBackup(backup, noop));
    return null;
  } catch (error) {
    if (error instanceof BackupError) {
      return problemInWords(error.problem);
    }
    throw error;
  }
}
