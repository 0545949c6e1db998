import type { EntryState } from '@gym/core/paths/status';
import {
  bestOffer,
  gateOffers,
  type Offer,
  shortfall,
} from '@gym/core/shop/offers';
import type { Training } from '@gym/core/sync/predict';
import { type ReactElement, useState } from 'react';

import { Column } from '../../../components/layout/Column';
import { ConnectionBanner } from '../../../components/layout/ConnectionBanner';
import { AMOUNT_LOOK } from '../../../components/ui/amountLook';
import { Button } from '../../../components/ui/Button';
import { Heading } from '../../../components/ui/Heading';
import { IconDisc } from '../../../components/ui/IconDisc';
import { showToast } from '../../../components/ui/toast';
import { useT } from '../../../i18n/useT';
import { useOnline } from '../../../services/api/connection';
import { CheckoutError } from '../checkout/CheckoutError';
import { sendOrder } from '../checkout/sendOrder';
import { useCheckout } from '../checkout/useCheckout';
import { ChoiceRow } from '../ChoiceRow';
import { EarnHint } from '../EarnHint';
import { ITEM_LOOK } from '../itemLook';
import { amountText, priceText } from '../priceText';
import { useShop } from '../useShop';

interface Props {
  gate: EntryState['stage'];
  training: Training;
  onOpened: () => void;
}

function keyOf({ shopItemId, currency }: Offer): string {
  return `${shopItemId}/${currency}`;
}

export function GatePayment({
  gate,
  training,
  onOpened,
}: Props): ReactElement | null {
  const t = useT();
  const online = useOnline();
  const { standing } = training;
  // Until the shop has loaded, the gate's own costs can already be paid.
  const offers = gateOffers(gate, useShop().data?.items ?? []);
  const [chosenKey, setChosenKey] = useState<string>();
  const checkout = useCheckout(sendOrder);
  const chosen =
    offers.find((offer) => keyOf(offer) === chosenKey) ??
    bestOffer(offers, standing);
  if (!chosen) return null;

  const unlock = (): void =>
    checkout.mutate(
      { ...chosen, targetStageId: gate.id },
      {
        onSuccess({ membership, purchase: { currency } }) {
          const amount = amountText(currency, membership[currency]);
          showToast(t('shop.gate.opened', { amount }));
          onOpened();
        },
      }
    );

  return (
    <>
      <Heading title={t('shop.gate.pay')} />
      <Column role="radiogroup" aria-label={t('shop.gate.pay')}>
        {offers.map((offer) => {
          const { icon, color } = offer.shopItemId
            ? ITEM_LOOK.gateSkip
            : AMOUNT_LOOK[offer.currency];
          const amount = amountText(offer.currency, standing[offer.currency]);
          const balance = t('shop.gate.youHave', { amount });
          return (
            <ChoiceRow
              key={keyOf(offer)}
              title={priceText(offer)}
              hint={
                offer.shopItemId
                  ? `${t('shop.kinds.gateSkip')} · ${balance}`
                  : balance
              }
              left={<IconDisc name={icon} color={color} />}
              chosen={offer === chosen}
              onPress={() => {
                setChosenKey(keyOf(offer));
                if (!checkout.isPending) checkout.reset();
              }}
            />
          );
        })}
      </Column>
      <EarnHint offer={chosen} training={training} />
      {!online && <ConnectionBanner />}
      <CheckoutError error={checkout.error} />
      <Button
        label={
          chosen.price === 0
            ? t('shop.gate.unlockFree')
            : t('shop.gate.unlock', { price: priceText(chosen) })
        }
        icon="lock-open"
        variant={shortfall(chosen, standing) === 0 ? 'primary' : 'secondary'}
        busy={checkout.isPending}
        disabled={!online}
        onPress={unlock}
      />
    </>
  );
}
