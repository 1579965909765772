import {FORMAT_VERSION} from 'data/schemas/fields';
import {dayOf} from 'i18n/days';
import type {Files, OutgoingFile} from 'services/types';

/**
 * Plain ASCII survives an editor's choice of encoding, and takes half the
 * memory when it is read back.
 */
function asciiJson(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

interface JsonFile {
  format: string;
  /** Small enough to be written at once. */
  head?: object;
  listName: string;
  /** `add` resolves to the size that the file would have if it ended there. */
  writeList(add: (items: unknown[]) => Promise<number>): Promise<void>;
}

const ENDING = '\n]}\n';

/** Writes an object that ends in a long list, an item to a line. A failure leaves no file. */
export async function writeJsonFile(
  files: Files,
  {format, head, listName, writeList}: JsonFile,
): Promise<OutgoingFile> {
  const now = new Date();
  const file = await files.create({
    name: `${format}-${dayOf(now)}.json`,
    mimeType: 'application/json',
    encoding: 'utf8',
  });
  const opening = asciiJson({
    format,
    version: FORMAT_VERSION,
    exportedAt: now.toISOString(),
    ...head,
    [listName]: [],
  }).slice(0, -']}'.length);
  let bytes = opening.length + ENDING.length;
  let written = 0;

  try {
    await file.append(opening);
    await writeList(async items => {
      const lines = items
        .map(item => `${written++ > 0 ? ',' : ''}\n${asciiJson(item)}`)
        .join('');
      await file.append(lines);
      bytes += lines.length;
      return bytes;
    });
    await file.append(ENDING);
    return file;
  } catch (error) {
    await file.discard();
    throw error;
  }
}
