import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  type TextStyle,
} from 'react-native';

import { colors, fonts, space, typography } from '../../theme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface TextFieldProps
  extends
    FieldProps,
    Omit<TextInputProps, 'onChange' | 'onChangeText' | 'style'> {
  value: string;
  onChange: (text: string) => void;
  icon?: IconName;
  suffix?: string;
  right?: ReactNode;
  inputStyle?: StyleProp<TextStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  style,
  onChange,
  onFocus,
  onBlur,
  icon,
  suffix,
  right,
  inputStyle,
  ...input
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...{ label, hideLabel, hint, error, style, focused }}>
      {icon && <Icon name={icon} color="textMuted" />}
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        accessibilityHint={error ?? hint}
        keyboardAppearance="dark"
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accentText}
        {...input}
        onChangeText={onChange}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.multiline, inputStyle]}
      />
      {suffix ? (
        <Text variant="small" color="textSecondary">
          {suffix}
        </Text>
      ) : null}
      {right}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 96,
    paddingVertical: space.ms,
    textAlignVertical: 'top',
  },
});
