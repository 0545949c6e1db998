import { cueBetween } from '@gym/core/workout/cues';
import type { Reading } from '@gym/core/workout/timer';
import { useEffect, useRef } from 'react';

import { t } from '../../i18n/translate';
import { hush, say, signal } from '../../services/cues/cues';
import { prepareSounds } from '../../services/cues/sounds';
import { type NamedExercise, phaseSentence } from './phaseSentence';

interface Moment {
  exercise: NamedExercise;
  next?: NamedExercise;
  paused: boolean;
}

/** Beeps, pulses and speaks along. Returns the phase in words, for `Announcer`. */
export function useCues(
  reading: Reading,
  { exercise, next, paused }: Moment
): string {
  const heard = useRef<{ id: string; reading: Reading }>(undefined);
  const sentence = phaseSentence(reading, exercise, next);
  const { id } = exercise;

  useEffect(() => {
    prepareSounds().catch(console.warn);
    return hush;
  }, []);

  useEffect(() => {
    if (paused) return;
    const before = heard.current?.id === id ? heard.current.reading : null;
    heard.current = { id, reading };
    const cue = cueBetween(before, reading);
    if (!cue) return;
    if (cue !== 'ready') signal(cue);
    if (cue !== 'count') say(sentence);
  }, [id, reading, paused, sentence]);

  return paused ? t('player.phase.paused') : sentence;
}
