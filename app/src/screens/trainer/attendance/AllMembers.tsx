import { LIMITS } from '@gym/core/api/limits';
import { listMemberAttendance } from '@gym/core/sessions/attendanceApi';
import { type ReactElement, useState } from 'react';

import { SearchField } from '../../../components/form/SearchField';
import { useDebounced } from '../../../hooks/useDebounced';
import { useT } from '../../../i18n/useT';
import { usePagedCall } from '../../../services/api/usePagedCall';
import { useStudio } from '../../../store/account';
import { PagedRows } from '../PagedRows';
import { AttendeeRow } from './AttendeeRow';

export function AllMembers(): ReactElement {
  const t = useT();
  const { studioId } = useStudio();
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const list = usePagedCall(
    listMemberAttendance,
    { params: { studioId }, query: search ? { search } : {} },
    (page) => page.members,
    { keepPrevious: true }
  );
  return (
    <>
      <SearchField
        label={t('attendance.search')}
        value={typed}
        maxLength={LIMITS.titleChars}
        onChange={setTyped}
      />
      <PagedRows
        list={list}
        empty={{
          icon: 'search',
          title: t('attendance.noMatch'),
          message: t('attendance.noMatchHint'),
        }}
      >
        {(member) => <AttendeeRow key={member.membershipId} member={member} />}
      </PagedRows>
    </>
  );
}
