import type { ReactElement } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import {
  type ColorName,
  colors,
  type TextVariant,
  typography,
} from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  center,
  style,
  ...rest
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color] },
        center && styles.center,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  center: { textAlign: 'center' },
});
