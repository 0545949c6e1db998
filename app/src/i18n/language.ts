import { type Locale, LOCALES } from '@gym/core/api/fields';
import { getLocales } from 'expo-localization';

import { type Account, openStudioOf, useAccount } from '../store/account';
import { useLanguage } from './languageStore';
import { addTexts, type Texts } from './translate';

const LOADERS: Record<Locale, () => Promise<{ texts: Texts }>> = {
  de: () => import('./de'),
  en: () => import('./en'),
  fr: () => import('./fr'),
  it: () => import('./it'),
};

export function localeFor(account: Account): Locale {
  const onDevice = getLocales()
    .map(({ languageCode }) => LOCALES.find((ours) => ours === languageCode))
    .find(Boolean);
  return (
    account.user?.locale ??
    onDevice ??
    openStudioOf(account)?.studio.defaultLocale ??
    'en'
  );
}

function tagFor(locale: Locale): string {
  const onDevice = getLocales().find(
    ({ languageCode }) => languageCode === locale
  );
  return onDevice?.languageTag ?? (locale === 'en' ? 'en-GB' : locale);
}

export async function applyLanguage(): Promise<void> {
  const locale = localeFor(useAccount.getState());
  addTexts(locale, (await LOADERS[locale]()).texts);
  if (locale === localeFor(useAccount.getState())) {
    useLanguage.setState({ locale, tag: tagFor(locale) });
  }
}

export function followLanguage(): void {
  useAccount.subscribe(() => void applyLanguage().catch(console.warn));
}
