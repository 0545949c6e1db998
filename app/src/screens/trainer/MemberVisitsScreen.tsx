import { getMemberHistory } from '@gym/core/sessions/attendanceApi';
import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { Heading } from '../../components/ui/Heading';
import { LinkRow } from '../../components/ui/LinkRow';
import { formatDateTime } from '../../i18n/format';
import { useT } from '../../i18n/useT';
import { useNav, useParams } from '../../navigation/useNav';
import { usePagedCall } from '../../services/api/usePagedCall';
import { useStudio } from '../../store/account';
import { PagedRows } from './PagedRows';

export function MemberVisitsScreen(): ReactElement {
  const t = useT();
  const nav = useNav();
  const { membershipId } = useParams('MemberVisits');
  const { studioId, studio } = useStudio();
  const list = usePagedCall(
    getMemberHistory,
    { params: { studioId, membershipId }, query: {} },
    (page) => page.visits
  );
  const member = list.first?.member;
  return (
    <Screen title={member?.displayName ?? t('attendance.title')}>
      {member && (
        <Heading
          title={t('attendance.classes', { count: member.sessionsCredited })}
        />
      )}
      <PagedRows
        list={list}
        empty={{
          icon: 'calendar',
          title: t('attendance.noSessions'),
          message: t('attendance.noSessionsHint'),
        }}
      >
        {({ sessionId, title, startsAt, credited }) => (
          <LinkRow
            key={sessionId}
            icon={credited ? 'checkmark-circle' : 'close-circle'}
            title={title}
            hint={`${formatDateTime(startsAt, studio.timeZone)} · ${t(credited ? 'attendance.credited' : 'attendance.notCredited')}`}
            onPress={() => nav.go('RollCall', { sessionId })}
          />
        )}
      </PagedRows>
    </Screen>
  );
}
