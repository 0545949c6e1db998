import { listPastSessions } from '@gym/core/sessions/attendanceApi';
import type { ReactElement } from 'react';

import { LinkRow } from '../../../components/ui/LinkRow';
import { formatDateTime } from '../../../i18n/format';
import { useT } from '../../../i18n/useT';
import { useNav } from '../../../navigation/useNav';
import { usePagedCall } from '../../../services/api/usePagedCall';
import { useStudio } from '../../../store/account';
import { headcountOf } from '../headcountOf';
import { PagedRows } from '../PagedRows';

export function PastSessions(): ReactElement {
  const t = useT();
  const nav = useNav();
  const { studioId, studio } = useStudio();
  const list = usePagedCall(
    listPastSessions,
    { params: { studioId }, query: {} },
    (page) => page.sessions
  );
  return (
    <PagedRows
      list={list}
      empty={{
        icon: 'calendar',
        title: t('attendance.noSessions'),
        message: t('attendance.noSessionsHint'),
      }}
    >
      {(session) => (
        <LinkRow
          key={session.id}
          title={session.title}
          hint={formatDateTime(session.startsAt, studio.timeZone)}
          value={headcountOf(session)}
          onPress={() => nav.go('RollCall', { sessionId: session.id })}
        />
      )}
    </PagedRows>
  );
}
