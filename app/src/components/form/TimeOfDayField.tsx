import type { ReactElement } from 'react';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { MomentPicker } from './MomentPicker';

export interface TimeOfDayFieldProps extends FieldProps {
  /** HH:mm */
  value: string | null | undefined;
  onChange: (localTime: string) => void;
}

export function TimeOfDayField({
  value,
  onChange,
  ...frame
}: TimeOfDayFieldProps): ReactElement {
  return (
    <FieldFrame {...frame}>
      <MomentPicker
        mode="time"
        label={frame.label}
        value={value}
        onChange={(picked) => onChange(picked ?? '')}
      />
    </FieldFrame>
  );
}
