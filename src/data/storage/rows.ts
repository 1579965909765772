import once from 'lodash/once';
import {z} from 'zod';

import {FORMAT_VERSION, idSchema} from 'data/schemas/fields';
import {matchSchema, summarySchema} from 'data/schemas/match';
import type {MatchRecord} from 'volleyball/match/record';
import {recordProblem} from 'volleyball/match/soundness';

export const CLUB_KEY = 'club';
export const INDEX_KEY = 'index';

export function pageKey(generation: string, page: number): string {
  return `${generation}/index/${page}`;
}

export function matchKey(generation: string, matchId: string): string {
  return `${generation}/match/${matchId}`;
}

export function isKeyOf(generation: string, key: string): boolean {
  return key.startsWith(`${generation}/`);
}

export const indexSchema = z.object({
  generation: idSchema,
  pages: z.int().min(0).max(10_000),
});

export const pageSchema = z.array(summarySchema);

const envelopeSchema = z.object({version: z.int().min(1), data: z.unknown()});

/** The row was written by a later release, so this one must leave it alone. */
export class NewerFormatError extends Error {}

export function encodeRow(data: unknown): string {
  return JSON.stringify({version: FORMAT_VERSION, data});
}

/** Throws for a row that is missing, damaged or of a newer format. */
export function decodeRow<Data>(
  schema: z.ZodType<Data>,
  row: string | null,
): Data {
  const {version, data} = envelopeSchema.parse(JSON.parse(row ?? ''));
  if (version > FORMAT_VERSION) {
    throw new NewerFormatError();
  }
  return schema.parse(data);
}

// Tactics read a season of rows. Compiling waits for the first, to keep it out of launch.
const compiledMatchSchema = once(() => z.compile(matchSchema));

export function decodeMatchRow(row: string | null): MatchRecord {
  const record = decodeRow(compiledMatchSchema(), row);
  if (recordProblem(record)) {
    throw new Error('The stored match does not replay.');
  }
  return record;
}
