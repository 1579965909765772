import {z} from 'zod';

import {
  MAX_COVERED_PLAYERS,
  type Lineup,
  type LineupPlan,
} from 'volleyball/lineup/plan';

import {idSchema, nameSchema, oneToSixSchema, sixOf} from './fields';

const fractionSchema = z.number().min(0).max(1);

export const liberoPlanSchema = z.object({
  liberoId: idSchema,
  covers: z.array(idSchema).max(MAX_COVERED_PLAYERS),
  servesFor: idSchema.nullable(),
});

export const planSchema = z.object({
  zones: sixOf(idSchema),
  libero: liberoPlanSchema.nullable(),
  leadSetterId: idSchema.nullable(),
  settingRow: z.enum(['back', 'front']),
  substitutions: z.array(
    z.object({
      inId: idSchema,
      outId: idSchema,
      atZone: oneToSixSchema,
      backAtZone: oneToSixSchema.nullable(),
    }),
  ),
  passers: z.array(idSchema).nullable(),
  formations: sixOf(
    sixOf(z.object({x: fractionSchema, y: fractionSchema})).nullable(),
  ),
}) satisfies z.ZodType<LineupPlan>;

export const lineupSchema = planSchema.extend({
  id: idSchema,
  teamId: idSchema,
  name: nameSchema,
  zones: sixOf(idSchema.nullable()),
}) satisfies z.ZodType<Lineup>;
