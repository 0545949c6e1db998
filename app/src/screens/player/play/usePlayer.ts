import type { Exercise } from '@gym/core/paths/schemas';
import { formatDuration } from '@gym/core/workout/duration';
import {
  pause,
  type Position,
  readPosition,
  secondsToGo,
} from '@gym/core/workout/position';
import { msUntilChange, type Reading } from '@gym/core/workout/timer';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useCues } from '../../../components/workout/useCues';
import { useWakeAt } from '../../../components/workout/useWakeAt';
import { t } from '../../../i18n/translate';
import { useScreenOn } from '../../../services/cues/useScreenOn';
import type { Play } from './createPlay';
import { useBackgroundAlerts } from './useBackgroundAlerts';

/** A tap this soon into a phase was meant for the one before. */
const SETTLE_MS = 400;

interface PlayerView {
  reading: Reading;
  paused: boolean;
  settling: boolean;
  doneIds: string[];
  next?: Exercise;
  sentence: string;
  timeToGo: string;
}

/** Keeps the timer moving, heard and lit for as long as the player shows. */
export function usePlayer(
  play: Play,
  position: Position,
  exercise: Exercise
): PlayerView {
  const { now, doneIds } = useStore(play.store);
  const reading = readPosition(position, now);
  const paused = position.pausedAt !== null;
  const settling = !paused && reading.spentMs < SETTLE_MS;
  const later = play.exercises.filter(
    ({ id }) => id !== exercise.id && !doneIds.includes(id)
  );
  const [next] = later;
  const seconds = secondsToGo(position, later, now);
  const timeToGo = [exercise, ...later].every(({ mode }) => mode === 'timed')
    ? formatDuration(seconds)
    : t('player.overview.about', { count: Math.ceil(seconds / 60) });

  const waitMs = Math.min(
    msUntilChange(reading),
    settling ? SETTLE_MS - reading.spentMs : Infinity
  );
  useWakeAt(paused ? null : now + waitMs, () => play.move());
  useEffect(() => () => play.move(pause), [play]);
  useScreenOn();
  useBackgroundAlerts(position, exercise, next);
  const sentence = useCues(reading, { exercise, next, paused });

  return { reading, paused, settling, doneIds, next, sentence, timeToGo };
}
