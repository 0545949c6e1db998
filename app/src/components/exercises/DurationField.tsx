import { formatDuration, parseDuration } from '@gym/core/workout/duration';
import type { ReactElement } from 'react';

import { useT } from '../../i18n/useT';
import { NumberField, type NumberFieldProps } from '../form/NumberField';

/** No time at all, also when typed as 0, is null. */
function parse(typed: string): number | null {
  const seconds = typed.trim() === '' ? 0 : (parseDuration(typed) ?? NaN);
  return seconds === 0 ? null : seconds;
}

export function DurationField({
  error,
  ...field
}: NumberFieldProps): ReactElement {
  const t = useT();
  return (
    <NumberField
      {...field}
      keyboardType="numbers-and-punctuation"
      parse={parse}
      format={formatDuration}
      error={error && t('builder.timing.badDuration')}
    />
  );
}
