import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radius, space } from '../../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function AddCard({ label, onPress }: Action): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.card}>
      <Icon name="add-circle-outline" color="accentText" size={22} />
      <Text variant="strong" color="accentText">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radius.card,
  },
});
