import { addDays, type Day } from '@gym/core/time/days';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { useGutter } from '../../../components/layout/useListInsets';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { formatDay } from '../../../i18n/format';
import { useT } from '../../../i18n/useT';
import { space } from '../../../theme';
import { DayCell } from './DayCell';

interface Props {
  monday: Day;
  today: Day;
  chosenDay: Day | null;
  busyDays: Set<Day>;
  onStep: (weeks: number) => void;
  onChoose: (day: Day | null) => void;
}

export function WeekPicker({
  monday,
  today,
  chosenDay,
  busyDays,
  onStep,
  onChoose,
}: Props): ReactElement {
  const t = useT();
  // Seven thumb-sized cells need nearly the whole width of a small phone.
  const marginHorizontal = space.xs - useGutter();
  const days = Array.from({ length: 7 }, (_, index) => addDays(monday, index));

  return (
    <Column gap="sm">
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label={t('calendar.previousWeek')}
          onPress={() => onStep(-1)}
          filled
        />
        <Text variant="strong" center aria-live="polite" style={styles.range}>
          {`${formatDay(monday, 'short')} – ${formatDay(addDays(monday, 6))}`}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('calendar.nextWeek')}
          onPress={() => onStep(1)}
          filled
        />
      </Row>
      <View style={[styles.days, { marginHorizontal }]}>
        {days.map((day) => (
          <DayCell
            key={day}
            day={day}
            isToday={day === today}
            chosen={day === chosenDay}
            hasSessions={busyDays.has(day)}
            onPress={() => onChoose(day === chosenDay ? null : day)}
          />
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  range: { flex: 1 },
  days: { flexDirection: 'row' },
});
