import { LOCALES } from '@gym/core/api/fields';
import { STARTER_KEYS } from '@gym/core/builder/starters/catalogue';
import { type ReactElement, useState } from 'react';

import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { PillSelector } from '../../components/ui/PillSelector';
import { Text } from '../../components/ui/Text';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { useT } from '../../i18n/useT';
import { useNav } from '../../navigation/useNav';
import { useStudio } from '../../store/account';
import { StarterCard } from './starters/StarterCard';

export function StarterPathsScreen(): ReactElement {
  const t = useT();
  const nav = useNav();
  const [locale, setLocale] = useState(useStudio().studio.defaultLocale);
  return (
    <Screen title={t('builder.starters.title')}>
      <Text variant="small" color="textSecondary">
        {t('builder.starters.intro')}
      </Text>
      <PillSelector
        label={t('builder.starters.language')}
        options={LOCALES.map((value) => ({
          value,
          label: LANGUAGE_NAMES[value],
        }))}
        value={locale}
        onChange={setLocale}
      />
      {STARTER_KEYS.map((starter) => (
        <StarterCard key={starter + locale} starter={starter} locale={locale} />
      ))}
      <Button
        label={t('builder.starters.own')}
        variant="ghost"
        onPress={() => nav.backTo('Paths')}
      />
    </Screen>
  );
}
