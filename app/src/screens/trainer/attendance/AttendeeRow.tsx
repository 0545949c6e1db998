import type { MemberAttendance } from '@gym/core/sessions/attendanceApi';
import type { ReactElement } from 'react';

import { Avatar } from '../../../components/ui/Avatar';
import { LinkRow } from '../../../components/ui/LinkRow';
import { formatDay } from '../../../i18n/format';
import { useT } from '../../../i18n/useT';
import { useNav } from '../../../navigation/useNav';

export function AttendeeRow({
  member,
}: {
  member: MemberAttendance;
}): ReactElement {
  const t = useT();
  const nav = useNav();
  const { membershipId, lastActiveDay, sessionsCredited } = member;
  const name = member.displayName ?? t('attendance.unnamed');
  const activity = lastActiveDay
    ? t('attendance.lastActive', { day: formatDay(lastActiveDay) })
    : t('attendance.neverActive');
  return (
    <LinkRow
      title={name}
      left={<Avatar name={name} />}
      hint={`${t('attendance.classes', { count: sessionsCredited })} · ${activity}`}
      onPress={() => nav.go('MemberVisits', { membershipId })}
    />
  );
}
