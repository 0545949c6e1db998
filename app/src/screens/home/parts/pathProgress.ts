import type { Path } from '@gym/core/paths/schemas';
import type { Climber } from '@gym/core/paths/status';

export function progressOn(
  { id, stages }: Path,
  { progress }: Climber
): { done: number; total: number } {
  const done = stages.filter(
    (stage) => progress[id]?.[stage.id] === 'completed'
  );
  return { done: done.length, total: stages.length };
}
