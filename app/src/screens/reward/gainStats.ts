import type { Amounts } from '@gym/core/rewards/ledger';

import { AMOUNT_LOOK, type AmountKind } from '../../components/ui/amountLook';
import type { Stat } from '../../components/ui/StatRow';
import { formatNumber } from '../../i18n/format';
import { t } from '../../i18n/translate';

/** A tile for each of these amounts that is a gain. */
export function gainStats(gain: Amounts, kinds: AmountKind[]): Stat[] {
  return kinds
    .filter((kind) => gain[kind] > 0)
    .map((kind) => ({
      ...AMOUNT_LOOK[kind],
      label: t(`reward.tiles.${kind}`, { count: gain[kind] }),
      value: `+${formatNumber(gain[kind])}`,
    }));
}
