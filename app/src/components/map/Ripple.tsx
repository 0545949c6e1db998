import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet } from 'react-native';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { type ColorName, colors, radius } from '../../theme';

const RIPPLE_MS = 1400;
const RIPPLES = 3;

/** Rings that spread from its round parent a few times, and then rest. */
export function Ripple({ color }: { color: ColorName }): ReactElement {
  const still = useReducedMotion();
  const [spread] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (still) return undefined;
    const ripples = Animated.loop(
      Animated.timing(spread, {
        toValue: 1,
        duration: RIPPLE_MS,
        easing: Easing.out(Easing.quad),
        useNativeDriver: Platform.OS !== 'web',
      }),
      { iterations: RIPPLES }
    );
    ripples.start();
    return () => ripples.stop();
  }, [spread, still]);

  const opacity = spread.interpolate({
    inputRange: [0, 0.1, 1],
    outputRange: [0, 0.7, 0],
  });
  const scale = spread.interpolate({
    inputRange: [0, 1],
    outputRange: [1, 1.5],
  });
  return (
    <Animated.View
      style={[
        styles.ripple,
        { borderColor: colors[color], opacity, transform: [{ scale }] },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ripple: {
    ...StyleSheet.absoluteFill,
    borderWidth: 2,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});
