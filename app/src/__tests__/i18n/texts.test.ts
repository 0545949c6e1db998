import { REFUSAL_STATUS } from '@gym/core/api/refusals';
import { getLocales } from 'expo-localization';

import { texts as de } from '../../i18n/de';
import { texts as en } from '../../i18n/en';
import { texts as fr } from '../../i18n/fr';
import { texts as italian } from '../../i18n/it';
import { applyLanguage, localeFor } from '../../i18n/language';
import { findText, t } from '../../i18n/translate';
import { NO_ACCOUNT } from '../../store/account';
import { MEMBERSHIP, STUDIO, USER } from '../support/account';

function setDevice(...tags: string[]) {
  jest.mocked(getLocales).mockReturnValue(
    tags.map((tag) => ({
      languageTag: tag,
      languageCode: tag.slice(0, 2),
    })) as never
  );
}

function placeholders(texts: object, prefix = ''): string[] {
  return Object.entries(texts).flatMap(([key, text]) => {
    if (typeof text !== 'string') return placeholders(text, `${prefix}${key}.`);
    // A singular may spell its number out.
    const names = key === 'one' ? [] : (text.match(/%\{\w+\}/g) ?? []);
    return names.map((name) => `${prefix}${key} ${name}`);
  });
}

test('every code that the server refuses with has a text', () => {
  expect(
    Object.keys(REFUSAL_STATUS).filter((code) => !findText('refusals', code))
  ).toEqual([]);
});

test('every translation has the placeholders of its English text', () => {
  for (const texts of [de, fr, italian]) {
    expect(new Set(placeholders(texts))).toEqual(new Set(placeholders(en)));
  }
});

test("the language is the person's, else the device's, else the studio's, else English", () => {
  const memberships = [
    { ...MEMBERSHIP, studio: { ...STUDIO, defaultLocale: 'it' as const } },
  ];
  const account = { user: USER, memberships, studioId: STUDIO.id };
  setDevice('pl-PL', 'fr-CH', 'de-DE');
  expect(localeFor({ ...account, user: { ...USER, locale: 'de' } })).toBe('de');
  expect(localeFor(account)).toBe('fr');
  setDevice('pl-PL');
  expect(localeFor(account)).toBe('it');
  expect(localeFor(NO_ACCOUNT)).toBe('en');
});

test('plurals and numbers follow the language, and names stay as typed', async () => {
  setDevice('fr-CH');
  await applyLanguage();
  expect([0, 2].map((count) => t('common.stars', { count }))).toEqual([
    '0 étoile',
    '2 étoiles',
  ]);
  setDevice('de-DE');
  await applyLanguage();
  expect([0, 1, 1200].map((count) => t('common.stars', { count }))).toEqual([
    '0 Sterne',
    '1 Stern',
    '1.200 Sterne',
  ]);
  expect(t('common.level', { level: '$& %{level}' })).toBe('Level $& %{level}');
});
