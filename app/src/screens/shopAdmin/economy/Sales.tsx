import type { Economy } from '@gym/core/shop/api';
import type { ReactElement } from 'react';

import { Column } from '../../../components/layout/Column';
import { IconDisc } from '../../../components/ui/IconDisc';
import { LinkRow } from '../../../components/ui/LinkRow';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { useT } from '../../../i18n/useT';
import { ITEM_LOOK, itemName } from '../../shop/itemLook';
import { totalText } from '../../shop/priceText';

export function Sales({ sales }: Pick<Economy, 'sales'>): ReactElement {
  const t = useT();
  if (sales.length === 0)
    return <Notice text={t('shopAdmin.economy.noSales')} />;
  return (
    <Column>
      {sales.map(({ shopItemId, kind, title, count, spent }) => (
        <LinkRow
          key={shopItemId ?? 'gates'}
          left={
            kind ? (
              <IconDisc
                name={ITEM_LOOK[kind].icon}
                color={ITEM_LOOK[kind].color}
              />
            ) : (
              <IconDisc name="lock-open" />
            )
          }
          title={
            kind ? itemName({ kind, title }) : t('shopAdmin.economy.gates')
          }
          hint={totalText(spent)}
          right={
            <Text variant="heading" color="accentText">
              {t('shopAdmin.economy.sold', { count })}
            </Text>
          }
        />
      ))}
    </Column>
  );
}
