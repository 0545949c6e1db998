import type { Day } from '@gym/core/time/days';
import type { ReactElement } from 'react';

import { useT } from '../../i18n/useT';
import { IconButton } from '../ui/IconButton';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { MomentPicker } from './MomentPicker';

export interface DateFieldProps extends FieldProps {
  value: Day | null | undefined;
  onChange: (day: Day | null) => void;
  clearable?: boolean;
}

export function DateField({
  value,
  onChange,
  clearable,
  ...frame
}: DateFieldProps): ReactElement {
  const t = useT();
  return (
    <FieldFrame {...frame}>
      <MomentPicker
        mode="date"
        label={frame.label}
        value={value}
        onChange={onChange}
      />
      {clearable && value ? (
        <IconButton
          icon="close-circle"
          color="textMuted"
          label={t('common.clear')}
          onPress={() => onChange(null)}
        />
      ) : null}
    </FieldFrame>
  );
}
