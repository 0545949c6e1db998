import type { Exercise, Unit } from '@gym/core/paths/schemas';
import { beats, type Best } from '@gym/core/rewards/bests';
import { bestOf } from '@gym/core/sync/bests';
import type { Training } from '@gym/core/sync/predict';
import {
  problemOf,
  stepValue,
  type ValueProblem,
} from '@gym/core/workout/values';
import { useState } from 'react';
import { useStore } from 'zustand';

import { pulse, signal } from '../../../services/cues/cues';
import { useTraining } from '../../../store/training';
import type { Play } from '../play/createPlay';

interface Draft {
  value: number | null;
  unit: Unit;
}

export interface ValueEntry extends Draft {
  /** Neither the library nor the member has said what to record. */
  unitIsGuessed: boolean;
  /** The best and the last value from before this exercise. */
  held?: Best;
  problem: ValueProblem | null;
  status: 'notLogged' | 'logged' | 'firstBest' | 'newBest';
  change: (draft: Partial<Draft>) => void;
  step: (direction: 1 | -1) => void;
  /** True if that made a new best. */
  confirm: () => boolean;
}

/** Once an exercise is recorded, the member's bests include its own value. */
function heldBefore(
  training: Training,
  runId: string,
  { id, movementId }: Exercise,
  unit: Unit
): Best | undefined {
  const log = training.logs.find(
    (each) => each.runId === runId && each.exerciseId === id
  );
  return log?.measure?.unit === unit
    ? (log.bestBefore ?? undefined)
    : bestOf(training.bests, movementId, unit);
}

function prescribed(
  { mode, reps, workSec }: Exercise,
  unit: Unit
): number | null {
  return (
    (mode === 'reps' ? unit === 'reps' && reps : unit === 'sec' && workSec) ||
    null
  );
}

function standingOf(value: number, held?: Best): ValueEntry['status'] {
  if (!held) return 'firstBest';
  return beats(value, held) ? 'newBest' : 'logged';
}

/** What is shown is a draft. Only `confirm` makes it part of the record. */
export function useValues(
  play: Play,
  runId?: string
): (exercise: Exercise) => ValueEntry {
  const training = useTraining();
  const confirmed = useStore(play.store, (state) => state.values);
  const [drafts, setDrafts] = useState<Record<string, Partial<Draft>>>({});

  return (exercise) => {
    const { id, movementId, mode } = exercise;
    const logged = confirmed[id] ?? null;
    const draft: Partial<Draft> = { ...logged, ...drafts[id] };
    const knownUnit =
      draft.unit ??
      exercise.unit ??
      training?.bests.find((best) => best.movementId === movementId)?.unit;
    const unit = knownUnit ?? (mode === 'reps' ? 'kg' : 'reps');
    const held =
      training && runId
        ? heldBefore(training, runId, exercise, unit)
        : undefined;
    const { value = held?.lastValue ?? prescribed(exercise, unit) } = draft;
    const problem = problemOf(value, unit);
    const isLogged = logged?.value === value && logged.unit === unit;

    const change = (changed: Partial<Draft>): void =>
      setDrafts((all) => ({ ...all, [id]: { ...all[id], ...changed } }));

    function confirm(): boolean {
      if (problem || isLogged || (value === null && !logged)) return false;
      play.confirmValue(id, value === null ? null : { value, unit });
      const isNewBest = value !== null && standingOf(value, held) === 'newBest';
      if (isNewBest) signal('done');
      else pulse('count');
      return isNewBest;
    }

    return {
      value,
      unit,
      unitIsGuessed: !knownUnit,
      held,
      problem,
      status: isLogged ? standingOf(logged.value, held) : 'notLogged',
      change,
      step: (direction) => change({ value: stepValue(value, unit, direction) }),
      confirm,
    };
  };
}
