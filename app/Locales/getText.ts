import { I18n } from 'i18n-js';
import { en } from './en';

type TextLeaf = string | { other: string };
type LeafPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends TextLeaf ? Key : `${Key}.${LeafPath<Tree[Key]>}`;
}[keyof Tree & string];

export type TextKey = LeafPath<typeof en>;
type TextValues = Record<string, string | number>;

const i18n = new I18n({ en });

// The default interpolation replaces placeholders one after another, so it would also expand a
// placeholder inside a value such as a task title.
i18n.interpolate = (_i18n, message, values: TextValues) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => String(values[name]));

/** Returns the user-facing string for `key`. `values.count` selects the plural form. */
export function getText(key: TextKey, values?: TextValues): string {
  return i18n.t(key, values);
}
