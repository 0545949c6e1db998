import type { Session } from '@gym/core/sessions/schemas';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../../components/layout/Row';
import { Card } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { Text } from '../../components/ui/Text';
import { useT } from '../../i18n/useT';
import { useStudio } from '../../store/account';
import { MarkChips } from './parts/MarkChips';
import {
  MARK_COLORS,
  marksOf,
  placesText,
  timeSpanText,
} from './parts/sessionWords';
import { useMinute } from './parts/useMinute';

interface Props {
  session: Session;
  onPress?: () => void;
  reminded?: boolean;
}

export function SessionCard({
  session,
  onPress,
  reminded,
}: Props): ReactElement {
  const t = useT();
  const { studio, membershipId } = useStudio();
  const marks = marksOf(session, membershipId, useMinute());
  const [mainMark] = marks;
  const cancelled = session.status === 'cancelled';

  return (
    <Card
      onPress={onPress}
      stripe={mainMark ? MARK_COLORS[mainMark] : 'accent'}
    >
      <Text variant="heading" style={cancelled && styles.struck}>
        {session.title}
      </Text>
      <Text variant="small" color="textSecondary">
        {[timeSpanText(session, studio.timeZone), session.trainerName]
          .filter(Boolean)
          .join(' · ')}
      </Text>
      <Row wrap gap="sm">
        <MarkChips marks={marks} />
        {!cancelled && <Chip icon="people" label={placesText(session)} />}
        {reminded && !mainMark && (
          <Chip
            icon="notifications"
            color="accentText"
            label={t('calendar.marks.reminded')}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});
