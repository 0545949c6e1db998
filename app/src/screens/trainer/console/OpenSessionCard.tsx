import type { Session } from '@gym/core/sessions/schemas';
import type { ReactElement } from 'react';

import { Row } from '../../../components/layout/Row';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { Text } from '../../../components/ui/Text';
import { formatTime } from '../../../i18n/format';
import { useT } from '../../../i18n/useT';
import { useNav } from '../../../navigation/useNav';
import { useStudio } from '../../../store/account';
import { headcountOf } from '../headcountOf';

export function OpenSessionCard({
  session,
}: {
  session: Session;
}): ReactElement {
  const t = useT();
  const nav = useNav();
  const { studio } = useStudio();
  const isLive = session.status === 'live';
  const facts = [
    formatTime(session.startsAt, studio.timeZone),
    session.trainerName,
  ];
  return (
    <Card
      stripe={isLive ? 'good' : 'accent'}
      onPress={() => nav.go('LivePanel', { sessionId: session.id })}
    >
      <Text variant="heading">{session.title}</Text>
      <Text variant="small" color="textSecondary">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      <Row wrap>
        <Chip
          icon={isLive ? 'radio' : 'time'}
          label={t(
            isLive ? 'attendance.console.live' : 'attendance.console.soon'
          )}
        />
        <Chip icon="people" label={headcountOf(session)} />
      </Row>
    </Card>
  );
}
