import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { colors, radius, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'text',
  secondary: 'text',
  ghost: 'accentText',
  danger: 'bad',
} as const;
const LABEL_VARIANTS = {
  small: 'label',
  regular: 'strong',
  large: 'title',
} as const;

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props extends Action {
  variant?: keyof typeof LABEL_COLORS;
  size?: keyof typeof LABEL_VARIANTS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  busy,
  disabled,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !busy && (
        <Icon name={icon} color={color} size={size === 'large' ? 26 : 18} />
      )}
      <Text variant={LABEL_VARIANTS[size]} color={color} center>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
  },
  small: {},
  regular: { minHeight: 52, paddingHorizontal: space.md + space.xs },
  large: { minHeight: 72 },
  primary: { backgroundColor: colors.accent },
  secondary: {
    backgroundColor: colors.track,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  ghost: { paddingHorizontal: space.sm },
  danger: { borderWidth: 1, borderColor: colors.bad },
});
