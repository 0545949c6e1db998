import { updateMe } from '@gym/core/accounts/api';
import { LOCALES } from '@gym/core/api/fields';
import type { ReactElement } from 'react';

import { ErrorNotice } from '../../../components/ui/ErrorNotice';
import { Heading } from '../../../components/ui/Heading';
import { PillSelector } from '../../../components/ui/PillSelector';
import { LANGUAGE_NAMES } from '../../../i18n/languages';
import { useLanguage } from '../../../i18n/languageStore';
import { useT } from '../../../i18n/useT';
import { useCommand } from '../../../services/api/useCommand';
import { saveUser } from '../../../store/accountActions';

export function LanguageChoice(): ReactElement {
  const t = useT();
  const shown = useLanguage((language) => language.locale);
  const update = useCommand(updateMe);
  return (
    <>
      <Heading title={t('people.language')} />
      <PillSelector
        label={t('people.language')}
        options={LOCALES.map((value) => ({
          value,
          label: LANGUAGE_NAMES[value],
        }))}
        value={shown}
        onChange={(locale) =>
          update.mutate(
            { body: { locale } },
            { onSuccess: ({ user }) => saveUser(user) }
          )
        }
      />
      <ErrorNotice error={update.error} />
    </>
  );
}
