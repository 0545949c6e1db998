import type { Session } from '@gym/core/sessions/schemas';
import type { ReactElement } from 'react';

import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { formatTime } from '../../../i18n/format';
import { useT } from '../../../i18n/useT';
import { useStudio } from '../../../store/account';
import { EnterButton } from './EnterButton';

export function OpenSessionCard({
  session,
}: {
  session: Session;
}): ReactElement {
  const t = useT();
  const { studio } = useStudio();
  const live = session.status === 'live';
  const color = live ? 'good' : 'accentText';
  return (
    <Card stripe={color}>
      <Text variant="label" color={color}>
        {live
          ? t('live.now')
          : t('live.startsAt', {
              time: formatTime(session.startsAt, studio.timeZone),
            })}
      </Text>
      <Text variant="heading">{session.title}</Text>
      <Text variant="small" color="textSecondary">
        {[session.trainerName, t('live.participants', { count: session.taken })]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      <EnterButton session={session} />
    </Card>
  );
}
