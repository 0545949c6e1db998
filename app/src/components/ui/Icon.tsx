import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour that is worked out rather than named. */
  tint?: string;
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({
  name,
  size = 20,
  color = 'text',
  tint,
}: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.box, { width: size, height: size }]}>
      <Ionicons name={name} size={size} color={tint ?? colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
