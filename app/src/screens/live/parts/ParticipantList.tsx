import type { Participant } from '@gym/core/sessions/schemas';
import type { ReactElement } from 'react';

import { Column } from '../../../components/layout/Column';
import { Avatar } from '../../../components/ui/Avatar';
import { Heading } from '../../../components/ui/Heading';
import { LinkRow } from '../../../components/ui/LinkRow';
import { formatTime } from '../../../i18n/format';
import { useT } from '../../../i18n/useT';
import { useStudio } from '../../../store/account';

export function ParticipantList({
  participants,
}: {
  participants: Participant[];
}): ReactElement {
  const t = useT();
  const { studio } = useStudio();
  return (
    <Column gap="sm">
      <Heading title={t('live.participants', { count: participants.length })} />
      {participants.map(({ membershipId, displayName, joinedAt }) => {
        const name = displayName ?? t('common.roles.member');
        return (
          <LinkRow
            key={membershipId}
            title={name}
            left={<Avatar name={name} />}
            value={formatTime(joinedAt, studio.timeZone)}
          />
        );
      })}
    </Column>
  );
}
