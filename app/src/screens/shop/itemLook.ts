import type { ItemKind, ShopItem } from '@gym/core/shop/schemas';

import type { IconName } from '../../components/ui/Icon';
import { t } from '../../i18n/translate';
import type { ColorName } from '../../theme';

export const ITEM_LOOK: Record<ItemKind, { icon: IconName; color: ColorName }> =
  {
    gateSkip: { icon: 'key', color: 'star' },
    streakFreeze: { icon: 'snow', color: 'freeze' },
    heartRefill: { icon: 'heart', color: 'heart' },
    perk: { icon: 'gift', color: 'accentText' },
  };

export function itemName({
  kind,
  title,
}: Pick<ShopItem, 'kind' | 'title'>): string {
  return title ?? t(`shop.kinds.${kind}`);
}

export function itemEffect({ kind, description }: ShopItem): string {
  return description ?? t(`shop.effects.${kind}`);
}

export function stockText({ stock }: ShopItem): string | undefined {
  if (stock === null) return undefined;
  return stock === 0 ? t('shop.soldOut') : t('shop.left', { count: stock });
}
