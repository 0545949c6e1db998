import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, fonts, radius, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon?: IconName;
  color?: ColorName;
  onPress?: () => void;
}

export function Chip({
  label,
  icon,
  color = 'textSecondary',
  onPress,
}: Props): ReactElement {
  const chip = (
    <View style={[styles.chip, onPress && styles.roomy]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text
        variant={onPress ? 'label' : 'caption'}
        color={color}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.target}>
      {chip}
    </Touchable>
  ) : (
    chip
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingVertical: space.xs,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  roomy: { paddingVertical: space.sm, paddingHorizontal: space.ms },
  label: { fontFamily: fonts.semibold },
  target: { justifyContent: 'center', maxWidth: '100%' },
});
