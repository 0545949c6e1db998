import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

interface Props {
  /** From 0 to 1. */
  flown: SharedValue<number>;
  angle: number;
  distance: number;
  color?: string;
}

export function Spark({ flown, angle, distance, color }: Props): ReactElement {
  const flight = useAnimatedStyle(() => ({
    opacity: 1 - flown.value ** 6,
    transform: [
      { rotate: `${angle}rad` },
      { translateX: flown.value * distance },
    ],
  }));
  return (
    <Animated.View style={[styles.spark, { backgroundColor: color }, flight]} />
  );
}

const styles = StyleSheet.create({
  spark: {
    position: 'absolute',
    top: -2,
    left: -6,
    width: 12,
    height: 4,
    borderRadius: 2,
  },
});
