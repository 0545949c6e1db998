import {
  type MovementDetails,
  movementDetails,
} from '@gym/core/library/schemas';
import { UNITS } from '@gym/core/paths/schemas';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { FormText } from '../../../components/form/FormText';
import { useZodForm } from '../../../components/form/useZodForm';
import { Column } from '../../../components/layout/Column';
import { Screen } from '../../../components/layout/Screen';
import { VideoField } from '../../../components/media/VideoField';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice } from '../../../components/ui/ErrorNotice';
import { PillSelector } from '../../../components/ui/PillSelector';
import { Text } from '../../../components/ui/Text';
import { showToast } from '../../../components/ui/toast';
import { ToggleRow } from '../../../components/ui/ToggleRow';
import { useT } from '../../../i18n/useT';
import { useLeaveGuard } from '../../../navigation/useLeaveGuard';
import { useNav } from '../../../navigation/useNav';
import { isRefusal } from '../../../services/api/errors';
import { useStudio } from '../../../store/account';
import { type MovementStart, saveMovement } from './saveMovement';

const EDITED = { shouldDirty: true };

export function MovementForm({
  start,
}: {
  start: MovementStart;
}): ReactElement {
  const t = useT();
  const nav = useNav();
  const { studioId } = useStudio();
  const { id, ...defaults } = start;
  const form = useZodForm(movementDetails, defaults);
  const [unit, lowerIsBetter, videoKey] = form.watch([
    'unit',
    'lowerIsBetter',
    'videoKey',
  ]);
  const [uploading, setUploading] = useState(false);
  const allowLeaving = useLeaveGuard(form.formState.isDirty || uploading);
  const saving = useMutation({
    mutationFn: (details: MovementDetails) =>
      saveMovement(studioId, start, details),
  });

  const submit = form.handleSubmit((details) =>
    saving.mutate(details, {
      onSuccess() {
        showToast(t('common.saved'));
        allowLeaving();
        nav.back();
      },
      onError(error) {
        if (isRefusal(error, 'name_taken'))
          form.setError('name', { message: error.code }, { shouldFocus: true });
      },
    })
  );

  return (
    <Screen
      title={t(id ? 'builder.library.entry' : 'builder.library.new')}
      footer={
        <>
          <ErrorNotice
            error={isRefusal(saving.error, 'name_taken') ? null : saving.error}
          />
          <Button
            label={t('common.save')}
            busy={saving.isPending}
            disabled={uploading}
            onPress={submit}
          />
        </>
      }
    >
      <Text variant="small" color="textSecondary">
        {t('builder.library.everyUse')}
      </Text>
      <FormText
        control={form.control}
        name="name"
        label={t('builder.library.name')}
      />
      <VideoField
        studioId={studioId}
        value={videoKey}
        onChange={(key) => form.setValue('videoKey', key, EDITED)}
        onBusyChange={setUploading}
      />
      <FormText
        control={form.control}
        name="instructions"
        label={t('builder.library.instructions')}
        multiline
        numberOfLines={5}
      />
      <Column>
        <Text variant="label">{t('builder.library.unit')}</Text>
        <PillSelector
          label={t('builder.library.unit')}
          options={[null, ...UNITS].map((value) => ({
            value,
            label: t(`builder.library.units.${value ?? 'none'}`),
          }))}
          value={unit}
          onChange={(value) => form.setValue('unit', value, EDITED)}
        />
      </Column>
      {unit && (
        <ToggleRow
          label={t('builder.library.lowerIsBetter')}
          hint={t('builder.library.lowerHint')}
          value={lowerIsBetter}
          onChange={(value) => form.setValue('lowerIsBetter', value, EDITED)}
        />
      )}
    </Screen>
  );
}
