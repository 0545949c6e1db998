import { listOwnVouchers } from '@gym/core/shop/voucherApi';
import { SECOND_MS } from '@gym/core/time/days';
import { type ReactElement, useEffect } from 'react';

import { Column } from '../../../components/layout/Column';
import { EmptyState } from '../../../components/layout/EmptyState';
import { Loadable } from '../../../components/layout/Loadable';
import { LoadMore } from '../../../components/layout/LoadMore';
import { Heading } from '../../../components/ui/Heading';
import { IconDisc } from '../../../components/ui/IconDisc';
import { LinkRow } from '../../../components/ui/LinkRow';
import { useT } from '../../../i18n/useT';
import { useNav } from '../../../navigation/useNav';
import { usePagedCall } from '../../../services/api/usePagedCall';
import { useStudio } from '../../../store/account';
import { useOpenVouchers } from '../useShop';
import { voucherHistory } from './voucherText';
import { VoucherTicket } from './VoucherTicket';

// So that the ticket leaves the screen while the member still stands at the desk.
const REFRESH_MS = 5 * SECOND_MS;

export function OwnVouchers(): ReactElement {
  const t = useT();
  const nav = useNav();
  const { studioId, studio } = useStudio();
  const open = useOpenVouchers(REFRESH_MS);
  const closed = usePagedCall(
    listOwnVouchers,
    { params: { studioId }, query: { state: 'closed' } },
    (page) => page.vouchers
  );

  const { refetch } = closed;
  const openCount = open.data?.vouchers.length;
  useEffect(() => void refetch(), [openCount, refetch]);

  return (
    <>
      <Loadable
        query={open}
        empty={({ vouchers }) =>
          vouchers.length === 0 && (
            <EmptyState
              icon="ticket"
              title={t('shop.wallet.none.title')}
              message={t('shop.wallet.none.message')}
              action={{
                label: t('shop.gate.toShop'),
                onPress: () => nav.go('Shop'),
              }}
            />
          )
        }
      >
        {({ vouchers }) =>
          vouchers.map((each) => (
            <VoucherTicket key={each.code} voucher={each} />
          ))
        }
      </Loadable>
      {closed.data?.length ? (
        <Column>
          <Heading title={t('shop.wallet.earlier')} />
          {closed.data.map((each) => (
            <LinkRow
              key={each.code}
              left={
                <IconDisc
                  name={each.status === 'refunded' ? 'arrow-undo' : 'checkmark'}
                  color="textSecondary"
                />
              }
              title={each.title}
              hint={voucherHistory(each, studio.timeZone)}
            />
          ))}
          <LoadMore list={closed} />
        </Column>
      ) : null}
    </>
  );
}
