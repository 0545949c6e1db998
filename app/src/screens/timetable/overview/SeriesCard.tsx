import { mayControl } from '@gym/core/sessions/lifecycle';
import type { Series } from '@gym/core/sessions/schemas';
import { dayOf } from '@gym/core/time/days';
import type { ReactElement } from 'react';

import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { formatDay, formatTimeOfDay } from '../../../i18n/format';
import { useT } from '../../../i18n/useT';
import { useNav } from '../../../navigation/useNav';
import { serverNow } from '../../../services/api/serverClock';
import { useStudio } from '../../../store/account';

export function SeriesCard({ series }: { series: Series }): ReactElement {
  const t = useT();
  const nav = useNav();
  const { membershipId, role, studio } = useStudio();
  const { id, capacity, firstDate, lastDate, needsTrainer } = series;
  const facts = [
    formatTimeOfDay(series.localTime),
    t('common.minutes', { count: series.durationMin }),
    !needsTrainer && series.trainerName,
    capacity !== null && t('timetable.places', { count: capacity }),
    firstDate > dayOf(serverNow(), studio.timeZone) &&
      t('timetable.from', { day: formatDay(firstDate) }),
    lastDate && t('timetable.until', { day: formatDay(lastDate) }),
  ];

  return (
    <Card
      stripe={needsTrainer ? 'warning' : 'accent'}
      onPress={
        mayControl(series.trainerId, { id: membershipId, role })
          ? () => nav.go('SessionEditor', { seriesId: id })
          : undefined
      }
    >
      <Text variant="strong">{series.title}</Text>
      <Text variant="small" color="textSecondary">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {needsTrainer && (
        <Text variant="label" color="warning">
          {t('timetable.needsTrainer')}
        </Text>
      )}
    </Card>
  );
}
