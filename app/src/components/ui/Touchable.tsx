import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { layout } from '../../theme';

interface Props extends Omit<PressableProps, 'style'> {
  /** Needed only where the text inside does not say what a tap does. */
  label?: string;
  selected?: boolean;
  checked?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  label,
  role = 'button',
  selected,
  checked,
  disabled,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-selected={selected}
      aria-checked={checked}
      disabled={disabled}
      {...rest}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: layout.touch, minWidth: layout.touch },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
