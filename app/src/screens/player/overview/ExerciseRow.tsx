import type { Exercise } from '@gym/core/paths/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Card } from '../../../components/ui/Card';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Text } from '../../../components/ui/Text';
import { prescriptionOf } from '../../../components/workout/prescriptionOf';
import { useT } from '../../../i18n/useT';
import { colors, radius } from '../../../theme';

const DISC = 40;

interface Props {
  exercise: Exercise;
  number: number;
  done: boolean;
  upNext: boolean;
}

export function ExerciseRow({
  exercise,
  number,
  done,
  upNext,
}: Props): ReactElement {
  const t = useT();
  return (
    <View accessible role="listitem">
      <Card selected={upNext}>
        <Row gap="ms">
          {done ? (
            <IconDisc name="checkmark" color="good" size={DISC} />
          ) : (
            <View style={styles.disc}>
              <Text
                variant="strong"
                color="accentText"
                allowFontScaling={false}
              >
                {number}
              </Text>
            </View>
          )}
          <Column gap="xs" style={styles.words}>
            <Text variant="strong" color={done ? 'textSecondary' : 'text'}>
              {exercise.name}
            </Text>
            <Text variant="small" color="textSecondary">
              {done ? t('player.overview.done') : prescriptionOf(exercise)}
            </Text>
          </Column>
        </Row>
        {exercise.instructions && !done ? (
          <Text variant="small" color="textMuted">
            {exercise.instructions}
          </Text>
        ) : null}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DISC,
    height: DISC,
    borderRadius: radius.pill,
    backgroundColor: colors.selected,
  },
  words: { flex: 1 },
});
