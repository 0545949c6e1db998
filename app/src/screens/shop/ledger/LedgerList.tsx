import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../../../components/layout/Column';
import { EmptyState } from '../../../components/layout/EmptyState';
import { Loadable } from '../../../components/layout/Loadable';
import { LoadMore } from '../../../components/layout/LoadMore';
import { useListInsets } from '../../../components/layout/useListInsets';
import { Text } from '../../../components/ui/Text';
import { formatDate } from '../../../i18n/format';
import { useT } from '../../../i18n/useT';
import type { PagedList } from '../../../services/api/usePagedCall';
import { useStudio } from '../../../store/account';
import { space } from '../../../theme';
import { type LedgerLine, LedgerRow } from './LedgerRow';

interface Props {
  list: PagedList<LedgerLine, unknown>;
  /** The part of the page that scrolls away above the entries. */
  header?: ReactElement;
}

export function LedgerList({ list, header }: Props): ReactElement {
  const t = useT();
  const { timeZone } = useStudio().studio;
  const dateOf = (entry?: LedgerLine): string | undefined =>
    entry && formatDate(entry.at, timeZone);
  return (
    <FlashList
      tabIndex={0}
      data={list.data}
      keyExtractor={(entry) => String(entry.id)}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={useListInsets()}
      onEndReached={list.loadMore}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.spaced}
      ListEmptyComponent={
        <Loadable query={list}>
          {() => (
            <EmptyState
              icon="receipt"
              title={t('shop.ledger.empty.title')}
              message={t('shop.ledger.empty.message')}
            />
          )}
        </Loadable>
      }
      ListFooterComponent={<LoadMore list={list} />}
      renderItem={({ item, index }) => (
        <Column style={styles.spaced}>
          {dateOf(item) !== dateOf(list.data?.[index - 1]) && (
            <Text variant="label" color="textSecondary" style={styles.spaced}>
              {dateOf(item)}
            </Text>
          )}
          <LedgerRow entry={item} timeZone={timeZone} />
        </Column>
      )}
    />
  );
}

const styles = StyleSheet.create({
  spaced: { paddingTop: space.sm },
});
