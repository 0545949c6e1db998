import { msUntilChange, type Reading } from '@gym/core/workout/timer';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { colors, faded } from '../../theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RING = { cx: 50, cy: 50, r: 47.5, strokeWidth: 4.5 };
const AROUND = 2 * Math.PI * RING.r;

interface Props {
  reading: Reading;
  paused: boolean;
  color: string;
}

/** What is left of the phase. It glides from one reading to the next. */
export function TimerArc({ reading, paused, color }: Props): ReactElement {
  const still = useReducedMotion() || paused;
  const glideMs = msUntilChange(reading);
  const from = reading.spentMs / reading.lengthMs;
  const to = (reading.spentMs + glideMs) / reading.lengthMs;
  const spent = useSharedValue(from);

  useEffect(() => {
    spent.value = from;
    if (still || from === to) return;
    spent.value = withTiming(to, { duration: glideMs, easing: Easing.linear });
  }, [spent, still, from, to, glideMs]);

  const arc = useAnimatedProps(() => ({
    strokeDashoffset: spent.value * AROUND,
  }));

  return (
    <View aria-hidden style={styles.fromTheTop}>
      <Svg viewBox="0 0 100 100" width="100%" height="100%">
        <Circle
          {...RING}
          fill={faded(colors.page, 0.6)}
          stroke={faded(color, 0.18)}
        />
        <AnimatedCircle
          {...RING}
          fill="none"
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={[AROUND, AROUND]}
          animatedProps={arc}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fromTheTop: {
    position: 'absolute',
    inset: 0,
    transform: [{ rotate: '-90deg' }],
  },
});
