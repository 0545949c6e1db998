import type { Series } from '@gym/core/sessions/schemas';
import type { ReactElement } from 'react';

import { Column } from '../../../components/layout/Column';
import { Heading } from '../../../components/ui/Heading';
import { formatWeekday } from '../../../i18n/format';
import { WEEKDAYS } from '../weekdays';
import { SeriesCard } from './SeriesCard';

export function SeriesByWeekday({
  series,
}: {
  series: Series[];
}): ReactElement {
  const byTime = [...series].sort((one, other) =>
    one.localTime.localeCompare(other.localTime)
  );
  return (
    <Column gap="lg">
      {WEEKDAYS.map((weekday) => {
        const held = byTime.filter((each) => each.weekdays.includes(weekday));
        return (
          held.length > 0 && (
            <Column key={weekday}>
              <Heading title={formatWeekday(weekday, 'long')} />
              {held.map((each) => (
                <SeriesCard key={each.id} series={each} />
              ))}
            </Column>
          )
        );
      })}
    </Column>
  );
}
