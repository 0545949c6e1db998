import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { colors } from '../../theme';

const BURST_MS = 2200;
const TINTS = [colors.star, colors.accentText, colors.accentSoft, colors.text];
/** In radians. Steps of this angle never line up. */
const GOLDEN_ANGLE = 2.4;

const PIECES = Array.from({ length: 44 }, (_, index) => {
  const reach = 60 + 15 * Math.sqrt(index);
  return {
    x: reach * Math.cos(index * GOLDEN_ANGLE),
    y: reach * Math.sin(index * GOLDEN_ANGLE),
    turn: `${(index % 7) * 170 - 510}deg`,
    backgroundColor: TINTS[index % TINTS.length],
  };
});

/** One burst from the centre of its parent. */
export function Confetti(): ReactElement | null {
  const still = useReducedMotion();
  const [time] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (still) return undefined;
    const burst = Animated.timing(time, {
      toValue: 1,
      duration: BURST_MS,
      easing: Easing.out(Easing.quad),
      useNativeDriver: Platform.OS !== 'web',
    });
    burst.start();
    return () => burst.stop();
  }, [time, still]);

  if (still) return null;
  const along = (
    outputRange: number[] | string[]
  ): Animated.AnimatedInterpolation<number | string> =>
    time.interpolate({ inputRange: [0, 0.55, 1], outputRange });
  return (
    <View aria-hidden style={styles.burst}>
      {PIECES.map(({ x, y, turn, backgroundColor }, index) => (
        <Animated.View
          key={index}
          style={[
            styles.piece,
            {
              backgroundColor,
              opacity: along([1, 1, 0]),
              transform: [
                { translateX: along([0, x * 0.85, x]) },
                { translateY: along([0, y - 30, y + 70]) },
                { rotate: along(['0deg', turn, turn]) },
              ],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  burst: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  piece: { position: 'absolute', width: 7, height: 12, borderRadius: 2 },
});
