import type { LedgerPage } from '@gym/core/rewards/api';
import type { LedgerReason } from '@gym/core/rewards/ledger';
import { CURRENCIES, ITEM_KINDS } from '@gym/core/shop/schemas';
import type { ReactElement } from 'react';

import { Column } from '../../../components/layout/Column';
import { AmountPill } from '../../../components/ui/AmountPill';
import type { IconName } from '../../../components/ui/Icon';
import { IconDisc } from '../../../components/ui/IconDisc';
import { LinkRow } from '../../../components/ui/LinkRow';
import { formatTime } from '../../../i18n/format';
import { useT } from '../../../i18n/useT';
import type { ColorName } from '../../../theme';

export type LedgerLine = LedgerPage['entries'][number];

const REASON_LOOK: Record<LedgerReason, { name: IconName; color?: ColorName }> =
  {
    exercise: { name: 'barbell' },
    stage: { name: 'flag', color: 'star' },
    session: { name: 'people', color: 'heart' },
    streak: { name: 'flame', color: 'warning' },
    purchase: { name: 'bag-handle', color: 'freeze' },
    refund: { name: 'arrow-undo', color: 'good' },
    adjustment: { name: 'create', color: 'textSecondary' },
    sessionReversal: { name: 'person-remove', color: 'textSecondary' },
    heartCap: { name: 'heart-half', color: 'textSecondary' },
  };

interface Props {
  entry: LedgerLine;
  timeZone: string;
}

export function LedgerRow({ entry, timeZone }: Props): ReactElement {
  const t = useT();
  const kind =
    entry.reason === 'purchase' &&
    ITEM_KINDS.find((each) => each === entry.label);
  const label = kind ? t(`shop.kinds.${kind}`) : entry.label;
  const reason = t(`shop.ledger.reasons.${entry.reason}`);
  const time = formatTime(entry.at, timeZone);
  return (
    <LinkRow
      left={<IconDisc {...REASON_LOOK[entry.reason]} size={36} />}
      title={label || reason}
      hint={label ? `${reason} · ${time}` : time}
      right={
        <Column gap="xs" align="flex-end">
          {(['xp', ...CURRENCIES] as const)
            .filter((unit) => entry[unit] !== 0)
            .map((unit) => (
              <AmountPill key={unit} kind={unit} amount={entry[unit]} signed />
            ))}
        </Column>
      }
    />
  );
}
