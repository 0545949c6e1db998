import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import {
  Animated,
  Platform,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { motion, space } from '../../theme';

interface Props {
  children: ReactNode;
  delayMs?: number;
  style?: StyleProp<ViewStyle>;
}

export function FadeIn({ children, delayMs = 0, style }: Props): ReactElement {
  const still = useReducedMotion();
  const [shown] = useState(() => new Animated.Value(still ? 1 : 0));

  useEffect(() => {
    if (still) return shown.setValue(1);
    const fade = Animated.timing(shown, {
      toValue: 1,
      delay: delayMs,
      duration: motion.fadeMs,
      useNativeDriver: Platform.OS !== 'web',
    });
    fade.start();
    return () => fade.stop();
  }, [shown, still, delayMs]);

  const translateY = shown.interpolate({
    inputRange: [0, 1],
    outputRange: [space.ms, 0],
  });
  return (
    <Animated.View
      style={[style, { opacity: shown, transform: [{ translateY }] }]}
    >
      {children}
    </Animated.View>
  );
}
