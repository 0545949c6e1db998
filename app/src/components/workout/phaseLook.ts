import type { Phase } from '@gym/core/workout/timer';

import type { ColorName } from '../../theme';

// Work and rest are orange and blue, which colour-blind eyes also tell apart.
const PHASE_COLORS: Record<Phase, ColorName> = {
  ready: 'star',
  work: 'accentText',
  rest: 'freeze',
  done: 'good',
};

export function phaseColor(phase: Phase, paused: boolean): ColorName {
  return paused ? 'textSecondary' : PHASE_COLORS[phase];
}
