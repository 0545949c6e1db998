import { effortToEarn, type Offer, shortfall } from '@gym/core/shop/offers';
import type { Training } from '@gym/core/sync/predict';
import type { ReactElement } from 'react';

import { Column } from '../../components/layout/Column';
import { AMOUNT_LOOK } from '../../components/ui/amountLook';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { useT } from '../../i18n/useT';
import { amountText } from './priceText';

interface Props {
  offer: Offer;
  training: Training;
}

/** How far a price is out of reach, and the training that closes the gap. */
export function EarnHint({ offer, training }: Props): ReactElement | null {
  const t = useT();
  const { standing, rules } = training;
  const { currency, price } = offer;
  const missing = shortfall(offer, standing);
  if (missing === 0) return null;

  const { stages, sessions } = effortToEarn(
    currency,
    missing,
    rules.rewardConfig
  );
  const gap = t('shop.earn.missing', { amount: amountText(currency, missing) });
  const sentences = [
    gap,
    stages && t('shop.earn.stages', { count: stages }),
    sessions &&
      t(stages ? 'shop.earn.orSessions' : 'shop.earn.sessions', {
        count: sessions,
      }),
    !stages && !sessions && t('shop.earn.ask'),
  ];
  return (
    <Column>
      <ProgressBar
        fraction={standing[currency] / price}
        label={gap}
        color={AMOUNT_LOOK[currency].color}
      />
      <Text variant="small" color="textSecondary">
        {sentences.filter(Boolean).join(' ')}
      </Text>
    </Column>
  );
}
