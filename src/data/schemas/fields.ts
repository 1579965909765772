import {z} from 'zod';

import {SIDES} from 'volleyball/scoring';
import {MAX_NAME_LENGTH} from 'volleyball/team';

/** The version of the stored rows and of the backup file. */
export const FORMAT_VERSION = 1;

/** Counts code points, so that a letter outside the basic plane is one character. */
export function textSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(text => [...text].length <= maxLength);
}

export function sixOf<Item extends z.ZodType>(item: Item): z.ZodArray<Item> {
  return z.array(item).length(6);
}

export const idSchema = z.string().regex(/^[\w-]{1,40}$/);
export const nameSchema = textSchema(MAX_NAME_LENGTH).min(1);
export const daySchema = z.iso.date();
export const timestampSchema = z.iso.datetime();
export const sideSchema = z.enum(SIDES);
export const oneToSixSchema = z.int().min(1).max(6);
