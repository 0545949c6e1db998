import { LIMITS } from '@gym/core/api/limits';
import { type Exercise, UNITS } from '@gym/core/paths/schemas';
import { parseValue } from '@gym/core/workout/values';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { NumberField } from '../../../components/form/NumberField';
import { Row } from '../../../components/layout/Row';
import { Sheet } from '../../../components/layout/Sheet';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { IconButton } from '../../../components/ui/IconButton';
import { PillSelector } from '../../../components/ui/PillSelector';
import { Text } from '../../../components/ui/Text';
import { showToast } from '../../../components/ui/toast';
import { measureText } from '../../../components/workout/measureText';
import { useT } from '../../../i18n/useT';
import { typography } from '../../../theme';
import { StepButton } from './StepButton';
import type { ValueEntry } from './useValues';

interface Props {
  open: boolean;
  /** Those reached so far. */
  exercises: Exercise[];
  index: number;
  values: (exercise: Exercise) => ValueEntry;
  onTurn: (index: number) => void;
  onClose: () => void;
}

/** Pages back through the stage's values while the timer runs on. */
export function ValueSheet({
  open,
  exercises,
  index,
  values,
  onTurn,
  onClose,
}: Props): ReactElement | null {
  const t = useT();
  const exercise = exercises[index];
  if (!exercise) return null;

  const entry = values(exercise);
  const { value, unit, held, problem, status } = entry;
  const save = (): void => {
    if (entry.confirm()) showToast(t('player.value.newBest'));
    if (!problem) onClose();
  };

  return (
    <Sheet open={open} onClose={onClose} title={t('player.value.title')}>
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('player.value.earlier')}
          disabled={index === 0}
          onPress={() => onTurn(index - 1)}
        />
        <Text variant="heading" center aria-live="polite" style={styles.grow}>
          {exercise.name}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('player.value.later')}
          disabled={index === exercises.length - 1}
          onPress={() => onTurn(index + 1)}
        />
      </Row>
      {!exercise.unit && (
        <PillSelector
          label={t('player.value.unit')}
          options={UNITS.map((each) => ({
            value: each,
            label: t(`player.value.units.${each}`),
          }))}
          value={unit}
          onChange={(chosen) => entry.change({ unit: chosen })}
        />
      )}
      <Row align="flex-start">
        <StepButton entry={entry} direction={-1} />
        <NumberField
          key={exercise.id}
          label={t(`player.value.units.${unit}`)}
          hideLabel
          placeholder={t(`player.value.units.${unit}`)}
          suffix={{ kg: 'kg', sec: 's', reps: undefined }[unit]}
          decimal={unit !== 'reps'}
          value={value}
          parse={(typed) => parseValue(typed, unit)}
          onChange={(typed) => entry.change({ value: typed })}
          onSubmitEditing={save}
          error={
            problem
              ? t(`player.value.problems.${problem}`, {
                  limit: LIMITS.recordedValue,
                })
              : undefined
          }
          style={styles.grow}
          inputStyle={styles.input}
        />
        <StepButton entry={entry} direction={1} />
      </Row>
      <Row wrap justify="center">
        <Chip
          label={t(`player.value.${status}`)}
          color={status === 'notLogged' ? 'textSecondary' : 'good'}
        />
        {held && (
          <>
            <Chip
              icon="trophy"
              color="star"
              label={t('player.value.best', { value: measureText(held) })}
            />
            <Chip
              label={t('player.value.last', {
                value: measureText({ unit, value: held.lastValue }),
              })}
            />
          </>
        )}
      </Row>
      <Button label={t('common.save')} onPress={save} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  input: {
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
    textAlign: 'center',
  },
});
