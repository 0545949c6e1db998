import type { Session } from '@gym/core/sessions/schemas';
import type { ReactElement } from 'react';

import { Column } from '../../../components/layout/Column';
import { Heading } from '../../../components/ui/Heading';
import type { IconName } from '../../../components/ui/Icon';
import { LinkRow } from '../../../components/ui/LinkRow';
import { formatDateTime } from '../../../i18n/format';
import { useStudio } from '../../../store/account';

interface Props {
  title: string;
  icon: IconName;
  sessions: Session[] | undefined;
  onOpen: (sessionId: string) => void;
}

export function TaskList({
  title,
  icon,
  sessions,
  onOpen,
}: Props): ReactElement | null {
  const { studio } = useStudio();
  if (!sessions?.length) return null;
  return (
    <Column gap="sm">
      <Heading title={title} />
      {sessions.map((session) => (
        <LinkRow
          key={session.id}
          icon={icon}
          title={session.title}
          hint={formatDateTime(session.startsAt, studio.timeZone)}
          onPress={() => onOpen(session.id)}
        />
      ))}
    </Column>
  );
}
