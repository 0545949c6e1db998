import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, faded, radius } from '../../theme';

/** More could not be counted at a glance. */
const MOST_PILLS = 10;

interface Props {
  sets: number;
  current: number;
  color: string;
  faceSize: number;
}

export function SetPills({
  sets,
  current,
  color,
  faceSize,
}: Props): ReactElement | null {
  if (sets > MOST_PILLS) return null;
  const height = faceSize * 0.022;
  const width = faceSize * Math.min(0.07, 0.26 / sets);
  const tintOf = (set: number): string =>
    set < current
      ? colors.text
      : set === current
        ? color
        : faded(colors.text, 0.2);
  return (
    <View
      aria-hidden
      style={[styles.row, { bottom: faceSize * 0.125, gap: height / 2 }]}
    >
      {Array.from({ length: sets }, (_, index) => (
        <View
          key={index}
          style={[
            styles.pill,
            { width, height, backgroundColor: tintOf(index + 1) },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', alignSelf: 'center', flexDirection: 'row' },
  pill: { borderRadius: radius.pill },
});
