import { LOCALES } from '@gym/core/api/fields';
import { createStudio } from '@gym/core/studios/api';
import type { ReactElement } from 'react';

import { FormText } from '../../../components/form/FormText';
import { TimeZoneField } from '../../../components/form/TimeZoneField';
import { deviceTimeZone } from '../../../components/form/timeZones';
import { useField } from '../../../components/form/useField';
import { useZodForm } from '../../../components/form/useZodForm';
import { Column } from '../../../components/layout/Column';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice } from '../../../components/ui/ErrorNotice';
import { PillSelector } from '../../../components/ui/PillSelector';
import { Text } from '../../../components/ui/Text';
import { LANGUAGE_NAMES } from '../../../i18n/languages';
import { currentLocale } from '../../../i18n/translate';
import { useT } from '../../../i18n/useT';
import { useCommand } from '../../../services/api/useCommand';
import type { StudioMembership } from '../../../store/account';
import { newId } from '../../../utils/newId';

const LANGUAGES = LOCALES.map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

export function CreateStudioForm({
  onCreated,
}: {
  onCreated: (membership: StudioMembership) => void;
}): ReactElement {
  const t = useT();
  const { control, handleSubmit } = useZodForm(createStudio.body, {
    id: newId(),
    name: '',
    defaultLocale: currentLocale(),
    timeZone: deviceTimeZone(),
  });
  const language = useField({ control, name: 'defaultLocale' });
  const timeZone = useField({ control, name: 'timeZone' });
  const create = useCommand(createStudio);
  const submit = handleSubmit((body) =>
    create.mutate(
      { body },
      {
        onSuccess: ({ studio: { code, ...studio }, membership }) =>
          onCreated({ ...membership, studio }),
      }
    )
  );
  return (
    <>
      <FormText
        control={control}
        name="name"
        label={t('signIn.create.name')}
        autoCapitalize="words"
      />
      <Column>
        <Text variant="label" aria-hidden>
          {t('signIn.create.language')}
        </Text>
        <PillSelector
          label={t('signIn.create.language')}
          options={LANGUAGES}
          value={language.value}
          onChange={language.onChange}
        />
      </Column>
      <TimeZoneField {...timeZone} value={timeZone.value ?? ''} />
      <ErrorNotice error={create.error} />
      <Button
        label={t('signIn.create.submit')}
        busy={create.isPending}
        onPress={submit}
      />
    </>
  );
}
