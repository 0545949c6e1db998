import { getSession } from '@gym/core/sessions/api';
import { getSeries } from '@gym/core/sessions/timetableApi';
import { type ReactElement, useState } from 'react';

import { Loadable } from '../../components/layout/Loadable';
import { Screen } from '../../components/layout/Screen';
import { Spinner } from '../../components/ui/Spinner';
import { useT } from '../../i18n/useT';
import { useParams } from '../../navigation/useNav';
import { useCall } from '../../services/api/useCall';
import { useStudio } from '../../store/account';
import { ClassForm } from './editor/ClassForm';
import { ClosedSession } from './editor/ClosedSession';
import type { Edited } from './editor/edited';

export function SessionEditorScreen(): ReactElement {
  const t = useT();
  const { studioId } = useStudio();
  const { sessionId = '', seriesId = '', repeat } = useParams('SessionEditor');
  const single = useCall(
    getSession,
    { params: { studioId, sessionId } },
    { enabled: !!sessionId }
  );
  const weekly = useCall(
    getSeries,
    { params: { studioId, seriesId } },
    { enabled: !!seriesId }
  );
  const query = sessionId ? single : weekly;
  const session = single.data?.session;
  const isClosed =
    session?.status === 'cancelled' || session?.status === 'ended';

  // The form starts from a fresh read, and stays whatever later reads bring.
  const [edited, setEdited] = useState<Edited>();
  if (!edited && query.data && !query.isFetching && !isClosed)
    setEdited(query.data);

  if (edited || !(sessionId || seriesId)) {
    return (
      <ClassForm edited={edited ?? {}} startsWeekly={repeat === 'weekly'} />
    );
  }
  return (
    <Screen
      title={t(sessionId ? 'timetable.form.edit' : 'timetable.form.editSeries')}
    >
      <Loadable<Edited> query={query}>
        {() =>
          session && isClosed ? (
            <ClosedSession session={session} />
          ) : (
            <Spinner />
          )
        }
      </Loadable>
    </Screen>
  );
}
