import { getMember, getMemberLedger } from '@gym/core/members/api';
import type { ReactElement } from 'react';

import { Loadable } from '../../components/layout/Loadable';
import { Screen } from '../../components/layout/Screen';
import { useT } from '../../i18n/useT';
import { useParams } from '../../navigation/useNav';
import { useCall } from '../../services/api/useCall';
import { usePagedCall } from '../../services/api/usePagedCall';
import { useStudio } from '../../store/account';
import { LedgerList } from '../shop/ledger/LedgerList';
import { MemberSummary } from './parts/MemberSummary';

export function MemberScreen(): ReactElement {
  const t = useT();
  const { membershipId } = useParams('Member');
  const params = { studioId: useStudio().studioId, membershipId };
  const details = useCall(getMember, { params });
  const ledger = usePagedCall(
    getMemberLedger,
    { params, query: {} },
    (page) => page.entries
  );
  return (
    <Screen title={t('common.roles.member')} scroll={false} padded={false}>
      <Loadable query={details}>
        {(data) => (
          <LedgerList list={ledger} header={<MemberSummary {...data} />} />
        )}
      </Loadable>
    </Screen>
  );
}
