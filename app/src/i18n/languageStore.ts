import type { Locale } from '@gym/core/api/fields';
import { create } from 'zustand';

interface Language {
  locale: Locale;
  /** With the device's region where it fits, as in de-CH: for numbers and dates. */
  tag: string;
}

export const useLanguage = create<Language>(() => ({
  locale: 'en',
  tag: 'en-GB',
}));
