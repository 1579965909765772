import {z} from 'zod';

import {clubSchema, teamSchema} from 'data/schemas/club';
import {timestampSchema} from 'data/schemas/fields';
import {matchSchema} from 'data/schemas/match';
import type {MatchRecord} from 'volleyball/match/record';

export const BACKUP_FORMAT = 'rallywheel-backup';
/** The recovery screen's copy of the stored rows, which is not a backup. */
export const RAW_ROWS_FORMAT = 'rallywheel-rows';

export const MEGABYTE = 1_000_000;
/** A file is read as one string, and this is about the longest that Hermes holds. */
export const MAX_BACKUP_BYTES = 250 * MEGABYTE;

/** Some JSON tools save a moment again with their own offset. It is stored in UTC. */
const momentSchema = timestampSchema.or(
  z
    .string()
    .overwrite(text => text.replace(' ', 'T'))
    .pipe(z.iso.datetime({offset: true}))
    .transform(text => new Date(text).toISOString())
    .pipe(timestampSchema),
);

/** Purchases belong to the store account, so a backup never carries them. */
const backupClubSchema = clubSchema
  .omit({purchases: true})
  .extend({teams: z.array(teamSchema.extend({createdAt: momentSchema}))});

export const backupMatchSchema = matchSchema.extend({
  createdAt: momentSchema,
  updatedAt: momentSchema,
});

export const labelSchema = z.object({
  format: z.enum([BACKUP_FORMAT, RAW_ROWS_FORMAT]),
  version: z.unknown().optional(),
});

/** The matches are checked afterwards, a few at a time. */
export const outlineSchema = z.object({
  exportedAt: momentSchema,
  club: backupClubSchema,
  matches: z.array(z.unknown()),
});

export type BackupClub = z.infer<typeof backupClubSchema>;
export type BackupOutline = z.infer<typeof outlineSchema>;

export interface Backup extends BackupOutline {
  matches: MatchRecord[];
}
