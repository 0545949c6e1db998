import type { CSSProperties, ReactElement } from 'react';

import { colors, fonts, typography } from '../../theme';
import type { MomentPickerProps } from './momentPickerProps';

export function MomentPicker({
  mode,
  label,
  value,
  onChange,
}: MomentPickerProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value ?? ''}
      onChange={(event) => onChange(event.target.value || null)}
      style={style}
    />
  );
}

const style: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: 48,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  color: colors.text,
  fontFamily: fonts.regular,
  fontSize: typography.body.fontSize,
};
