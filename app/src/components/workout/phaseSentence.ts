import type { Span, Timing } from '@gym/core/workout/timer';

import { t } from '../../i18n/translate';

export interface NamedExercise extends Timing {
  id: string;
  name: string;
}

/** What a coach would call out as this phase begins. */
export function phaseSentence(
  { phase, set, index }: Span,
  { name, sets }: NamedExercise,
  next?: NamedExercise
): string {
  switch (phase) {
    case 'ready':
      return t('player.call.ready', { name });
    case 'work':
      if (index === 0) return t('player.call.begin', { name });
      if (set === 1) return t('player.call.go');
      return t(set === sets ? 'player.call.lastSet' : 'player.call.set', {
        set,
        sets,
      });
    case 'rest':
      return next && set === sets
        ? t('player.call.restBefore', { name: next.name })
        : t('player.call.rest');
    case 'done':
      return t('player.call.done', { name });
  }
}
