import type { Measure } from '@gym/core/rewards/bests';

import { t } from '../../i18n/translate';

/** "42.5 kg", in the reader's format. */
export function measureText({ value, unit }: Measure): string {
  return t(`player.measure.${unit}`, { count: value });
}
