/**
 * Where a member is in a run of a stage, as timestamps that can be stored.
 *
 * - Time passes while the app sleeps, so the set and the second stay right.
 * - Catching up ends with the current exercise. The next one starts only when
 *   the member is there to see it.
 */
import { FRESH_MS } from './cues';
import { exerciseSeconds, needsGetReady, stageSeconds } from './estimate';
import {
  type Reading,
  readTimer,
  type Span,
  spansOf,
  type TimerOptions,
  type Timing,
  withNudge,
  withPhaseEnded,
} from './timer';

export interface Playable extends Timing {
  id: string;
}

export interface Position extends Required<TimerOptions> {
  exercise: Playable;
  /** When the exercise would have begun, had it never been paused. */
  startedAt: number;
  pausedAt: number | null;
}

/** `previous` is the exercise that has only just ended, if one has. */
export function beginAt(
  [exercise, ...later]: Playable[],
  now: number,
  previous?: Timing
): Position | null {
  if (!exercise) return null;
  const { id, mode, sets, workSec, restSec, reps } = exercise;
  return {
    exercise: { id, mode, sets, workSec, restSec, reps },
    startedAt: now,
    pausedAt: null,
    getReady: needsGetReady(exercise, previous),
    restAfter: later.length > 0,
    taps: {},
  };
}

export function readPosition(position: Position, now: number): Reading {
  const elapsedMs = (position.pausedAt ?? now) - position.startedAt;
  return readTimer(position.exercise, elapsedMs, position);
}

/** Until the stage ends, if `later` follow. */
export function secondsToGo(
  position: Position,
  later: Timing[],
  now: number
): number {
  const { exercise } = position;
  const left = exerciseSeconds(exercise, position, readPosition(position, now));
  return Math.ceil(left) + stageSeconds(later, exercise);
}

export function pause(position: Position, now: number): Position {
  return { ...position, pausedAt: position.pausedAt ?? now };
}

export function resume(position: Position, now: number): Position {
  const pausedMs = now - (position.pausedAt ?? now);
  const startedAt = position.startedAt + pausedMs;
  return { ...position, startedAt, pausedAt: null };
}

/** Done, or skip. It also lifts a pause: the member wants to get on. */
export function endPhase(position: Position, now: number): Position {
  const taps = withPhaseEnded(position.taps, readPosition(position, now));
  return resume({ ...position, taps }, now);
}

export function nudge(position: Position, now: number, byMs: number): Position {
  const taps = withNudge(position.taps, readPosition(position, now), byMs);
  return { ...position, taps };
}

/** Back to the start of the latest set, or of the one before if it just began. */
export function repeatSet(position: Position, now: number): Position {
  const { startMs, spentMs, phase } = readPosition(position, now);
  const beganBy = startMs + spentMs - (phase === 'work' ? 2 * FRESH_MS : 0);
  const sets = spansOf(position.exercise, position).filter(
    (span) => span.phase === 'work'
  );
  const target = sets.findLast((span) => span.startMs <= beganBy);
  const kept = Object.entries(position.taps).filter(
    ([index]) => Number(index) < (target?.index ?? 0)
  );
  return {
    ...position,
    taps: Object.fromEntries(kept),
    startedAt: (position.pausedAt ?? now) - (target?.startMs ?? 0),
  };
}

export interface Advance {
  /** Null when the stage is over. The same object if nothing moved. */
  position: Position | null;
  /** An exercise whose last set has ended and that is still in `remaining`. */
  finished?: { exerciseId: string; at: number };
}

/** Moves on as far as `now` allows. `remaining` are those not yet recorded. */
export function advance(
  position: Position,
  remaining: Playable[],
  now: number
): Advance {
  const { exercise, startedAt, pausedAt } = position;
  // The phone's clock was set back: waiting for it would freeze the timer.
  if ((pausedAt ?? now) < startedAt) {
    return { position: { ...position, startedAt: now, taps: {} } };
  }

  const { phase, spentMs, finishedMs } = readPosition(position, now);
  const later = remaining.filter(({ id }) => id !== exercise.id);
  const finished =
    finishedMs !== null && later.length < remaining.length
      ? { exerciseId: exercise.id, at: startedAt + finishedMs }
      : undefined;
  if (phase !== 'done') return { position, finished };

  const seamless = spentMs < FRESH_MS && pausedAt === null;
  return {
    position: seamless
      ? beginAt(later, now - spentMs, exercise)
      : beginAt(later, now),
    finished,
  };
}

/** The phases that will begin by themselves, and when. */
export function phasesAhead(
  position: Position,
  now: number
): (Span & { at: number })[] {
  if (position.pausedAt !== null) return [];
  return spansOf(position.exercise, position)
    .map((span) => ({ ...span, at: position.startedAt + span.startMs }))
    .filter(({ at }) => at > now && at < Infinity);
}
