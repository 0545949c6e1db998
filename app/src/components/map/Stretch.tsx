import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { colors } from '../../theme';
import { type Curve, type Point, startOf, svgPathOf } from './curve';
import { useGlide } from './useGlide';

const ROAD = 14;
const MARGIN = 16;
const LANE_MARKS = '0.1 11';

interface Props {
  from: Point;
  bend: Curve;
  /** From 0 to 1. */
  lit: number;
  width: number;
}

/** The trail from one stop to the next. It reaches under the following row. */
export function Stretch({ from, bend, lit, width }: Props): ReactElement {
  const share = useGlide(lit);
  const litPart = startOf(bend, share);
  const road = svgPathOf(from, bend);
  const light = svgPathOf(from, litPart);
  const head = litPart[3];

  return (
    <View aria-hidden style={styles.layer}>
      <Svg width={width} height={bend[3].y + MARGIN}>
        <G fill="none" strokeLinecap="round">
          {share < 1 && (
            <>
              <Path d={road} stroke={colors.track} strokeWidth={ROAD} />
              <Path
                d={road}
                stroke={colors.outline}
                strokeWidth={3}
                strokeDasharray={LANE_MARKS}
              />
            </>
          )}
          {share > 0 && (
            <>
              <Path
                d={light}
                stroke={colors.accent}
                strokeWidth={30}
                opacity={0.07}
              />
              <Path
                d={light}
                stroke={colors.accent}
                strokeWidth={21}
                opacity={0.14}
              />
              <Path d={light} stroke={colors.accent} strokeWidth={ROAD - 2} />
              <Path
                d={light}
                stroke={colors.accentSoft}
                strokeWidth={3}
                strokeDasharray={LANE_MARKS}
              />
            </>
          )}
        </G>
        {share > 0 && share < 1 && (
          <>
            <Circle
              cx={head.x}
              cy={head.y}
              r={15}
              fill={colors.accentText}
              opacity={0.25}
            />
            <Circle cx={head.x} cy={head.y} r={8} fill={colors.accentSoft} />
          </>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
