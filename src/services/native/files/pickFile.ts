import {moveFile, stat} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import once from 'lodash/once';

import type {PickedFile} from '../../types';
import {readLargeText} from './readLargeText';
import {makeTemporaryFolder, removeFolder} from './temporaryFolders';

const COPY_NAME = 'picked';

const folderOf = (path: string): string => path.slice(0, path.lastIndexOf('/'));

async function copyIntoApp(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: COPY_NAME}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  // Among our own folders, a copy that is never read is still cleared away.
  const copiedPath = decodeURIComponent(copy.localUri);
  try {
    const path = `${await makeTemporaryFolder()}/${COPY_NAME}`;
    await moveFile(copiedPath, path);
    return path;
  } finally {
    await removeFolder(folderOf(copiedPath));
  }
}

async function open({uri, size}: DocumentPickerResponse): Promise<PickedFile> {
  // Android's picker refuses to copy an empty file.
  if (size === 0) {
    return {bytes: 0, readText: async () => ''};
  }
  // Copied only when needed, so that an oversized file is refused at once.
  const localCopy = once(() => copyIntoApp(uri));
  return {
    bytes: size ?? (await stat(await localCopy())).size,
    readText: once(async () => {
      const path = await localCopy();
      try {
        return await readLargeText(path);
      } finally {
        await removeFolder(folderOf(path));
      }
    }),
  };
}

export async function pickFile(): Promise<PickedFile | null> {
  try {
    // Any type, since mail and chat apps often mislabel a JSON attachment.
    const [document] = await pick();
    return await open(document);
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}
