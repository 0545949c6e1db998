import { Children, type ReactElement } from 'react';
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
  // Inter's tabular digits come with a hyphen as wide as a digit.
  const hyphenated = Children.toArray(rest.children).some(
    (part) => typeof part === 'string' && part.includes('-')
  );
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        styles.text,
        !hyphenated && styles.tabular,
        typography[variant],
        { color: colors[color] },
        center && styles.center,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
  center: { textAlign: 'center' },
});
