import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, faded, radius } from '../../theme';
import { Icon, type IconName } from './Icon';

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function IconDisc({
  name,
  color = 'accentText',
  size = 40,
}: Props): ReactElement {
  const backgroundColor =
    color === 'accentText' ? colors.selected : faded(colors[color], 0.14);
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
