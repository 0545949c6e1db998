import { listSeriesFill } from '@gym/core/sessions/attendanceApi';
import type { ReactElement } from 'react';

import { Text } from '../../../components/ui/Text';
import { useT } from '../../../i18n/useT';
import { usePagedCall } from '../../../services/api/usePagedCall';
import { useStudio } from '../../../store/account';
import { PagedRows } from '../PagedRows';
import { SeriesFillCard } from './SeriesFillCard';

export function SeriesFills(): ReactElement {
  const t = useT();
  const { studioId } = useStudio();
  const list = usePagedCall(
    listSeriesFill,
    { params: { studioId }, query: {} },
    (page) => page.series
  );
  return (
    <>
      <Text variant="small" color="textSecondary">
        {t('attendance.seriesHint')}
      </Text>
      <PagedRows
        list={list}
        empty={{ icon: 'repeat', title: t('attendance.noSeries') }}
      >
        {(series) => <SeriesFillCard key={series.seriesId} series={series} />}
      </PagedRows>
    </>
  );
}
