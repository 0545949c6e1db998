import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, colors, radius } from '../../theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props extends Action {
  icon: IconName;
  filled?: boolean;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  filled,
  color,
  disabled,
}: Props): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, filled && styles.filled]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  filled: { backgroundColor: colors.track },
});
