import { listSeries } from '@gym/core/sessions/timetableApi';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/layout/EmptyState';
import { Loadable } from '../../components/layout/Loadable';
import { LoadMore } from '../../components/layout/LoadMore';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { useT } from '../../i18n/useT';
import { useNav } from '../../navigation/useNav';
import { usePagedCall } from '../../services/api/usePagedCall';
import { useStudio } from '../../store/account';
import { Holidays } from './overview/Holidays';
import { SeriesByWeekday } from './overview/SeriesByWeekday';

export function TimetableScreen(): ReactElement {
  const t = useT();
  const nav = useNav();
  const { studioId } = useStudio();
  const list = usePagedCall(
    listSeries,
    { params: { studioId }, query: {} },
    (reply) => reply.series
  );

  return (
    <Screen
      title={t('timetable.title')}
      onRefresh={list.refetch}
      action={
        <IconButton
          icon="add"
          label={t('timetable.addSingle')}
          onPress={() => nav.go('SessionEditor', {})}
        />
      }
      footer={
        <Button
          icon="repeat"
          label={t('timetable.addWeekly')}
          onPress={() => nav.go('SessionEditor', { repeat: 'weekly' })}
        />
      }
    >
      <Loadable
        query={list}
        empty={(series) =>
          series.length === 0 && (
            <EmptyState
              icon="calendar"
              title={t('timetable.empty')}
              message={t('timetable.emptyHint')}
            />
          )
        }
      >
        {(series) => <SeriesByWeekday series={series} />}
      </Loadable>
      <LoadMore list={list} />
      <Holidays />
    </Screen>
  );
}
