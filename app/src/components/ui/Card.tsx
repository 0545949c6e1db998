import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, colors, radius, space } from '../../theme';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  onPress?: () => void;
  label?: string;
  selected?: boolean;
  stripe?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  label,
  selected,
  stripe,
  style,
}: Props): ReactElement {
  const look = [styles.card, selected && styles.selected, style];
  const content = (
    <>
      {stripe && (
        <View style={[styles.stripe, { backgroundColor: colors[stripe] }]} />
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable label={label} onPress={() => onPress()} style={look}>
      {content}
    </Touchable>
  ) : (
    <View style={look}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  selected: {
    backgroundColor: colors.selected,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: space.xs },
});
