import type { Exercise } from '@gym/core/paths/schemas';
import type { Measure } from '@gym/core/rewards/bests';
import {
  advance,
  beginAt,
  type Position,
  readPosition,
  resume,
} from '@gym/core/workout/position';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

export interface Progress {
  /** Null once the last exercise has ended. */
  position: Position | null;
  doneIds: string[];
  /** Those the member confirmed, by exercise id. */
  values: Record<string, Measure | null>;
}

interface Work {
  exerciseId: string;
  measure: Measure | null;
  at: number;
}

export interface Journal {
  /** A second time for one exercise, it corrects the value. */
  record: (work: Work) => Promise<unknown>;
  remember: (progress: Progress) => void;
}

interface PlayState extends Progress {
  now: number;
  /** Finished, and on its way into the journal. */
  unsaved: Work[];
  saveFailed: boolean;
}

export interface Play {
  exercises: Exercise[];
  store: StoreApi<PlayState>;
  /** Applies a tap, if any, and moves on as far as the time allows. */
  move: (tap?: (position: Position, now: number) => Position) => void;
  confirmValue: (exerciseId: string, measure: Measure | null) => void;
  save: () => Promise<void>;
}

const FROM_THE_START: Progress = { position: null, doneIds: [], values: {} };

/** A stored position is out of date if another device finished its exercise. */
function startingPosition(
  remaining: Exercise[],
  stored: Position | null,
  now: number
): Position | null {
  const isCurrent =
    stored &&
    (remaining.some(({ id }) => id === stored.exercise.id) ||
      readPosition(stored, now).finishedMs !== null);
  return isCurrent ? resume(stored, now) : beginAt(remaining, now);
}

/** One sitting at a stage. Without a journal it leaves no trace. */
export function createPlay(
  exercises: Exercise[],
  start = FROM_THE_START,
  journal?: Journal
): Play {
  const remaining = (doneIds: string[]): Exercise[] =>
    exercises.filter(({ id }) => !doneIds.includes(id));
  const store = createStore<PlayState>(() => ({
    ...start,
    position: startingPosition(
      remaining(start.doneIds),
      start.position,
      Date.now()
    ),
    now: Date.now(),
    unsaved: [],
    saveFailed: false,
  }));
  const { getState, setState } = store;
  let saving = false;

  async function save(): Promise<void> {
    const [work] = getState().unsaved;
    if (saving || !work) return;
    saving = true;
    try {
      await journal?.record(work);
      setState(({ unsaved }) => ({
        unsaved: unsaved.slice(1),
        saveFailed: false,
      }));
    } catch (error) {
      console.warn(error);
      return setState({ saveFailed: true });
    } finally {
      saving = false;
    }
    return save();
  }

  function commit(change: Partial<PlayState>, work?: Work): void {
    setState(({ unsaved }) => ({
      ...change,
      unsaved: work ? [...unsaved, work] : unsaved,
    }));
    if (work) void save();
    journal?.remember(getState());
  }

  const move: Play['move'] = (tap) => {
    const now = Date.now();
    const { position: before, doneIds, values } = getState();
    if (!before) return;
    const tapped = tap?.(before, now) ?? before;
    const { position: next, finished } = advance(
      tapped,
      remaining(doneIds),
      now
    );
    // Timers run on in a hidden tab, where nobody sees an exercise begin.
    const position = AppState.currentState === 'background' ? tapped : next;

    if (finished) {
      const measure = values[finished.exerciseId] ?? null;
      const done = [...doneIds, finished.exerciseId];
      commit({ now, position, doneIds: done }, { ...finished, measure });
    } else if (position !== before) commit({ now, position });
    else setState({ now });
  };

  const confirmValue: Play['confirmValue'] = (exerciseId, measure) => {
    const { doneIds, values } = getState();
    const correction = { exerciseId, measure, at: Date.now() };
    commit(
      { values: { ...values, [exerciseId]: measure } },
      doneIds.includes(exerciseId) ? correction : undefined
    );
  };

  journal?.remember(getState());
  move();
  return { exercises, store, move, confirmValue, save };
}
