import {
  msUntilChange,
  type Reading,
  readTimer,
  type Timing,
} from '@gym/core/workout/timer';
import { useReducer } from 'react';

import { useWakeAt } from './useWakeAt';

/** Reads a timer that someone else runs, again whenever its digits change. */
export function useClassTimer(
  exercise: Timing,
  elapsedNow: () => number,
  running: boolean
): Reading {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  const reading = readTimer(exercise, elapsedNow());
  const ticking = running && reading.phase !== 'done';
  useWakeAt(ticking ? Date.now() + msUntilChange(reading) : null, tick);
  return reading;
}
