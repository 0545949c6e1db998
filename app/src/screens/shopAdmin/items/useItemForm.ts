import { deleteShopItem, saveShopItem } from '@gym/core/shop/api';
import {
  type ItemInput,
  itemInput,
  type ItemKind,
  type ShopItem,
} from '@gym/core/shop/schemas';
import { STARTER_ITEMS } from '@gym/core/shop/starterItems';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useZodForm } from '../../../components/form/useZodForm';
import { confirm } from '../../../components/ui/confirm';
import { showToast } from '../../../components/ui/toast';
import { useT } from '../../../i18n/useT';
import { useLeaveGuard } from '../../../navigation/useLeaveGuard';
import { useNav } from '../../../navigation/useNav';
import { useCommand } from '../../../services/api/useCommand';
import { useStudio } from '../../../store/account';
import { newId } from '../../../utils/newId';
import { itemName } from '../../shop/itemLook';

const NEW_PERK: ItemInput = {
  kind: 'perk',
  title: '',
  description: '',
  priceStars: 10,
  priceHearts: 0,
  stock: null,
  active: true,
};

export interface ItemFormState {
  form: UseFormReturn<ItemInput>;
  isBusy: boolean;
  error: unknown;
  changeKind: (kind: ItemKind) => void;
  save: () => void;
  remove: () => void;
}

export function useItemForm(
  item: ShopItem | undefined,
  maxHearts: number
): ItemFormState {
  const t = useT();
  const nav = useNav();
  const { studioId } = useStudio();
  // Made once, so that saving again after a lost reply makes no second item.
  const [itemId] = useState(() => item?.id ?? newId());
  const params = { studioId, itemId };
  const schema = itemInput.refine(
    ({ priceHearts }) => priceHearts <= maxHearts,
    {
      path: ['priceHearts'],
      error: t('shopAdmin.form.heartCap', { max: maxHearts }),
    }
  );
  const form = useZodForm(
    schema,
    item ? { ...item, description: item.description ?? '' } : NEW_PERK
  );
  const { isDirty, dirtyFields } = form.formState;
  const allowLeaving = useLeaveGuard(isDirty);
  const saving = useCommand(saveShopItem);
  const deleting = useCommand(deleteShopItem);

  function leave(): void {
    allowLeaving();
    nav.backTo('ShopItems');
  }

  function changeKind(kind: ItemKind): void {
    const starter = STARTER_ITEMS.find((each) => each.kind === kind);
    const values = starter
      ? { ...NEW_PERK, ...starter, title: null }
      : NEW_PERK;
    form.reset(values, { keepDefaultValues: true });
  }

  const save = form.handleSubmit(({ stock, ...fields }) => {
    // An untouched stock is not sent: some may have sold while the form was open.
    const body = !item || dirtyFields.stock ? { ...fields, stock } : fields;
    saving.mutate(
      { params, body },
      {
        onSuccess() {
          showToast(t('common.saved'));
          leave();
        },
      }
    );
  });

  async function remove(): Promise<void> {
    if (!item) return;
    const isSure = await confirm({
      title: t('shopAdmin.form.delete', { item: itemName(item) }),
      message: t('shopAdmin.form.purchasesStay'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isSure) deleting.mutate({ params }, { onSuccess: leave });
  }

  return {
    form,
    isBusy: saving.isPending || deleting.isPending,
    error: saving.error ?? deleting.error,
    changeKind,
    save: () => void save(),
    remove: () => void remove(),
  };
}
