import type { ReactElement } from 'react';

import { Column } from '../../components/layout/Column';
import { Loadable } from '../../components/layout/Loadable';
import { Screen } from '../../components/layout/Screen';
import { AddCard } from '../../components/ui/AddCard';
import { Heading } from '../../components/ui/Heading';
import { Notice } from '../../components/ui/Notice';
import { useT } from '../../i18n/useT';
import { useNav } from '../../navigation/useNav';
import { useShop } from '../shop/useShop';
import { ItemRow } from './items/ItemRow';

export function ShopItemsScreen(): ReactElement {
  const t = useT();
  const nav = useNav();
  const shop = useShop();
  return (
    <Screen title={t('shopAdmin.items.title')} onRefresh={shop.refetch}>
      <Loadable query={shop}>
        {({ items }) => {
          const perks = items.filter(({ kind }) => kind === 'perk');
          const boosts = items.filter(({ kind }) => kind !== 'perk');
          return (
            <Column>
              <AddCard
                label={t('shopAdmin.items.add')}
                onPress={() => nav.go('ShopItemForm')}
              />
              <Heading title={t('shopAdmin.items.perks')} />
              {perks.length === 0 && (
                <Notice text={t('shopAdmin.items.noPerks')} />
              )}
              {perks.map((item) => (
                <ItemRow key={item.id} item={item} />
              ))}
              {boosts.length > 0 && <Heading title={t('shop.boosts')} />}
              {boosts.map((item) => (
                <ItemRow key={item.id} item={item} />
              ))}
            </Column>
          );
        }}
      </Loadable>
    </Screen>
  );
}
