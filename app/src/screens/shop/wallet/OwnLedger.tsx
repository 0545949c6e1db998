import { getLedger } from '@gym/core/rewards/api';
import type { ReactElement, ReactNode } from 'react';

import { Column } from '../../../components/layout/Column';
import { Notice } from '../../../components/ui/Notice';
import { useT } from '../../../i18n/useT';
import { usePagedCall } from '../../../services/api/usePagedCall';
import { useStudio } from '../../../store/account';
import { useTraining } from '../../../store/training';
import { LedgerList } from '../ledger/LedgerList';
import { BalanceTiles } from '../shelf/BalanceTiles';

export function OwnLedger({ tabs }: { tabs: ReactNode }): ReactElement {
  const t = useT();
  const { studioId } = useStudio();
  const training = useTraining();
  const list = usePagedCall(
    getLedger,
    { params: { studioId }, query: {} },
    (page) => page.entries
  );
  return (
    <LedgerList
      list={list}
      header={
        <Column gap="md">
          {tabs}
          {training && <BalanceTiles training={training} />}
          {training?.waiting ? <Notice text={t('shop.wallet.unsent')} /> : null}
        </Column>
      }
    />
  );
}
