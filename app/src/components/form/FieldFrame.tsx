import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radius, space } from '../../theme';
import { Text } from '../ui/Text';

export interface FieldProps {
  label: string;
  /** For screen readers only, where the field explains itself to the eye. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

interface Props extends FieldProps {
  focused?: boolean;
  children: ReactNode;
}

export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  style,
  focused,
  children,
}: Props): ReactElement {
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[styles.box, focused && styles.focused, !!error && styles.wrong]}
      >
        {children}
      </View>
      {error ? (
        <Text variant="small" color="bad" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
      {hint ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 50,
    paddingHorizontal: space.ms,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.row,
    backgroundColor: colors.field,
  },
  focused: {
    borderColor: colors.accentText,
    boxShadow: `0 0 0 1px ${colors.accentText}`,
  },
  wrong: { borderColor: colors.bad },
});
