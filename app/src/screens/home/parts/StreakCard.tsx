import { type Streak, streakToday, streakWeek } from '@gym/core/rewards/streak';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Row } from '../../../components/layout/Row';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { formatNumber } from '../../../i18n/format';
import { useT } from '../../../i18n/useT';
import { DayDot } from './DayDot';
import { useToday } from './useToday';

interface Props {
  streak: Streak;
  timeZone: string;
  style: StyleProp<ViewStyle>;
}

export function StreakCard({ streak, timeZone, style }: Props): ReactElement {
  const t = useT();
  const today = useToday(timeZone);
  const { count, doneToday } = streakToday(streak, today);
  const freezes = streak.freezes.length;
  return (
    <Card style={style}>
      <Row gap="xs">
        <Icon
          name={doneToday ? 'flame' : 'flame-outline'}
          size={18}
          color={count > 0 ? 'accentText' : 'textMuted'}
        />
        <Text variant="label">
          {count > 0 ? t('home.streak.days', { count }) : t('home.streak.none')}
        </Text>
      </Row>
      <View style={styles.week}>
        {streakWeek(streak, today).map(({ day, mark }, index) => (
          <DayDot
            key={day}
            weekday={index + 1}
            mark={mark}
            isToday={day === today}
          />
        ))}
      </View>
      <Row gap="xs" justify="space-between">
        <Text variant="caption" color={doneToday ? 'good' : 'textSecondary'}>
          {t(doneToday ? 'home.streak.done' : 'home.streak.due')}
        </Text>
        {freezes > 0 && (
          <View
            accessible
            role="img"
            aria-label={t('home.streak.freezes', { count: freezes })}
            style={styles.freezes}
          >
            <Icon name="snow" size={12} color="freeze" />
            <Text variant="caption" color="freeze">
              {formatNumber(freezes)}
            </Text>
          </View>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', justifyContent: 'space-between', gap: 3 },
  freezes: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
