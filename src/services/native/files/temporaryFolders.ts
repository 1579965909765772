import {
  CachesDirectoryPath,
  mkdir,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {nanoid} from '@reduxjs/toolkit';
import {subHours} from 'date-fns/subHours';

// Android lets another app read from the cache, but not from the documents.
const ROOT = `${CachesDirectoryPath}/transfers`;

// The receiving app may read a shared file long after the sheet has closed.
const HOURS_KEPT = 24;

/** A folder that stays is no reason to fail: the system empties the cache. */
export async function removeFolder(path: string): Promise<void> {
  await unlink(path).catch(() => {});
}

/** Also clears away what earlier exports and imports left behind. */
export async function makeTemporaryFolder(): Promise<string> {
  const folder = `${ROOT}/${nanoid()}`;
  await mkdir(folder);
  const oldest = subHours(new Date(), HOURS_KEPT);
  const stale = (await readDir(ROOT)).filter(
    ({mtime}) => mtime && mtime < oldest,
  );
  await Promise.all(stale.map(({path}) => removeFolder(path)));
  return folder;
}
