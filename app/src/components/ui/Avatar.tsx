import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../../theme';
import { Text } from './Text';

interface Props {
  name: string | null;
  size?: number;
}

function initialsOf(name: string): string {
  const words = name
    .split(/\s+/)
    .filter((word) => /^[\p{L}\p{N}]/u.test(word))
    .slice(0, 2);
  return words
    .map(([first]) => first)
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 40 }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Text
        variant="label"
        color="accentSoft"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initialsOf(name ?? '')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.selected,
  },
});
