import { listInactiveMembers } from '@gym/core/sessions/attendanceApi';
import type { ReactElement } from 'react';

import { Text } from '../../../components/ui/Text';
import { useT } from '../../../i18n/useT';
import { usePagedCall } from '../../../services/api/usePagedCall';
import { useStudio } from '../../../store/account';
import { PagedRows } from '../PagedRows';
import { AttendeeRow } from './AttendeeRow';

export function InactiveMembers(): ReactElement {
  const t = useT();
  const { studioId } = useStudio();
  const list = usePagedCall(
    listInactiveMembers,
    { params: { studioId }, query: {} },
    (page) => page.members
  );
  return (
    <>
      <Text variant="small" color="textSecondary">
        {t('attendance.inactiveHint')}
      </Text>
      <PagedRows
        list={list}
        empty={{ icon: 'flame', title: t('attendance.noInactive') }}
      >
        {(member) => <AttendeeRow key={member.membershipId} member={member} />}
      </PagedRows>
    </>
  );
}
