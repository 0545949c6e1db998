import { LOCALES } from '@gym/core/api/fields';
import type { Studio } from '@gym/core/studios/schemas';
import {
  studioSettings,
  updateStudioSettings,
} from '@gym/core/studios/settingsApi';
import type { ReactElement } from 'react';

import { FormText } from '../../../components/form/FormText';
import { TimeZoneField } from '../../../components/form/TimeZoneField';
import { useField } from '../../../components/form/useField';
import { useZodForm } from '../../../components/form/useZodForm';
import { Column } from '../../../components/layout/Column';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice } from '../../../components/ui/ErrorNotice';
import { Notice } from '../../../components/ui/Notice';
import { PillSelector } from '../../../components/ui/PillSelector';
import { Text } from '../../../components/ui/Text';
import { showToast } from '../../../components/ui/toast';
import { LANGUAGE_NAMES } from '../../../i18n/languages';
import { useT } from '../../../i18n/useT';
import { useLeaveGuard } from '../../../navigation/useLeaveGuard';
import { useCommand } from '../../../services/api/useCommand';

export function StudioDetailsForm({
  studio,
}: {
  studio: Studio;
}): ReactElement {
  const t = useT();
  const { control, formState, handleSubmit, reset } = useZodForm(
    studioSettings,
    studioSettings.parse(studio)
  );
  useLeaveGuard(formState.isDirty);
  const language = useField({ control, name: 'defaultLocale' });
  const timeZone = useField({ control, name: 'timeZone' });
  const saving = useCommand(updateStudioSettings);
  const save = handleSubmit((body) =>
    saving.mutate(
      { params: { studioId: studio.id }, body },
      {
        onSuccess() {
          reset(body);
          showToast(t('common.saved'));
        },
      }
    )
  );
  return (
    <>
      <FormText control={control} name="name" label={t('signIn.create.name')} />
      <Column>
        <Text variant="label" aria-hidden>
          {t('signIn.create.language')}
        </Text>
        <PillSelector
          label={t('signIn.create.language')}
          options={LOCALES.map((value) => ({
            value,
            label: LANGUAGE_NAMES[value],
          }))}
          value={language.value}
          onChange={language.onChange}
        />
      </Column>
      <TimeZoneField {...timeZone} value={timeZone.value ?? ''} />
      {formState.dirtyFields.timeZone && (
        <Notice tone="info" text={t('privacy.studio.zoneEffect')} />
      )}
      <ErrorNotice error={saving.error} />
      <Button label={t('common.save')} busy={saving.isPending} onPress={save} />
    </>
  );
}
