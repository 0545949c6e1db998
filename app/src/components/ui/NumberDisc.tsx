import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../../theme';
import { Text } from './Text';

export function NumberDisc({ number }: { number: number }): ReactElement {
  return (
    <View aria-hidden style={styles.disc}>
      <Text variant="label" color="accentText" maxFontSizeMultiplier={1.2}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.selected,
  },
});
