import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { colors } from '../../theme';
import { Spark } from './Spark';

const COUNT = 26;
const FLIGHT_MS = 1300;
const TINTS = [colors.star, colors.accentText, colors.accentSoft];

/** Spreads the sparks evenly without a pattern that the eye could pick out. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** One burst from the centre of its parent, as it appears. */
export function Sparks({ reach }: { reach: number }): ReactElement | null {
  const still = useReducedMotion();
  const flown = useSharedValue(0);
  useEffect(() => {
    flown.value = withTiming(1, {
      duration: FLIGHT_MS,
      easing: Easing.out(Easing.cubic),
    });
  }, [flown]);

  if (still) return null;
  return (
    <View aria-hidden testID="sparks" style={styles.origin}>
      {Array.from({ length: COUNT }, (_, index) => (
        <Spark
          key={index}
          flown={flown}
          angle={index * GOLDEN_ANGLE}
          distance={reach * (0.5 + (0.5 * index) / COUNT)}
          color={TINTS[index % TINTS.length]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    pointerEvents: 'none',
  },
});
