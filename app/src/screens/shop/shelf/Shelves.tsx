import type { ShopItem } from '@gym/core/shop/schemas';
import type { Training } from '@gym/core/sync/predict';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column } from '../../../components/layout/Column';
import { EmptyState } from '../../../components/layout/EmptyState';
import { Heading } from '../../../components/ui/Heading';
import { Notice } from '../../../components/ui/Notice';
import { useT } from '../../../i18n/useT';
import { CheckoutSheet } from '../checkout/CheckoutSheet';
import { itemName } from '../itemLook';
import { ItemCard } from './ItemCard';
import { useBasket } from './useBasket';

interface Props {
  items: ShopItem[];
  training: Training;
}

export function Shelves({ items, training }: Props): ReactElement {
  const t = useT();
  const { basket, problem, choose, refuse, clear } = useBasket(training);
  const onSale = items.filter((item) => item.active);
  const shelves = [
    {
      title: t('shop.boosts'),
      goods: onSale.filter(({ kind }) => kind !== 'perk'),
    },
    {
      title: t('shop.perks'),
      goods: onSale.filter(({ kind }) => kind === 'perk'),
    },
  ].filter(({ goods }) => goods.length > 0);
  const isWithdrawn =
    problem && !onSale.some(({ id }) => id === problem.item.id);

  return (
    <>
      {isWithdrawn && (
        <Notice
          tone="bad"
          text={`${itemName(problem.item)}: ${problem.text}`}
        />
      )}
      {shelves.length === 0 && (
        <EmptyState
          icon="storefront"
          title={t('shop.empty.title')}
          message={t('shop.empty.message')}
        />
      )}
      {shelves.map(({ title, goods }) => (
        <Column key={title} gap="ms">
          <Heading title={title} />
          {goods.map((item) => (
            <View key={item.id} role="group" aria-label={itemName(item)}>
              <ItemCard
                item={item}
                training={training}
                problem={
                  problem?.item.id === item.id ? problem.text : undefined
                }
                onChoose={(offer) => choose(item, offer)}
              />
            </View>
          ))}
        </Column>
      ))}
      {basket && (
        <CheckoutSheet
          basket={basket}
          onRefused={(refusal) => refuse(basket.item, refusal)}
          onClosed={clear}
        />
      )}
    </>
  );
}
