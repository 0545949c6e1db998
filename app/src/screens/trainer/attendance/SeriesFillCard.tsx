import type { SeriesFill } from '@gym/core/sessions/attendanceApi';
import type { ReactElement } from 'react';

import { Card } from '../../../components/ui/Card';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { formatWeekday } from '../../../i18n/format';
import { useT } from '../../../i18n/useT';

export function SeriesFillCard({
  series,
}: {
  series: SeriesFill;
}): ReactElement {
  const t = useT();
  const { title, weekdays, localTime, capacity, fill } = series;
  const average = Math.round(series.average * 10) / 10;
  const days = weekdays.map((weekday) => formatWeekday(weekday, 'short'));
  const summary =
    capacity === null
      ? t('attendance.average', { average })
      : t('attendance.averageOf', { average, capacity });
  return (
    <Card>
      <Text variant="strong">{title}</Text>
      <Text
        variant="small"
        color="textSecondary"
      >{`${days.join(', ')} · ${localTime}`}</Text>
      {fill !== null && (
        <ProgressBar fraction={Math.min(1, fill)} label={summary} />
      )}
      <Text variant="label">{summary}</Text>
    </Card>
  );
}
