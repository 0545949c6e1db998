import { LIMITS } from '@gym/core/api/limits';
import type { ShopItem } from '@gym/core/shop/schemas';
import { type ReactElement, useState } from 'react';

import { EmptyState } from '../../components/layout/EmptyState';
import { Loadable } from '../../components/layout/Loadable';
import { Screen } from '../../components/layout/Screen';
import { Spinner } from '../../components/ui/Spinner';
import { refusalText } from '../../i18n/refusalText';
import { useT } from '../../i18n/useT';
import { useParams } from '../../navigation/useNav';
import { useTraining } from '../../store/training';
import { useShop } from '../shop/useShop';
import { ItemForm } from './items/ItemForm';

export function ShopItemScreen(): ReactElement {
  const t = useT();
  const { itemId } = useParams('ShopItemForm');
  const shop = useShop();
  const maxHearts = useTraining()?.rules.rewardConfig.maxHearts ?? LIMITS.price;

  // The form starts from a fresh read, and stays whatever later reads bring.
  const [item, setItem] = useState<ShopItem>();
  const found = shop.data?.items.find(({ id }) => id === itemId);
  if (!item && found && !shop.isFetching) setItem(found);

  if (item || !itemId) return <ItemForm item={item} maxHearts={maxHearts} />;
  return (
    <Screen title={t('shopAdmin.form.edit')}>
      <Loadable query={shop}>
        {() =>
          shop.isFetching ? (
            <Spinner />
          ) : (
            <EmptyState icon="pricetags" title={refusalText('not_found')} />
          )
        }
      </Loadable>
    </Screen>
  );
}
