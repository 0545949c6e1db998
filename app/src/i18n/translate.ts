import type { Locale } from '@gym/core/api/fields';
import { I18n } from 'i18n-js';

import type { texts } from './en';
import { formatNumber } from './format';
import { useLanguage } from './languageStore';

export type Texts = typeof texts;

type KeysOf<T> = {
  [K in keyof T & string]: T[K] extends string | { one: string; other: string }
    ? K
    : `${K}.${KeysOf<T[K]>}`;
}[keyof T & string];

export type TextKey = KeysOf<Texts>;
export type TextValues = Record<string, string | number>;
export type Translate = (key: TextKey, values?: TextValues) => string;

const i18n = new I18n();

// French counts everything below two as one: "0 étoile".
i18n.pluralization.register('fr', (_, count) => [
  Math.abs(count) < 2 ? 'one' : 'other',
]);

// In one pass, so that a name which looks like a placeholder stays a name.
i18n.interpolate = (_, message, values) =>
  message.replace(/%\{(\w+)\}/g, (placeholder, name: string) => {
    const value: unknown = values[name] ?? placeholder;
    return typeof value === 'number' ? formatNumber(value) : String(value);
  });

export function currentLocale(): Locale {
  return useLanguage.getState().locale;
}

export function addTexts(locale: Locale, added: Texts): void {
  i18n.translations[locale] = added;
}

export const t: Translate = (key, values) =>
  i18n.t(key, { ...values, locale: currentLocale() });

/** The text for a code, from whichever area has it in that part. */
export function findText(
  part: 'refusals' | 'issues',
  code: string
): string | undefined {
  const areas: Partial<Record<typeof part, Record<string, string>>>[] =
    Object.values(i18n.translations[currentLocale()] ?? {});
  return areas.map((area) => area[part]?.[code]).find(Boolean);
}
