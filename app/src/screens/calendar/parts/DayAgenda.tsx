import type { Session } from '@gym/core/sessions/schemas';
import type { Day } from '@gym/core/time/days';
import type { ReactElement } from 'react';

import { Column } from '../../../components/layout/Column';
import { Heading } from '../../../components/ui/Heading';
import { formatDay } from '../../../i18n/format';
import { useT } from '../../../i18n/useT';
import { useReminders } from '../../../store/reminders';
import { SessionCard } from '../SessionCard';

interface Props {
  day: Day;
  isToday: boolean;
  sessions: Session[];
  onOpen: (session: Session) => void;
}

export function DayAgenda({
  day,
  isToday,
  sessions,
  onOpen,
}: Props): ReactElement {
  const t = useT();
  const reminded = useReminders((reminders) => reminders.sessions);
  return (
    <Column gap="ms">
      <Heading title={isToday ? t('calendar.today') : formatDay(day, 'long')} />
      {sessions.map((session) => (
        <SessionCard
          key={session.id}
          session={session}
          reminded={reminded.some(({ id }) => id === session.id)}
          onPress={() => onOpen(session)}
        />
      ))}
    </Column>
  );
}
