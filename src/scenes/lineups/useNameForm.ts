import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {z} from 'zod';

import {nameInput} from 'data/schemas/inputs';

const resolver = zodResolver(z.object({name: nameInput}));

export type NameForm = UseFormReturn<{name: string}>;

/** A form whose only typed field is a name. */
export function useNameForm(name: string): NameForm {
  return useForm({resolver, defaultValues: {name}});
}
