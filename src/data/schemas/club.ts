import {z} from 'zod';

import type {Purchase} from 'features/extras/billing';
import {COURT_THEME_NAMES} from 'theme/courtThemes';
import {
  MAX_SHIRT_NUMBER,
  POSITIONS,
  type Player,
  type Team,
} from 'volleyball/team';

import {idSchema, nameSchema, timestampSchema} from './fields';
import {lineupSchema} from './lineup';

/** Keeps the club's row under the 2 MB that Android can read back. */
export const MAX_TEAMS = 40;

export const teamSchema = z.object({
  id: idSchema,
  name: nameSchema,
  createdAt: timestampSchema,
}) satisfies z.ZodType<Team>;

export const rosterPlayerSchema = z.object({
  id: idSchema,
  name: nameSchema,
  number: z.int().min(0).max(MAX_SHIRT_NUMBER),
  position: z.enum(POSITIONS),
});

const playerSchema = rosterPlayerSchema.extend({
  teamId: idSchema,
  active: z.boolean(),
}) satisfies z.ZodType<Player>;

const purchaseSchema = z.object({
  productId: z.string(),
  active: z.boolean(),
  checkedAt: timestampSchema,
}) satisfies z.ZodType<Purchase>;

export const clubSchema = z.object({
  teams: z.array(teamSchema),
  players: z.array(playerSchema),
  lineups: z.array(lineupSchema),
  purchases: z.array(purchaseSchema),
  courtTheme: z.enum(COURT_THEME_NAMES),
});

export type Club = z.infer<typeof clubSchema>;

export const EMPTY_CLUB: Club = {
  teams: [],
  players: [],
  lineups: [],
  purchases: [],
  courtTheme: 'night',
};
