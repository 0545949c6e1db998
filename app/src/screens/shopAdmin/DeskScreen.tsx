import { LIMITS } from '@gym/core/api/limits';
import { findVouchers } from '@gym/core/shop/voucherApi';
import { SECOND_MS } from '@gym/core/time/days';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SearchField } from '../../components/form/SearchField';
import { Column } from '../../components/layout/Column';
import { EmptyState } from '../../components/layout/EmptyState';
import { Loadable } from '../../components/layout/Loadable';
import { LoadMore } from '../../components/layout/LoadMore';
import { Screen } from '../../components/layout/Screen';
import { useListInsets } from '../../components/layout/useListInsets';
import { PillSelector } from '../../components/ui/PillSelector';
import { useDebounced } from '../../hooks/useDebounced';
import { useIsShown } from '../../hooks/useIsShown';
import { useT } from '../../i18n/useT';
import { usePagedCall } from '../../services/api/usePagedCall';
import { useStudio } from '../../store/account';
import { space } from '../../theme';
import { DeskCard } from './desk/DeskCard';

const STATES = ['open', 'closed'] as const;
// The desk's screen stays open all day, and members buy while they queue.
const REFRESH_MS = 10 * SECOND_MS;

export function DeskScreen(): ReactElement {
  const t = useT();
  const { studioId } = useStudio();
  const insets = useListInsets();
  const [typed, setTyped] = useState('');
  const [state, setState] = useState<(typeof STATES)[number]>('open');
  const search = useDebounced(typed.trim());
  // A search also finds used vouchers, to answer someone who shows one again.
  const list = usePagedCall(
    findVouchers,
    { params: { studioId }, query: search ? { search } : { state } },
    (page) => page.vouchers,
    { keepPrevious: true }
  );

  const { refetch } = list;
  const isShown = useIsShown();
  useEffect(() => {
    if (!isShown) return undefined;
    const timer = setInterval(() => void refetch(), REFRESH_MS);
    return () => clearInterval(timer);
  }, [isShown, refetch]);

  const nothing = search ? 'noMatch' : 'none';
  return (
    <Screen title={t('shopAdmin.desk.title')} scroll={false} padded={false}>
      <Column gap="ms" style={[insets, styles.filters]}>
        <SearchField
          label={t('shopAdmin.desk.search')}
          value={typed}
          maxLength={LIMITS.titleChars}
          onChange={setTyped}
        />
        {!search && (
          <PillSelector
            label={t('shopAdmin.desk.title')}
            options={STATES.map((value) => ({
              value,
              label: t(`shopAdmin.desk.${value}`),
            }))}
            value={state}
            onChange={setState}
          />
        )}
      </Column>
      <FlashList
        tabIndex={0}
        data={list.data}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={insets}
        onEndReached={list.loadMore}
        renderItem={({ item }) => <DeskCard key={item.code} voucher={item} />}
        ListFooterComponent={<LoadMore list={list} />}
        ListEmptyComponent={
          <Loadable query={list}>
            {() => (
              <EmptyState
                icon={search ? 'search' : 'ticket'}
                title={t(`shopAdmin.desk.${nothing}.title`)}
                message={t(`shopAdmin.desk.${nothing}.message`)}
              />
            )}
          </Loadable>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: space.sm, paddingBottom: space.md },
});
