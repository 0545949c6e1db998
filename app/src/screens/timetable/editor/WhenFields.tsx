import type { ClassDraft } from '@gym/core/sessions/classDraft';
import { weekdayOf } from '@gym/core/time/days';
import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { FormDate } from '../../../components/form/FormDate';
import { FormTimeOfDay } from '../../../components/form/FormTimeOfDay';
import { useField } from '../../../components/form/useField';
import { Column } from '../../../components/layout/Column';
import { Notice } from '../../../components/ui/Notice';
import { PillSelector } from '../../../components/ui/PillSelector';
import { Text } from '../../../components/ui/Text';
import { formatWeekday } from '../../../i18n/format';
import { useT } from '../../../i18n/useT';
import { useStudio } from '../../../store/account';
import { WEEKDAYS } from '../weekdays';

interface Props {
  form: UseFormReturn<ClassDraft>;
  isNew: boolean;
}

export function WhenFields({ form, isNew }: Props): ReactElement {
  const t = useT();
  const { studio } = useStudio();
  const { control } = form;
  const [weekly, weekdays] = useWatch({
    control,
    name: ['weekly', 'weekdays'],
  });
  const { onChange: setWeekdays, error } = useField({
    control,
    name: 'weekdays',
  });

  function changeRepeat(repeats: boolean): void {
    if (repeats === weekly) return;
    form.setValue('weekly', repeats);
    // Fields that leave the screen must not hold an error.
    form.setValue('lastDate', null, { shouldValidate: true });
    setWeekdays([weekdayOf(form.getValues('firstDate'))]);
  }

  function toggle(day: number): void {
    setWeekdays(
      WEEKDAYS.filter((each) => weekdays.includes(each) !== (each === day))
    );
  }

  return (
    <>
      {isNew && (
        <PillSelector
          label={t('timetable.form.repeat')}
          options={[
            { value: false, label: t('timetable.form.once') },
            { value: true, label: t('timetable.form.weekly') },
          ]}
          value={weekly}
          onChange={changeRepeat}
        />
      )}
      {weekly && (
        <Column>
          <Text variant="label">{t('timetable.form.weekdays')}</Text>
          <PillSelector
            label={t('timetable.form.weekdays')}
            options={WEEKDAYS.map((value) => ({
              value,
              label: formatWeekday(value, 'short'),
            }))}
            value={weekdays}
            onChange={toggle}
          />
          {error && <Notice tone="bad" text={error} />}
        </Column>
      )}
      <FormDate
        control={control}
        name="firstDate"
        label={t(weekly ? 'timetable.form.firstDate' : 'timetable.form.date')}
      />
      {weekly && (
        <FormDate
          control={control}
          name="lastDate"
          clearable
          label={t('timetable.form.lastDate')}
          hint={t('common.optional')}
        />
      )}
      <FormTimeOfDay
        control={control}
        name="localTime"
        label={t('timetable.form.time')}
        hint={t('timetable.form.zone', { zone: studio.timeZone })}
      />
    </>
  );
}
