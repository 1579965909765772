import {z} from 'zod';

import {t} from 'i18n';
import {MAX_NAME_LENGTH} from 'volleyball/team';

import {textSchema} from './fields';

/** Typed text, tidied and held to the stored rule, with a message for the form. */
export function typedText(max: number): z.ZodString {
  const stored = textSchema(max);
  return z
    .string()
    .overwrite(text => text.replace(/\s+/g, ' ').trim().normalize())
    .refine(text => stored.safeParse(text).success, {
      error: () => t('common.name.tooLong', {max}),
    });
}

export const nameInput = typedText(MAX_NAME_LENGTH).min(1, {
  error: () => t('common.name.missing'),
});
