import { getActivity } from '@gym/core/people/api';
import type { ReactElement } from 'react';

import { Loadable } from '../../../components/layout/Loadable';
import { BarChart } from '../../../components/ui/BarChart';
import { Card } from '../../../components/ui/Card';
import { Heading } from '../../../components/ui/Heading';
import { Text } from '../../../components/ui/Text';
import { formatDay } from '../../../i18n/format';
import { useT } from '../../../i18n/useT';
import { useCall } from '../../../services/api/useCall';
import { useStudio } from '../../../store/account';

export function WeeklyActivity(): ReactElement {
  const t = useT();
  const { studioId } = useStudio();
  const activity = useCall(
    getActivity,
    { params: { studioId } },
    { keepOffline: true }
  );
  return (
    <>
      <Heading title={t('people.boards.activity')} />
      <Card>
        <Text variant="small" color="textSecondary">
          {t('people.perWeek')}
        </Text>
        <Loadable query={activity}>
          {({ weeks }) => (
            <BarChart
              label={t('people.perWeek')}
              bars={weeks.map(({ monday, workouts }, index) => ({
                label: formatDay(monday, 'short'),
                value: workouts,
                highlighted: index === weeks.length - 1,
              }))}
            />
          )}
        </Loadable>
      </Card>
    </>
  );
}
