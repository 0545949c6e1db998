import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { motion } from '../../theme';

const GLIDE_MS = 900;

/** Follows `target` smoothly, once the screen has slid back into view. */
export function useGlide(target: number): number {
  const still = useReducedMotion();
  const [glider] = useState(() => new Animated.Value(target));
  const [shown, setShown] = useState(target);
  const isThere = shown === target;

  useEffect(() => {
    if (still || isThere) return undefined;
    glider.addListener(({ value }) => setShown(value));
    Animated.timing(glider, {
      toValue: target,
      delay: motion.slideMs,
      duration: GLIDE_MS,
      easing: Easing.inOut(Easing.quad),
      useNativeDriver: false,
    }).start(({ finished }) => finished && setShown(target));
    return () => {
      glider.stopAnimation();
      glider.removeAllListeners();
    };
  }, [glider, still, isThere, target]);

  return still ? target : shown;
}

/** Turns true only when the light has arrived. */
export function useIsReached(isOpen: boolean): boolean {
  return useGlide(isOpen ? 1 : 0) === 1;
}
