import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radius, space } from '../../theme';

interface Props {
  fraction: number;
  label: string;
  color?: ColorName;
}

export function ProgressBar({
  fraction,
  label,
  color = 'accent',
}: Props): ReactElement {
  const percent = Math.min(Math.max(fraction || 0, 0), 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radius.pill },
});
