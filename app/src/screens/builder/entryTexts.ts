import type { EntryOutline } from '@gym/core/builder/outline';
import type { StageInput } from '@gym/core/paths/schemas';

import { t } from '../../i18n/translate';

const isAmount = (value: number | null | undefined): value is number =>
  Number.isInteger(value);

export function entryName({ entry, number }: EntryOutline): string {
  return (
    entry.title.trim() || t(`builder.entry.numbered.${entry.kind}`, { number })
  );
}

/** "Level 3 · 3 stars" */
export function gateTerms({
  minLevel,
  unlockCostStars,
  unlockCostHearts,
}: StageInput): string {
  return [
    t('common.level', { level: minLevel || 1 }),
    isAmount(unlockCostStars) && t('common.stars', { count: unlockCostStars }),
    isAmount(unlockCostHearts) &&
      t('common.hearts', { count: unlockCostHearts }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "5 exercises · 9 min · 100 XP" */
export function workload({ entry, minutes, xp }: EntryOutline): string {
  const count = entry.exercises.length;
  if (count === 0) return t('builder.exercises.none');
  return [
    t('builder.exercises.count', { count }),
    t('common.minutes', { count: minutes }),
    t('common.xp', { count: xp }),
  ]
    .map((part) => part.replaceAll(' ', '\u00a0'))
    .join(' · ');
}

export function pathName({ title }: { title: string }): string {
  return title.trim() || t('builder.paths.untitled');
}

export function pathSize(stageCount: number, gateCount: number): string {
  const stages = t('builder.paths.stages', { count: stageCount });
  return gateCount === 0
    ? stages
    : `${stages} · ${t('builder.paths.gates', { count: gateCount })}`;
}
