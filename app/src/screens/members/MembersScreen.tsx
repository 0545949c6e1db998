import { LIMITS } from '@gym/core/api/limits';
import { listMembers } from '@gym/core/members/api';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SearchField } from '../../components/form/SearchField';
import { Column } from '../../components/layout/Column';
import { EmptyState } from '../../components/layout/EmptyState';
import { Loadable } from '../../components/layout/Loadable';
import { LoadMore } from '../../components/layout/LoadMore';
import { Screen } from '../../components/layout/Screen';
import { useListInsets } from '../../components/layout/useListInsets';
import { useDebounced } from '../../hooks/useDebounced';
import { useT } from '../../i18n/useT';
import { useNav } from '../../navigation/useNav';
import { usePagedCall } from '../../services/api/usePagedCall';
import { useStudio } from '../../store/account';
import { space } from '../../theme';
import { MemberLine } from './parts/MemberLine';

export function MembersScreen(): ReactElement {
  const t = useT();
  const nav = useNav();
  const { studioId } = useStudio();
  const insets = useListInsets();
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const list = usePagedCall(
    listMembers,
    { params: { studioId }, query: { search } },
    (page) => page.members,
    { keepPrevious: true }
  );
  return (
    <Screen title={t('members.title')} scroll={false} padded={false}>
      <Column style={[insets, styles.search]}>
        <SearchField
          label={t('members.search')}
          value={typed}
          maxLength={LIMITS.titleChars}
          onChange={setTyped}
        />
      </Column>
      <FlashList
        tabIndex={0}
        data={list.data}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={insets}
        onEndReached={list.loadMore}
        renderItem={({ item }) => (
          <Column style={styles.row}>
            <MemberLine
              member={item}
              onPress={() => nav.go('Member', { membershipId: item.id })}
            />
          </Column>
        )}
        ListFooterComponent={<LoadMore list={list} />}
        ListEmptyComponent={
          <Loadable query={list}>
            {() => <EmptyState icon="search" title={t('members.noMatch')} />}
          </Loadable>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: space.sm, paddingBottom: space.md },
  row: { paddingBottom: space.sm },
});
