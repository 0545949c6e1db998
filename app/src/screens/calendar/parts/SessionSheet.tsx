import type { Session } from '@gym/core/sessions/schemas';
import { type ReactElement, useState } from 'react';

import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Sheet } from '../../../components/layout/Sheet';
import { LinkRow } from '../../../components/ui/LinkRow';
import { Text } from '../../../components/ui/Text';
import { formatDate } from '../../../i18n/format';
import { useT } from '../../../i18n/useT';
import { useNav } from '../../../navigation/useNav';
import { useStudio } from '../../../store/account';
import { MarkChips } from './MarkChips';
import { type Destination, SessionActions } from './SessionActions';
import { marksOf, placesText, timeSpanText } from './sessionWords';
import { useMinute } from './useMinute';

interface Props {
  session: Session;
  onClosed: () => void;
}

export function SessionSheet({ session, onClosed }: Props): ReactElement {
  const t = useT();
  const nav = useNav();
  const now = useMinute();
  const { studio, membershipId } = useStudio();
  const [exit, setExit] = useState<Destination | 'back'>();
  const marks = marksOf(session, membershipId, now);

  return (
    <Sheet
      open={!exit}
      title={session.title}
      onClose={() => setExit('back')}
      onClosed={() => {
        onClosed();
        if (exit && exit !== 'back') nav.go(exit, { sessionId: session.id });
      }}
    >
      {marks.length > 0 && (
        <Row wrap gap="sm">
          <MarkChips marks={marks} />
        </Row>
      )}
      <Column gap="sm">
        <LinkRow
          icon="time"
          title={timeSpanText(session, studio.timeZone)}
          hint={formatDate(session.startsAt, studio.timeZone, 'long')}
        />
        <LinkRow
          icon="person"
          title={session.trainerName ?? t('calendar.noTrainer')}
          hint={t('calendar.trainer')}
        />
        <LinkRow
          icon="people"
          title={placesText(session)}
          hint={t('calendar.places')}
        />
      </Column>
      {session.exerciseNames.length > 0 && (
        <Column gap="xs">
          <Text variant="label">{t('calendar.plan')}</Text>
          <Text variant="small" color="textSecondary">
            {session.exerciseNames.join(' · ')}
          </Text>
        </Column>
      )}
      <SessionActions session={session} now={now} onGo={setExit} />
    </Sheet>
  );
}
