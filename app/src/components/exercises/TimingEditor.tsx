import {
  type ExerciseTiming,
  TIMING_PRESETS,
  timingOf,
  withMode,
} from '@gym/core/builder/timings';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useT } from '../../i18n/useT';
import type { FieldErrors } from '../form/fieldErrors';
import { NumberField, type NumberFieldProps } from '../form/NumberField';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Chip } from '../ui/Chip';
import { PillSelector } from '../ui/PillSelector';
import { Text } from '../ui/Text';
import { DurationField } from './DurationField';

const PRESETS = Object.keys(TIMING_PRESETS) as (keyof typeof TIMING_PRESETS)[];
const MODES = ['timed', 'reps'] as const;

interface Props {
  value: ExerciseTiming;
  errors: FieldErrors<ExerciseTiming>;
  onChange: (timing: ExerciseTiming) => void;
}

export function TimingEditor({ value, errors, onChange }: Props): ReactElement {
  const t = useT();
  const timing = timingOf(value);
  const bind = (
    field: 'sets' | 'reps' | 'workSec' | 'restSec'
  ): NumberFieldProps => ({
    label: t(`builder.timing.${field}`),
    value: timing[field],
    error: errors[field],
    onChange: (typed: number | null) => onChange({ ...timing, [field]: typed }),
    style: styles.field,
  });

  return (
    <Column gap="ms">
      <PillSelector
        label={t('builder.timing.mode')}
        options={MODES.map((mode) => ({
          value: mode,
          label: t(`builder.timing.modes.${mode}`),
        }))}
        value={timing.mode}
        onChange={(mode) => onChange(withMode(timing, mode))}
      />
      <Row align="flex-start">
        <NumberField {...bind('sets')} />
        {timing.mode === 'timed' ? (
          <DurationField {...bind('workSec')} />
        ) : (
          <NumberField {...bind('reps')} />
        )}
        <DurationField {...bind('restSec')} placeholder="–" />
      </Row>
      <Text variant="caption" color="textSecondary">
        {t('builder.timing.hint')}
      </Text>
      <Row wrap gap="xs">
        {PRESETS.map((preset) => {
          const isSet =
            JSON.stringify(TIMING_PRESETS[preset]) === JSON.stringify(timing);
          return (
            <Chip
              key={preset}
              label={t(`builder.timing.presets.${preset}`)}
              icon={isSet ? 'checkmark' : undefined}
              color={isSet ? 'accentSoft' : 'textSecondary'}
              onPress={() => onChange(TIMING_PRESETS[preset])}
            />
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, minWidth: 0 },
});
