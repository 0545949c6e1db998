import { type Day, weekdayOf } from '@gym/core/time/days';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { formatDay, formatWeekday } from '../../../i18n/format';
import { colors, radius, space } from '../../../theme';

interface Props {
  day: Day;
  isToday: boolean;
  chosen: boolean;
  hasSessions: boolean;
  onPress: () => void;
}

export function DayCell({
  day,
  isToday,
  chosen,
  hasSessions,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      label={formatDay(day, 'long')}
      checked={chosen}
      onPress={onPress}
      style={[styles.cell, isToday && styles.today, chosen && styles.chosen]}
    >
      <Text
        variant="caption"
        color={chosen ? 'text' : 'textSecondary'}
        numberOfLines={1}
      >
        {formatWeekday(weekdayOf(day))}
      </Text>
      <Text variant="strong">{Number(day.slice(-2))}</Text>
      <View style={[styles.dot, hasSessions && styles.lit]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    borderRadius: radius.row,
  },
  today: { backgroundColor: colors.track },
  chosen: { backgroundColor: colors.accent },
  dot: { width: 5, height: 5, borderRadius: radius.pill },
  lit: { backgroundColor: colors.accentText },
});
