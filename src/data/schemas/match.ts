import {z} from 'zod';

import {
  MAX_TIMEOUT_NOTE_LENGTH,
  type MatchRecord,
} from 'volleyball/match/record';
import type {MatchSummary} from 'volleyball/match/summary';
import {PLAYS} from 'volleyball/match/tags';

import {rosterPlayerSchema} from './club';
import {
  daySchema,
  idSchema,
  nameSchema,
  oneToSixSchema,
  sideSchema,
  textSchema,
  timestampSchema,
} from './fields';
import {liberoPlanSchema, planSchema} from './lineup';

// The replay checks these against the roster, which is stricter than a pattern.
const playerRefSchema = z.string();

const tagsSchema = z.array(
  z.object({
    play: z.enum(PLAYS),
    by: playerRefSchema.nullable(),
    implied: z.literal(true).optional(),
  }),
);

const eventsSchema = z.array(
  z.discriminatedUnion('type', [
    z.object({
      type: z.literal('setStart'),
      firstServe: sideSchema,
      lineup: z.object({id: idSchema, name: nameSchema}).nullable(),
      plan: planSchema,
    }),
    z.object({type: z.literal('rally'), winner: sideSchema, tags: tagsSchema}),
    z.object({
      type: z.literal('substitution'),
      outId: playerRefSchema,
      inId: playerRefSchema,
    }),
    z.object({
      type: z.literal('liberoChange'),
      plan: liberoPlanSchema.nullable(),
    }),
    z.object({
      type: z.literal('liberoPartner'),
      liberoId: playerRefSchema,
      partnerId: playerRefSchema,
    }),
    z.object({
      type: z.literal('timeout'),
      side: sideSchema,
      note: textSchema(MAX_TIMEOUT_NOTE_LENGTH),
    }),
    z.object({
      type: z.literal('correction'),
      rotation: oneToSixSchema,
      serving: sideSchema,
    }),
  ]),
);

export const matchHeaderSchema = z.object({
  id: idSchema,
  teamId: idSchema,
  teamName: nameSchema,
  opponent: nameSchema,
  date: daySchema,
  bestOf: z.literal([3, 5]),
  createdAt: timestampSchema,
});

/** The shape alone. `recordProblem` says whether the match could have been played. */
export const matchSchema = matchHeaderSchema.extend({
  updatedAt: timestampSchema,
  abandoned: z.boolean(),
  rosterSnapshot: z.array(rosterPlayerSchema),
  events: eventsSchema.min(1),
  pendingTags: tagsSchema,
  undone: z.array(eventsSchema),
}) satisfies z.ZodType<MatchRecord>;

export const summarySchema = matchHeaderSchema.extend({
  state: z.enum(['live', 'finished', 'abandoned']),
  winner: sideSchema.nullable(),
  firstLineupId: idSchema.nullable(),
  sets: z.array(
    z.object({
      us: z.number(),
      them: z.number(),
      winner: sideSchema.nullable(),
      lineupId: z.string().nullable(),
    }),
  ),
}) satisfies z.ZodType<MatchSummary>;
