import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { type ColorName, colors } from '../../theme';
import { useGlide } from './useGlide';

interface Props {
  size: number;
  fraction: number;
  thickness?: number;
  color?: ColorName;
  children?: ReactNode;
}

/** A progress arc, clockwise from the top, around whatever it holds. */
export function Ring({
  size,
  fraction,
  thickness = 4,
  color = 'accentText',
  children,
}: Props): ReactElement {
  const shown = useGlide(fraction);
  const r = (size - thickness) / 2;
  const around = 2 * Math.PI * r;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r,
    strokeWidth: thickness,
    fill: 'none',
  };
  return (
    <View aria-hidden style={[styles.box, { width: size, height: size }]}>
      <View style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.divider} />
          {shown > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={`${around * shown} ${around}`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
