import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { Sparks } from '../../../components/workout/Sparks';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { type ColorName, colors, faded, radius } from '../../../theme';

interface Props {
  size: number;
  color: ColorName;
  children: ReactNode;
}

/** A ringed disc that springs in with a burst of sparks. */
export function Emblem({ size, color, children }: Props): ReactElement {
  const scale = useSharedValue(useReducedMotion() ? 1 : 0.3);
  useEffect(() => {
    scale.value = withSpring(1, { duration: 600, dampingRatio: 0.5 });
  }, [scale]);
  const spring = useAnimatedStyle(() => ({
    transform: [{ scale: scale.value }],
  }));
  const tint = colors[color];

  return (
    <View aria-hidden style={styles.place}>
      <Sparks reach={size + 30} />
      <Animated.View
        style={[
          styles.halo,
          { padding: size / 12, backgroundColor: faded(tint, 0.12) },
          spring,
        ]}
      >
        <View
          style={[
            styles.disc,
            {
              width: size,
              height: size,
              borderColor: tint,
              boxShadow: `0 0 ${size / 2}px ${faded(tint, 0.4)}`,
            },
          ]}
        >
          {children}
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { alignSelf: 'center' },
  halo: { borderRadius: radius.pill },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.field,
  },
});
