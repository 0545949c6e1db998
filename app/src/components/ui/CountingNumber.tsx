import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useReducedMotion } from '../../hooks/useReducedMotion';
import { formatNumber } from '../../i18n/format';
import { motion } from '../../theme';
import { Text, type TextProps } from './Text';

interface Props extends TextProps {
  value: number;
  /** Where the first count starts. Without it, only later changes count. */
  from?: number;
  format?: (value: number) => string;
}

export function CountingNumber({
  value,
  from = value,
  format = formatNumber,
  ...text
}: Props): ReactElement {
  const still = useReducedMotion();
  const [counter] = useState(() => new Animated.Value(from));
  const [shown, setShown] = useState(from);

  useEffect(() => {
    if (still) return undefined;
    counter.addListener((step) => setShown(Math.round(step.value)));
    Animated.timing(counter, {
      toValue: value,
      duration: motion.countMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    }).start();
    return () => {
      counter.stopAnimation();
      counter.removeAllListeners();
    };
  }, [counter, still, value]);

  return <Text {...text}>{format(still ? value : shown)}</Text>;
}
