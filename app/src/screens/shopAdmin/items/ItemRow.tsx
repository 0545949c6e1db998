import { itemOffers } from '@gym/core/shop/offers';
import type { ShopItem } from '@gym/core/shop/schemas';
import type { ReactElement } from 'react';

import { IconDisc } from '../../../components/ui/IconDisc';
import { LinkRow } from '../../../components/ui/LinkRow';
import { useT } from '../../../i18n/useT';
import { useNav } from '../../../navigation/useNav';
import { ITEM_LOOK, itemName, stockText } from '../../shop/itemLook';
import { choiceText } from '../../shop/priceText';

export function ItemRow({ item }: { item: ShopItem }): ReactElement {
  const t = useT();
  const nav = useNav();
  const { icon, color } = ITEM_LOOK[item.kind];
  const facts = [
    item.active ? choiceText(itemOffers(item)) : t('shopAdmin.items.inactive'),
    stockText(item),
  ];
  return (
    <LinkRow
      left={
        <IconDisc
          name={item.active ? icon : 'eye-off'}
          color={item.active ? color : 'textMuted'}
        />
      }
      title={itemName(item)}
      hint={facts.filter(Boolean).join(' · ')}
      onPress={() => nav.go('ShopItemForm', { itemId: item.id })}
    />
  );
}
