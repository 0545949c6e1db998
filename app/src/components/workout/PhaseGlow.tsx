import type { Phase } from '@gym/core/workout/timer';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, faded } from '../../theme';
import { phaseColor } from './phaseLook';

interface Props {
  phase: Phase;
  paused: boolean;
}

/** Tints the whole page, so the phase shows from across the room. */
export function PhaseGlow({ phase, paused }: Props): ReactElement {
  const working = phase === 'work' && !paused;
  const tint = working ? colors.accent : colors[phaseColor(phase, paused)];
  const strength = working ? 0.42 : 0.2;
  return (
    <LinearGradient
      colors={[
        faded(tint, strength),
        faded(tint, strength / 2),
        faded(tint, 0),
      ]}
      locations={[0, 0.55, 1]}
      style={styles.glow}
    />
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
