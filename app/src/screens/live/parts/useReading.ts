import { type ClassTimer, elapsedAt } from '@gym/core/sessions/timer';
import type { Reading, Timing } from '@gym/core/workout/timer';

import { useClassTimer } from '../../../components/workout/useClassTimer';
import { serverNow } from '../../../services/api/serverClock';

export function useReading(
  exercise: Timing,
  timer: ClassTimer
): { reading: Reading; paused: boolean } {
  const paused = timer.runningSince === null;
  const reading = useClassTimer(
    exercise,
    () => elapsedAt(timer, serverNow()),
    !paused
  );
  return { reading, paused };
}
