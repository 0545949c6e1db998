import { createClosure } from '@gym/core/sessions/timetableApi';
import { type ReactElement, useState } from 'react';

import { FormDate } from '../../../components/form/FormDate';
import { useZodForm } from '../../../components/form/useZodForm';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { ErrorNotice } from '../../../components/ui/ErrorNotice';
import { Text } from '../../../components/ui/Text';
import { showToast } from '../../../components/ui/toast';
import { useT } from '../../../i18n/useT';
import { useCommand } from '../../../services/api/useCommand';
import { useStudio } from '../../../store/account';
import { newId } from '../../../utils/newId';

export function HolidayForm({ onDone }: { onDone: () => void }): ReactElement {
  const t = useT();
  const { studioId } = useStudio();
  const [id] = useState(newId);
  const { control, handleSubmit } = useZodForm(createClosure.body, { id });
  const creating = useCommand(createClosure);

  const save = handleSubmit((body) =>
    creating.mutate(
      { params: { studioId }, body },
      {
        onSuccess({ cancelled }) {
          showToast(t('timetable.holidays.cancelled', { count: cancelled }));
          onDone();
        },
      }
    )
  );

  return (
    <Card>
      <Text variant="small" color="textSecondary">
        {t('timetable.holidays.hint')}
      </Text>
      <FormDate
        control={control}
        name="firstDate"
        label={t('timetable.form.firstDate')}
      />
      <FormDate
        control={control}
        name="lastDate"
        label={t('timetable.form.lastDate')}
      />
      <ErrorNotice error={creating.error} />
      <Button
        label={t('common.save')}
        busy={creating.isPending}
        onPress={() => void save()}
      />
      <Button variant="ghost" label={t('common.cancel')} onPress={onDone} />
    </Card>
  );
}
