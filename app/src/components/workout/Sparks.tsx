import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { colors } from '../../theme';
import { Spark } from './Spark';

const COUNT = 26;
const FLIGHT_MS = 1300;

/** Lets the screen around them draw first: so many views take a while to mount. */
const FUSE_MS = 120;

const TINTS = [colors.star, colors.accentText, colors.accentSoft];

/** Spreads the sparks evenly without a pattern that the eye could pick out. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** One burst from the centre of its parent, as it appears. */
export function Sparks({ reach }: { reach: number }): ReactElement | null {
  const still = useReducedMotion();
  const flown = useSharedValue(0);
  const [lit, setLit] = useState(false);
  useEffect(() => {
    const fuse = setTimeout(() => setLit(true), FUSE_MS);
    return () => clearTimeout(fuse);
  }, []);
  useEffect(() => {
    if (!lit) return;
    flown.value = withTiming(1, {
      duration: FLIGHT_MS,
      easing: Easing.out(Easing.cubic),
    });
  }, [flown, lit]);

  if (still || !lit) return null;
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
