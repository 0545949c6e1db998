import type { Unit } from '../paths/schemas';
import { beats, type Best, measureOf } from '../rewards/bests';
import type { Completion } from '../rewards/completions';
import type { Log, QueueItem } from './stored';

export interface NewBest {
  exerciseId: string;
  name: string;
  value: number;
  unit: Unit;
  /** Null for the first value ever. */
  previous: number | null;
}

export function bestOf(
  bests: Best[],
  movementId: string,
  unit: Unit | null
): Best | undefined {
  return bests.find(
    (each) => each.movementId === movementId && each.unit === unit
  );
}

export function newBestOf(log: Log): NewBest | null {
  const { exerciseId, name, measure, bestBefore } = log;
  if (!measure || (bestBefore && !beats(measure.value, bestBefore))) {
    return null;
  }
  return { exerciseId, name, ...measure, previous: bestBefore?.value ?? null };
}

/** The same for an exercise and all its corrections. */
export function logKey({
  runId,
  exerciseId,
}: Pick<Completion, 'runId' | 'exerciseId'>): string {
  return `${runId}/${exerciseId}`;
}

/** Takes a value that the server already holds back out of its bests. */
function withoutCorrected(bests: Best[], item: QueueItem): Best[] {
  const { movement, corrects } = item;
  if (!movement || !corrects?.measure) return bests;
  const { value, unit } = corrects.measure;
  const held = bestOf(bests, movement.movementId, unit);
  if (held?.value !== value && held?.lastValue !== value) return bests;
  const others = bests.filter((each) => each !== held);
  return corrects.bestBefore ? [...others, corrects.bestBefore] : others;
}

function withValue(bests: Best[], { movement, work }: QueueItem): Best[] {
  const measure = measureOf(work, null);
  if (!movement || !measure) return bests;
  const { value, unit } = measure;
  const at = work.completedAt;
  const held = bestOf(bests, movement.movementId, unit);
  const record = { value, achievedAt: at };
  const last = { lastValue: value, lastAt: at };
  if (!held) return [...bests, { ...movement, unit, ...record, ...last }];

  const updated = {
    ...held,
    ...(beats(value, held) && record),
    ...(Date.parse(at) >= Date.parse(held.lastAt) && last),
  };
  return bests.map((each) => (each === held ? updated : each));
}

/** The server's bests, with each queued exercise counted at its latest value. */
export function withQueuedValues(bests: Best[], queue: QueueItem[]): Best[] {
  const latest = new Map<string, QueueItem>();
  let result = bests;
  for (const item of queue) {
    const key = logKey(item.work);
    if (!latest.has(key)) result = withoutCorrected(result, item);
    latest.set(key, item);
  }
  return [...latest.values()].reduce(withValue, result);
}
