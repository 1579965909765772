import {I18n} from 'i18n-js';

import {en} from './en';

interface Plural {
  one: string;
  other: string;
}

type Entries<Node, Prefix extends string = ''> = {
  [Name in keyof Node & string]: Node[Name] extends string | Plural
    ? {key: `${Prefix}${Name}`; text: Node[Name]}
    : Entries<Node[Name], `${Prefix}${Name}.`>;
}[keyof Node & string];

type Texts = {[Entry in Entries<typeof en> as Entry['key']]: Entry['text']};

type Placeholders<Text> = Text extends Plural
  ? 'count' | Placeholders<Text['other']>
  : Text extends `${string}%{${infer Name}}${infer Rest}`
    ? Name | Placeholders<Rest>
    : never;

export type TextKey = keyof Texts;

type Values<Key extends TextKey> = [Placeholders<Texts[Key]>] extends [never]
  ? []
  : [values: Record<Placeholders<Texts[Key]>, string | number>];

const i18n = new I18n({en}, {defaultLocale: 'en', enableFallback: true});

// One pass, so that a name which looks like a placeholder stays as typed.
i18n.interpolate = (_i18n, text, values) =>
  text.replace(/%\{(\w+)\}/g, (_match, name: string) => String(values[name]));

export function setLanguage(tag: string): void {
  i18n.locale = tag;
}

/** The compiler checks both the key and its placeholders. */
export function t<Key extends TextKey>(
  key: Key,
  ...[values]: Values<Key>
): string {
  return i18n.t(key, values);
}
