import { useMemo } from 'react';

import { useLanguage } from './languageStore';
import { t, type Translate } from './translate';

/** A new function for each language, so that memos which use it follow. */
export function useT(): Translate {
  const locale = useLanguage((language) => language.locale);
  return useMemo<Translate>(
    () => (key, values) => t(key, { ...values, locale }),
    [locale]
  );
}
