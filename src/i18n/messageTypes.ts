import type { en } from './locales/en';

/** Selected by the `count` parameter. Korean has no singular form, so it omits `one`. */
interface PluralMessage {
  zero?: string;
  one?: string;
  other: string;
}

type TranslationOf<Node> = Node extends string
  ? string
  : Node extends { one: string; other: string }
    ? PluralMessage
    : { [Key in keyof Node]: TranslationOf<Node[Key]> };

type KeyPath<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeyPath<Node[Key]>}`;
}[keyof Node & string];

/** The English messages define the keys that every language must have. */
export type Translations = TranslationOf<typeof en>;
export type TranslationKey = KeyPath<typeof en>;

/** Numeric parameters are formatted for the locale. */
export type Translate = (
  key: TranslationKey,
  parameters?: Record<string, string | number>,
) => string;
