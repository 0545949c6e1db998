import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { PillSelector } from '../../components/ui/PillSelector';
import { useT } from '../../i18n/useT';
import { useNav, useParams } from '../../navigation/useNav';
import { OwnLedger } from './wallet/OwnLedger';
import { OwnVouchers } from './wallet/OwnVouchers';

const TABS = ['vouchers', 'history'] as const;

export function WalletScreen(): ReactElement {
  const t = useT();
  const nav = useNav();
  const showsHistory = useParams('Wallet').tab === 'history';
  const tabs = (
    <PillSelector
      label={t('shop.wallet.title')}
      options={TABS.map((value) => ({
        value,
        label: t(`shop.wallet.${value}`),
      }))}
      value={showsHistory ? 'history' : 'vouchers'}
      onChange={(tab) => nav.setParams({ tab })}
    />
  );
  return (
    <Screen
      title={t('shop.wallet.title')}
      scroll={!showsHistory}
      padded={!showsHistory}
    >
      {showsHistory ? (
        <OwnLedger tabs={tabs} />
      ) : (
        <>
          {tabs}
          <OwnVouchers />
        </>
      )}
    </Screen>
  );
}
