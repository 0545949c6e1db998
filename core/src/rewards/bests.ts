import * as z from 'zod';

import { id, instant } from '../api/fields';
import { LIMITS } from '../api/limits';
import { type Unit, unit } from '../paths/schemas';

export const best = z.object({
  movementId: id,
  name: z.string(),
  unit,
  lowerIsBetter: z.boolean(),
  value: z.number(),
  achievedAt: instant,
  lastValue: z.number(),
  lastAt: instant,
});
export type Best = z.output<typeof best>;

export interface Measure {
  value: number;
  unit: Unit;
}

/** What a completion records, if anything. `usualUnit` is the library's. */
export function measureOf(
  { value, unit }: { value?: number | null; unit?: Unit | null },
  usualUnit: Unit | null
): Measure | null {
  const measuredIn = unit ?? usualUnit;
  const inRange = value != null && value >= 0 && value <= LIMITS.recordedValue;
  return inRange && measuredIn ? { value, unit: measuredIn } : null;
}

export function beats(
  value: number,
  held: Pick<Best, 'value' | 'lowerIsBetter'>
): boolean {
  return held.lowerIsBetter ? value < held.value : value > held.value;
}
