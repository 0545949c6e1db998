import type { Receipt } from '@gym/core/shop/api';
import { CURRENCIES, type ShopItem } from '@gym/core/shop/schemas';
import type { ReactElement } from 'react';

import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { AmountPill } from '../../../components/ui/AmountPill';
import { FadeIn } from '../../../components/ui/FadeIn';
import { IconDisc } from '../../../components/ui/IconDisc';
import { LinkRow } from '../../../components/ui/LinkRow';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { useT } from '../../../i18n/useT';
import { VoucherTicket } from '../wallet/VoucherTicket';

interface Props {
  item: ShopItem;
  receipt: Receipt;
}

export function ReceiptView({ item, receipt }: Props): ReactElement {
  const t = useT();
  const { purchase, membership, repeated } = receipt;
  return (
    <FadeIn>
      <Column gap="md">
        <Column align="center" aria-live="polite">
          <IconDisc name="checkmark" color="good" size={72} />
          <Text variant="heading" center>
            {t(`shop.receipt.${item.kind}`)}
          </Text>
        </Column>
        {repeated && <Notice text={t('shop.receipt.repeated')} />}
        {purchase.voucher && <VoucherTicket voucher={purchase.voucher} />}
        <LinkRow
          title={t('shop.receipt.balance')}
          right={
            <Row>
              {CURRENCIES.map((currency) => (
                <AmountPill
                  key={currency}
                  kind={currency}
                  amount={membership[currency]}
                />
              ))}
            </Row>
          }
        />
      </Column>
    </FadeIn>
  );
}
