import type { Board, Placing } from '@gym/core/people/api';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/layout/EmptyState';
import { LoadMore } from '../../../components/layout/LoadMore';
import { useListInsets } from '../../../components/layout/useListInsets';
import { useT } from '../../../i18n/useT';
import type { Paging } from '../../../services/api/usePagedCall';
import { space } from '../../../theme';
import { PlacingRow } from './PlacingRow';

interface Props {
  rows: Placing[];
  board: Board;
  ownId: string | undefined;
  paging: Paging;
}

export function PlacingList({
  rows,
  board,
  ownId,
  paging,
}: Props): ReactElement {
  const t = useT();
  const insets = useListInsets();
  if (rows.every((row) => row.membershipId === ownId)) {
    return (
      <EmptyState
        icon="podium"
        title={t('people.alone.title')}
        message={t('people.alone.message')}
      />
    );
  }
  return (
    <FlashList
      tabIndex={0}
      data={rows}
      // Someone who moves between two reads can be on both pages; ranks cannot.
      keyExtractor={(row) => String(row.rank)}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={insets}
      onEndReached={paging.loadMore}
      ListFooterComponent={<LoadMore list={paging} />}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <PlacingRow
            placing={item}
            board={board}
            isOwn={item.membershipId === ownId}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: space.sm } });
