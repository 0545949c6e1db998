import type { Balances, Offer } from '@gym/core/shop/offers';
import type { ReactElement } from 'react';

import { AMOUNT_LOOK } from '../../../components/ui/amountLook';
import { StatRow } from '../../../components/ui/StatRow';
import { useT } from '../../../i18n/useT';

interface Props {
  offer: Offer;
  balances: Balances;
}

export function Bill({ offer, balances }: Props): ReactElement | null {
  const t = useT();
  const { currency, price } = offer;
  if (price === 0) return null;
  const lines = [
    { label: t('shop.checkout.balance'), amount: balances[currency] },
    { label: t('shop.checkout.price'), amount: price },
    { label: t('shop.checkout.after'), amount: balances[currency] - price },
  ];
  return (
    <StatRow
      stats={lines.map(({ label, amount }) => ({
        ...AMOUNT_LOOK[currency],
        label,
        value: Math.max(0, amount),
      }))}
    />
  );
}
