import { ITEM_KINDS, type ShopItem } from '@gym/core/shop/schemas';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormNumber } from '../../../components/form/FormNumber';
import { FormText } from '../../../components/form/FormText';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Screen } from '../../../components/layout/Screen';
import { Button } from '../../../components/ui/Button';
import { ErrorNotice } from '../../../components/ui/ErrorNotice';
import { IconButton } from '../../../components/ui/IconButton';
import { IconDisc } from '../../../components/ui/IconDisc';
import { LinkRow } from '../../../components/ui/LinkRow';
import { PillSelector } from '../../../components/ui/PillSelector';
import { Text } from '../../../components/ui/Text';
import { ToggleRow } from '../../../components/ui/ToggleRow';
import { useT } from '../../../i18n/useT';
import { ITEM_LOOK } from '../../shop/itemLook';
import { useItemForm } from './useItemForm';

const KINDS = [...ITEM_KINDS].reverse();

interface Props {
  /** Absent for a new one. */
  item?: ShopItem;
  maxHearts: number;
}

export function ItemForm({ item, maxHearts }: Props): ReactElement {
  const t = useT();
  const { form, isBusy, error, changeKind, save, remove } = useItemForm(
    item,
    maxHearts
  );
  const { control } = form;
  const [kind, active] = useWatch({ control, name: ['kind', 'active'] });
  const takesHearts = kind !== 'heartRefill';

  return (
    <Screen
      title={t(item ? 'shopAdmin.form.edit' : 'shopAdmin.form.create')}
      action={
        item && (
          <IconButton
            icon="trash-outline"
            label={t('common.delete')}
            onPress={remove}
          />
        )
      }
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={t('common.save')} busy={isBusy} onPress={save} />
        </>
      }
    >
      {!item && (
        <PillSelector
          label={t('shopAdmin.form.kind')}
          options={KINDS.map((value) => ({
            value,
            label: t(`shop.kinds.${value}`),
          }))}
          value={kind}
          onChange={(tapped) => tapped !== kind && changeKind(tapped)}
        />
      )}
      {kind === 'perk' ? (
        <>
          <FormText
            control={control}
            name="title"
            label={t('shopAdmin.form.title')}
            placeholder={t('shopAdmin.form.titleExample')}
          />
          <FormText
            control={control}
            name="description"
            label={t('shopAdmin.form.description')}
            placeholder={t('common.optional')}
          />
        </>
      ) : (
        <LinkRow
          left={
            <IconDisc
              name={ITEM_LOOK[kind].icon}
              color={ITEM_LOOK[kind].color}
            />
          }
          title={t(`shop.kinds.${kind}`)}
          hint={t(`shop.effects.${kind}`)}
        />
      )}
      <Column>
        <Row gap="ms" align="flex-start" wrap>
          <FormNumber
            control={control}
            name="priceStars"
            icon="star"
            label={t('shopAdmin.form.priceStars')}
            style={styles.price}
          />
          {takesHearts && (
            <FormNumber
              control={control}
              name="priceHearts"
              icon="heart"
              label={t('shopAdmin.form.priceHearts')}
              style={styles.price}
            />
          )}
        </Row>
        <Text variant="caption" color="textSecondary">
          {t(
            takesHearts
              ? 'shopAdmin.form.priceHint'
              : 'shopAdmin.form.starsOnly'
          )}
        </Text>
      </Column>
      {(kind === 'perk' || item?.stock != null) && (
        <FormNumber
          control={control}
          name="stock"
          label={t('shopAdmin.form.stock')}
          hint={t('shopAdmin.form.stockHint')}
        />
      )}
      <ToggleRow
        label={t('shopAdmin.form.active')}
        hint={t('shopAdmin.form.activeHint')}
        value={active}
        onChange={(value) =>
          form.setValue('active', value, { shouldDirty: true })
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  price: { flexGrow: 1, flexBasis: 130 },
});
