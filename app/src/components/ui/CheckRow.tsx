import type { ReactElement, ReactNode } from 'react';

import { Icon } from './Icon';
import { rowStyle } from './rowStyle';
import { RowText } from './RowText';
import type { ToggleProps } from './ToggleRow';
import { Touchable } from './Touchable';

interface Props extends ToggleProps {
  left?: ReactNode;
  right?: ReactNode;
}

export function CheckRow({
  label,
  hint,
  value,
  onChange,
  disabled,
  left,
  right,
}: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={rowStyle}
    >
      {left}
      <RowText title={label} hint={hint} />
      {right}
      <Icon
        name={value ? 'checkmark-circle' : 'ellipse-outline'}
        color={value ? 'accentText' : 'textMuted'}
        size={28}
      />
    </Touchable>
  );
}
