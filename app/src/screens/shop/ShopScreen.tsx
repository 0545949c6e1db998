import { type ReactElement, useEffect } from 'react';

import { Column } from '../../components/layout/Column';
import { Loadable } from '../../components/layout/Loadable';
import { Screen } from '../../components/layout/Screen';
import { LinkRow } from '../../components/ui/LinkRow';
import { useIsShown } from '../../hooks/useIsShown';
import { useT } from '../../i18n/useT';
import { useNav } from '../../navigation/useNav';
import { useSyncStatus, useTraining } from '../../store/training';
import { syncNow, syncSoon } from '../../store/trainingSync';
import { BalanceTiles } from './shelf/BalanceTiles';
import { Shelves } from './shelf/Shelves';
import { useOpenVouchers, useShop } from './useShop';

export function ShopScreen(): ReactElement {
  const t = useT();
  const nav = useNav();
  const shop = useShop();
  const training = useTraining();
  const { error } = useSyncStatus();
  const waiting = useOpenVouchers().data?.vouchers.length ?? 0;

  // A refund or a class may have changed the balance since the last sync.
  const isShown = useIsShown();
  useEffect(() => {
    if (isShown) syncSoon();
  }, [isShown]);

  return (
    <Screen
      title={t('shop.title')}
      onRefresh={() => Promise.all([shop.refetch(), syncNow()])}
    >
      <Loadable
        query={{ data: training ?? undefined, error, refetch: syncSoon }}
      >
        {(loaded) => (
          <>
            <Column>
              <BalanceTiles training={loaded} />
              <LinkRow
                icon={waiting > 0 ? 'ticket' : 'wallet'}
                title={t('shop.wallet.title')}
                hint={
                  waiting > 0
                    ? t('shop.wallet.waiting', { count: waiting })
                    : t('shop.wallet.hint')
                }
                onPress={() =>
                  nav.go('Wallet', {
                    tab: waiting > 0 ? 'vouchers' : 'history',
                  })
                }
              />
            </Column>
            <Loadable query={shop}>
              {({ items }) => <Shelves items={items} training={loaded} />}
            </Loadable>
          </>
        )}
      </Loadable>
    </Screen>
  );
}
