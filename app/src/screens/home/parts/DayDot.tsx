import type { DayMark } from '@gym/core/rewards/streak';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { formatWeekday } from '../../../i18n/format';
import { useT } from '../../../i18n/useT';
import { colors, faded, radius } from '../../../theme';

const LARGEST = 20;

interface Props {
  weekday: number;
  mark: DayMark;
  isToday: boolean;
}

export function DayDot({ weekday, mark, isToday }: Props): ReactElement {
  const t = useT();
  const day = formatWeekday(weekday, 'long');
  return (
    <View
      accessible
      role="img"
      aria-label={t(`home.streak.marks.${mark}`, { day })}
      style={styles.day}
    >
      <View style={[styles.dot, styles[mark]]}>
        {mark === 'active' && <Icon name="checkmark-sharp" size={12} />}
        {mark === 'covered' && <Icon name="snow" size={12} color="freeze" />}
        {mark === 'missed' && (
          <Icon name="remove" size={10} color="textMuted" />
        )}
      </View>
      <Text variant="caption" color={isToday ? 'text' : 'textMuted'}>
        {formatWeekday(weekday, 'narrow')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, maxWidth: LARGEST, alignItems: 'center', gap: 2 },
  dot: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  active: { backgroundColor: colors.accent },
  covered: { backgroundColor: faded(colors.freeze, 0.2) },
  missed: { backgroundColor: colors.track },
  due: { borderWidth: 2, borderColor: colors.accentText },
  ahead: { borderWidth: 1, borderColor: colors.outline },
});
