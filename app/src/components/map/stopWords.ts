import type { EntryState } from '@gym/core/paths/status';
import { stageMinutes } from '@gym/core/workout/estimate';

import type { Translate } from '../../i18n/translate';
import type { TrailStop } from './trailLayout';

export type StopState = EntryState['status'] | 'underWay';

export interface StopWords {
  state: StopState;
  /** Such as "Locked · Stage 3". */
  caption: string;
  detail: string;
  /** All of it in the order shown, for screen readers and voice control. */
  spoken: string;
}

const DOT = ' · ';

export function runShare({ run }: TrailStop): number {
  return run ? run.completedExerciseIds.length / run.exercises.length : 0;
}

function waitsFor(t: Translate, stop: TrailStop, entry: EntryState): string[] {
  const { stage, entriesMissing, xpMissing } = entry;
  if (stage.kind === 'stage') {
    return stop.followsGate
      ? [t('home.map.afterGate')]
      : [t('home.map.afterStage', { number: stop.number - 1 })];
  }
  const level = { xp: xpMissing, level: stage.minLevel ?? 1 };
  return [
    entriesMissing > 0 &&
      t('home.map.stagesMissing', { count: entriesMissing }),
    xpMissing > 0 && t('home.level.toNext', level),
  ].filter((part) => part !== false);
}

function detailsOf(t: Translate, stop: TrailStop, entry: EntryState): string[] {
  const { run, isWaiting } = stop;
  const { exercises } = entry.stage;
  if (entry.status === 'locked') return waitsFor(t, stop, entry);
  if (run && runShare(stop) > 0) {
    const done = run.completedExerciseIds.length;
    return [t('home.map.doneOf', { done, total: run.exercises.length })];
  }
  if (isWaiting) return [t('sync.waitingShort')];
  if (exercises.length === 0) {
    return entry.status === 'available' ? [t('home.map.pass')] : [];
  }
  return [
    t('home.map.exercises', { count: exercises.length }),
    t('common.minutes', { count: stageMinutes(exercises) }),
  ];
}

export function wordsFor(
  t: Translate,
  stop: TrailStop,
  entry: EntryState
): StopWords {
  const { stage, status } = entry;
  const state =
    status === 'available' && runShare(stop) > 0 ? 'underWay' : status;
  const name = t(`home.map.${stage.kind}`, { number: stop.number });
  const stateText = t(`home.map.states.${state}`);
  const details = detailsOf(t, stop, entry);
  return {
    state,
    caption: stateText + DOT + name,
    detail: details.join(DOT),
    spoken: [stage.title, stateText, name, ...details].join(', '),
  };
}
