import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, faded } from '../../theme';

const STOPS = [
  faded(colors.glow, 0.45),
  faded(colors.glow, 0.12),
  faded(colors.glow, 0),
] as const;

export function Glow(): ReactElement {
  return (
    <LinearGradient
      colors={STOPS}
      locations={[0, 0.4, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}
