import type { ExerciseTiming } from '@gym/core/builder/timings';
import type { Movement } from '@gym/core/library/schemas';
import { type ExerciseInput, exerciseInput } from '@gym/core/paths/schemas';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useT } from '../../i18n/useT';
import { useNav } from '../../navigation/useNav';
import { useStudio } from '../../store/account';
import { colors, radius, space } from '../../theme';
import { fieldErrors } from '../form/fieldErrors';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { NumberDisc } from '../ui/NumberDisc';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { prescriptionOf } from '../workout/prescriptionOf';
import { TimingEditor } from './TimingEditor';

interface Props {
  exercise: ExerciseInput;
  movement: Movement | undefined;
  number: number;
  expanded: boolean;
  /** Shown in place of the arrow that opens it. */
  controls?: ReactNode;
  onToggle: () => void;
  onChange: (timing: ExerciseTiming) => void;
  onDuplicate?: () => void;
  onRemove: () => void;
}

export function ExerciseItem({
  exercise,
  movement,
  number,
  expanded,
  controls,
  onToggle,
  onChange,
  onDuplicate,
  onRemove,
}: Props): ReactElement {
  const t = useT();
  const nav = useNav();
  const { role } = useStudio();
  const { name } = exercise;
  const errors = fieldErrors(exerciseInput, exercise);
  const isWrong = Object.keys(errors).length > 0;

  return (
    <View style={[styles.item, expanded && styles.expanded]}>
      <Row style={styles.head}>
        <Touchable
          aria-expanded={expanded}
          onPress={onToggle}
          style={styles.summary}
        >
          <NumberDisc number={number} />
          <View style={styles.fill}>
            <Text variant="strong">{name}</Text>
            <Text variant="small" color={isWrong ? 'bad' : 'textSecondary'}>
              {isWrong ? t('builder.timing.check') : prescriptionOf(exercise)}
            </Text>
          </View>
          {!controls && movement?.videoKey && (
            <View role="img" aria-label={t('builder.library.hasVideo')}>
              <Icon name="videocam" size={18} color="accentText" />
            </View>
          )}
          {!controls && (
            <Icon
              name={expanded ? 'chevron-up' : 'chevron-down'}
              size={18}
              color="textMuted"
            />
          )}
        </Touchable>
        {controls}
      </Row>
      {expanded && (
        <Column gap="ms" style={styles.body}>
          <TimingEditor value={exercise} errors={errors} onChange={onChange} />
          <Row justify="flex-end" gap="xs">
            {role === 'admin' && (
              <Button
                label={t('builder.exercises.details')}
                variant="secondary"
                size="small"
                onPress={() => nav.go('Movement', { name })}
                style={styles.fill}
              />
            )}
            {onDuplicate && (
              <IconButton
                icon="copy-outline"
                label={t('builder.duplicateNamed', { name })}
                onPress={onDuplicate}
              />
            )}
            <IconButton
              icon="trash-outline"
              color="bad"
              label={t('builder.removeNamed', { name })}
              onPress={onRemove}
            />
          </Row>
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { borderRadius: radius.row, backgroundColor: colors.card },
  expanded: { boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  head: { gap: 0, paddingRight: space.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    padding: space.ms,
  },
  fill: { flex: 1 },
  body: { paddingHorizontal: space.ms, paddingBottom: space.ms },
});
