import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { formatNumber } from '../../i18n/format';
import { type ColorName, colors, space } from '../../theme';
import { Text } from './Text';

const BAR_WIDTH = 16;
const STUB_HEIGHT = 3;

interface Props {
  label: string;
  bars: { label: string; value: number; highlighted?: boolean }[];
  color?: ColorName;
  height?: number;
}

export function BarChart({
  label,
  bars,
  color = 'accent',
  height = 96,
}: Props): ReactElement {
  const tallest = Math.max(1, ...bars.map((bar) => bar.value));
  const spoken = bars.map((bar) => `${bar.label}: ${formatNumber(bar.value)}`);
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}. ${spoken.join('; ')}`}
      style={styles.chart}
    >
      {bars.map((bar, index) => {
        const barHeight = Math.max(STUB_HEIGHT, (bar.value / tallest) * height);
        const fill = bar.highlighted ? 'accentText' : color;
        return (
          <View key={index} style={styles.column}>
            <View style={[styles.plot, { minHeight: height + space.lg }]}>
              {bar.value > 0 && (
                <Text variant="caption" color="textSecondary">
                  {formatNumber(bar.value)}
                </Text>
              )}
              <Svg width={BAR_WIDTH} height={barHeight}>
                <Rect
                  width={BAR_WIDTH}
                  height={barHeight}
                  rx={space.xs}
                  fill={colors[bar.value > 0 ? fill : 'divider']}
                />
              </Svg>
            </View>
            <Text
              variant="caption"
              color={bar.highlighted ? 'text' : 'textMuted'}
              center
            >
              {bar.label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, gap: space.xs },
  plot: { alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
});
