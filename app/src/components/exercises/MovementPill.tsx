import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  name: string;
  /** Its place in the list, once it has been added. */
  position?: number;
  onPress: () => void;
}

export function MovementPill({ name, position, onPress }: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      label={name}
      checked={!!position}
      onPress={onPress}
      style={[styles.pill, !!position && styles.added]}
    >
      <View style={styles.mark}>
        {position ? (
          <Text variant="label">{position}</Text>
        ) : (
          <Icon name="add" size={18} color="accentText" />
        )}
      </View>
      <Text variant="label">{name}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingLeft: space.sm,
    paddingRight: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  added: { backgroundColor: colors.accent },
  // As wide with a number as with the plus, so that no pill moves on a tap.
  mark: { minWidth: 22, alignItems: 'center' },
});
