import { exportAttendance } from '@gym/core/sessions/attendanceApi';
import { SESSION_LIMITS } from '@gym/core/sessions/limits';
import { addDays, dayOf } from '@gym/core/time/days';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { DateField } from '../../../components/form/DateField';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice } from '../../../components/ui/ErrorNotice';
import { Text } from '../../../components/ui/Text';
import { currentLocale } from '../../../i18n/translate';
import { useT } from '../../../i18n/useT';
import { call } from '../../../services/api/call';
import { serverNow } from '../../../services/api/serverClock';
import { offerFile } from '../../../services/files/offerFile';
import { useStudio } from '../../../store/account';

const DEFAULT_DAYS = 30;

export function CsvExport(): ReactElement {
  const t = useT();
  const { studioId, studio } = useStudio();
  const [range, setRange] = useState(() => {
    const today = dayOf(serverNow(), studio.timeZone);
    return { firstDate: addDays(today, -DEFAULT_DAYS), lastDate: today };
  });
  const query = { ...range, locale: currentLocale() };
  const isValid = exportAttendance.query.safeParse(query).success;
  const save = useMutation({
    async mutationFn() {
      const { fileName, csv } = await call(exportAttendance, {
        params: { studioId },
        query,
      });
      await offerFile(fileName, 'text/csv', csv);
    },
  });

  return (
    <>
      <Text variant="small" color="textSecondary">
        {t('attendance.export.hint')}
      </Text>
      <DateField
        label={t('attendance.export.firstDate')}
        value={range.firstDate}
        onChange={(day) => day && setRange({ ...range, firstDate: day })}
      />
      <DateField
        label={t('attendance.export.lastDate')}
        value={range.lastDate}
        error={
          isValid
            ? undefined
            : t('attendance.export.range', { days: SESSION_LIMITS.exportDays })
        }
        onChange={(day) => day && setRange({ ...range, lastDate: day })}
      />
      <ErrorNotice error={save.error} />
      <Button
        icon="download"
        label={t('attendance.export.save')}
        disabled={!isValid}
        busy={save.isPending}
        onPress={() => save.mutate()}
      />
    </>
  );
}
