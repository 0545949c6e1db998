import { Refusal } from '@gym/core/api/refusals';
import type { Balances, GateOnPath, Offer } from '@gym/core/shop/offers';
import type { ShopItem } from '@gym/core/shop/schemas';
import { type ReactElement, useState } from 'react';

import { Column } from '../../../components/layout/Column';
import { Sheet } from '../../../components/layout/Sheet';
import { Button } from '../../../components/ui/Button';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Text } from '../../../components/ui/Text';
import { useT } from '../../../i18n/useT';
import { useNav } from '../../../navigation/useNav';
import { isRefusal } from '../../../services/api/errors';
import { ChoiceRow } from '../ChoiceRow';
import { itemEffect, itemName } from '../itemLook';
import { priceText } from '../priceText';
import { Bill } from './Bill';
import { CheckoutError } from './CheckoutError';
import { ReceiptView } from './ReceiptView';
import { sendOrder } from './sendOrder';
import { useCheckout } from './useCheckout';

/** What the member saw when they tapped. A later price is never charged unseen. */
export interface Basket {
  item: ShopItem;
  offer: Offer;
  balances: Balances;
  /** For a gate skip, the gates to choose from. */
  gates: GateOnPath[];
}

interface Props {
  basket: Basket;
  onRefused: (refusal: Refusal) => void;
  onClosed: () => void;
}

export function CheckoutSheet({
  basket,
  onRefused,
  onClosed,
}: Props): ReactElement {
  const t = useT();
  const nav = useNav();
  const { item, offer, balances, gates } = basket;
  const [exit, setExit] = useState<'shop' | 'map'>();
  const [targetStageId, setTarget] = useState(gates[0]?.stage.id);
  const checkout = useCheckout(sendOrder);
  const receipt = checkout.data;

  function buy(): void {
    checkout.mutate(
      { ...offer, targetStageId },
      {
        onError(error) {
          if (!isRefusal(error)) return;
          onRefused(error);
          setExit('shop');
        },
      }
    );
  }

  return (
    <Sheet
      open={!exit}
      title={itemName(item)}
      onClose={() => setExit('shop')}
      onClosed={() => {
        onClosed();
        if (exit === 'map') nav.go('Home');
      }}
    >
      {receipt ? (
        <>
          <ReceiptView item={item} receipt={receipt} />
          <Button
            label={t(targetStageId ? 'shop.receipt.toMap' : 'common.done')}
            onPress={() => setExit(targetStageId ? 'map' : 'shop')}
          />
        </>
      ) : (
        <>
          <Text color="textSecondary">{itemEffect(item)}</Text>
          {gates.length > 0 && (
            <Column
              role="radiogroup"
              aria-label={t('shop.checkout.chooseGate')}
            >
              {gates.map(({ stage, path }) => (
                <ChoiceRow
                  key={stage.id}
                  title={stage.title}
                  hint={path.title}
                  left={<IconDisc name="lock-closed" />}
                  chosen={stage.id === targetStageId}
                  onPress={() => setTarget(stage.id)}
                />
              ))}
            </Column>
          )}
          <Bill offer={offer} balances={balances} />
          <CheckoutError error={checkout.error} />
          <Button
            label={
              offer.price === 0
                ? t('shop.checkout.take')
                : t('shop.checkout.buy', { price: priceText(offer) })
            }
            busy={checkout.isPending}
            onPress={buy}
          />
        </>
      )}
    </Sheet>
  );
}
