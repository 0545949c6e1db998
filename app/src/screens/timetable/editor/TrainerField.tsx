import type { ClassDraft } from '@gym/core/sessions/classDraft';
import { listTrainers } from '@gym/core/sessions/timetableApi';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Column } from '../../../components/layout/Column';
import { Loadable } from '../../../components/layout/Loadable';
import { Notice } from '../../../components/ui/Notice';
import { PillSelector } from '../../../components/ui/PillSelector';
import { Text } from '../../../components/ui/Text';
import { useT } from '../../../i18n/useT';
import { useCall } from '../../../services/api/useCall';
import { useStudio } from '../../../store/account';

export function TrainerField({
  control,
}: {
  control: Control<ClassDraft>;
}): ReactElement {
  const t = useT();
  const { studioId } = useStudio();
  const staff = useCall(listTrainers, { params: { studioId } });
  const { field } = useController({ control, name: 'trainerId' });

  return (
    <Column>
      <Text variant="label">{t('timetable.form.trainer')}</Text>
      <Loadable query={staff}>
        {({ trainers }) => (
          <PillSelector
            label={t('timetable.form.trainer')}
            options={trainers.map(({ membershipId, displayName, role }) => ({
              value: membershipId,
              label: displayName ?? t(`common.roles.${role}`),
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      </Loadable>
      {!field.value && (
        <Notice tone="warning" text={t('timetable.needsTrainer')} />
      )}
    </Column>
  );
}
