import { LIMITS } from '../api/limits';
import { parseTypedNumber } from '../api/typedNumber';
import type { Unit } from '../paths/schemas';
import { parseDuration } from './duration';

export type ValueProblem = 'notANumber' | 'notWhole' | 'outOfRange';

const STEPS: Record<Unit, number> = { kg: 2.5, reps: 1, sec: 1 };

/** Null for nothing typed, NaN for what cannot be read. A time may be "1:30". */
export function parseValue(typed: string, unit: Unit): number | null {
  const duration = unit === 'sec' ? parseDuration(typed) : null;
  return duration ?? parseTypedNumber(typed);
}

export function problemOf(
  value: number | null,
  unit: Unit
): ValueProblem | null {
  if (value === null) return null;
  if (Number.isNaN(value)) return 'notANumber';
  if (value < 0 || value > LIMITS.recordedValue) return 'outOfRange';
  return unit === 'reps' && value % 1 !== 0 ? 'notWhole' : null;
}

export function stepValue(
  value: number | null,
  unit: Unit,
  direction: 1 | -1
): number {
  const stepped = Math.round(((value || 0) + direction * STEPS[unit]) * 100);
  return Math.min(Math.max(0, stepped / 100), LIMITS.recordedValue);
}
