import { formatDuration } from '@gym/core/workout/duration';
import type { Timing } from '@gym/core/workout/timer';

import { t } from '../../i18n/translate';

function lengthText(seconds: number): string {
  return seconds <= 60
    ? t('common.seconds', { count: seconds })
    : formatDuration(seconds);
}

function setsText({ mode, sets, workSec, reps }: Timing): string {
  const each =
    mode === 'timed'
      ? workSec && lengthText(workSec)
      : reps && t('player.measure.reps', { count: reps });
  if (!each) return t('player.sets', { count: sets });
  return sets > 1 ? `${sets} × ${each}` : each;
}

/** "3 × 30 s · 10 s rest" */
export function prescriptionOf(timing: Timing): string {
  if (!timing.restSec) return setsText(timing);
  const rest = t('player.restFor', { length: lengthText(timing.restSec) });
  return `${setsText(timing)} · ${rest}`;
}
