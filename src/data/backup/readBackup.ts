import {z} from 'zod';

import {FORMAT_VERSION} from 'data/schemas/fields';
import {matchHeaderSchema} from 'data/schemas/match';
import type {PickedFile} from 'services/types';
import type {MatchRecord} from 'volleyball/match/record';

import {inBatches, type OnProgress} from './batches';
import {clubProblem, matchProblem} from './consistency';
import {
  BACKUP_FORMAT,
  backupMatchSchema,
  labelSchema,
  MAX_BACKUP_BYTES,
  outlineSchema,
  type Backup,
  type BackupOutline,
} from './format';
import {BackupError, WHOLE_BACKUP, type FileCause, type Place} from './problem';

const BYTE_ORDER_MARK = /^\uFEFF+/;
// What a letter of another encoding becomes when it is read as UTF-8.
const LOST_LETTER = '\uFFFD';

const matchNameSchema = matchHeaderSchema.pick({opponent: true, date: true});

function refuse(cause: FileCause): never {
  throw new BackupError({cause});
}

function parseJson(text: string): unknown {
  if (!/\S/.test(text)) {
    refuse('empty');
  }
  const isOurs = text.includes(BACKUP_FORMAT) || /^\s*\{/.test(text);
  if (isOurs && text.includes(LOST_LETTER)) {
    refuse('encoding');
  }
  try {
    return JSON.parse(text.replace(BYTE_ORDER_MARK, ''));
  } catch {
    return refuse(isOurs ? 'cutOff' : 'notBackup');
  }
}

function checkLabel(json: unknown): void {
  const {format, version} =
    labelSchema.safeParse(json).data ?? refuse('notBackup');
  if (format !== BACKUP_FORMAT) {
    refuse('rawRows');
  }
  if (version !== FORMAT_VERSION) {
    const isNewer = typeof version === 'number' && version > FORMAT_VERSION;
    refuse(isNewer ? 'newerVersion' : 'unknownVersion');
  }
}

function shaped<Data>(
  schema: z.ZodType<Data>,
  json: unknown,
  place: Place,
): Data {
  const result = schema.safeParse(json);
  if (!result.success) {
    const field = z.core.toDotPath(result.error.issues[0].path) || 'match';
    throw new BackupError({cause: 'badField', place, field});
  }
  return result.data;
}

/** On its own, so that the file's text can be freed as soon as it is parsed. */
async function readOutline(file: PickedFile): Promise<BackupOutline> {
  if (file.bytes > MAX_BACKUP_BYTES) {
    refuse('tooLarge');
  }
  const json = parseJson(await file.readText());
  checkLabel(json);
  return shaped(outlineSchema, json, WHOLE_BACKUP);
}

function placeOfMatch(json: unknown, index: number): Place {
  const header = matchNameSchema.safeParse(json).data;
  return header
    ? {part: 'match', name: header.opponent, date: header.date}
    : {part: 'numberedMatch', name: String(index + 1)};
}

/** Checks all of a file and stores nothing. A refusal is a `BackupError`. */
export async function readBackup(
  file: PickedFile,
  onProgress: OnProgress,
): Promise<Backup> {
  const {exportedAt, club, matches: unchecked} = await readOutline(file);
  const problem = clubProblem(club);
  if (problem) {
    throw new BackupError(problem);
  }

  const matches = new Map<string, MatchRecord>();
  await inBatches(unchecked.length, onProgress, (start, end) => {
    for (let at = start; at < end; at++) {
      const place = placeOfMatch(unchecked[at], at);
      const record = shaped(backupMatchSchema, unchecked[at], place);
      const cause = matches.has(record.id) ? 'doubledId' : matchProblem(record);
      if (cause) {
        throw new BackupError({cause, place});
      }
      matches.set(record.id, record);
      // The schema made a copy, and a season must not be held twice.
      unchecked[at] = null;
    }
  });
  return {exportedAt, club, matches: [...matches.values()]};
}
