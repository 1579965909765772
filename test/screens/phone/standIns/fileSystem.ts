// The calls of react-native-fs that the app makes, on a real temporary folder.
import {mkdtempSync} from 'node:fs';
import fs from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

// Like the library, this drops the scheme and does not percent-decode.
const local = path => path.replace(/^file:\/\//, '');

export const CachesDirectoryPath = mkdtempSync(join(tmpdir(), 'app cache '));

export const mkdir = path => fs.mkdir(local(path), {recursive: true});
export const stat = path => fs.stat(local(path));
export const unlink = path => fs.rm(local(path), {recursive: true});
export const moveFile = (from, to) => fs.rename(local(from), local(to));
export const writeFile = (path, content) => fs.writeFile(local(path), content);
export const appendFile = (path, content, encoding) =>
  fs.appendFile(local(path), content, encoding);

export async function readDir(folder) {
  const paths = (await fs.readdir(folder)).map(name => join(folder, name));
  return Promise.all(
    paths.map(async path => ({path, mtime: (await fs.stat(path)).mtime})),
  );
}

export const read = jest.fn(async (path, length, position, encoding) => {
  const bytes = await fs.readFile(local(path));
  if (position >= bytes.length) {
    throw new Error('Android rejects a read at the end of a file');
  }
  return bytes.toString(encoding, position, position + length);
});
