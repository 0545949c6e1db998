import { LIMITS } from '../api/limits';
import type { Unit } from '../paths/schemas';
import { parseDuration } from './duration';

export type ValueProblem = 'not_a_number' | 'not_whole' | 'too_large';

export type TypedValue =
  | { value: number | null; problem?: undefined }
  | { value?: undefined; problem: ValueProblem };

/** Two decimals at most, so that "1,000" is questioned, not read as 1. */
const DECIMAL = /^(?:\d+[.,]?|\d*[.,]\d{1,2})$/;

const STEPS: Record<Unit, number> = { kg: 2.5, reps: 1, sec: 1 };

/** Takes a comma or a point in any language. Nothing typed is no value. */
export function parseValue(typed: string, unit: Unit): TypedValue {
  const text = typed.trim();
  if (text === '') return { value: null };

  const decimal = DECIMAL.test(text) ? Number(text.replace(',', '.')) : null;
  const value = decimal ?? (unit === 'sec' ? parseDuration(text) : null);
  if (value === null) return { problem: 'not_a_number' };
  if (value > LIMITS.recordedValue) return { problem: 'too_large' };
  if (unit === 'reps' && value % 1 !== 0) return { problem: 'not_whole' };
  return { value };
}

export function stepValue(
  value: number | null,
  unit: Unit,
  direction: 1 | -1
): number {
  const stepped = Math.round(((value ?? 0) + direction * STEPS[unit]) * 100);
  return Math.min(Math.max(0, stepped / 100), LIMITS.recordedValue);
}
