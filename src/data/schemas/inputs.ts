import {z} from 'zod';

import {t} from 'i18n';
import {MAX_NAME_LENGTH} from 'volleyball/team';

import {nameSchema} from './fields';

/** A typed name, tidied and held to the stored rule, with messages for a form. */
export const nameInput = z
  .string()
  .overwrite(text => text.replace(/\s+/g, ' ').trim().normalize())
  .min(1, {error: () => t('common.name.missing'), abort: true})
  .refine(name => nameSchema.safeParse(name).success, {
    error: () => t('common.name.tooLong', {max: MAX_NAME_LENGTH}),
  });
