import { type Board, BOARDS, getLeaderboard } from '@gym/core/people/api';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Loadable } from '../../components/layout/Loadable';
import { Screen } from '../../components/layout/Screen';
import { useGutter } from '../../components/layout/useListInsets';
import { PillSelector } from '../../components/ui/PillSelector';
import { Text } from '../../components/ui/Text';
import { useT } from '../../i18n/useT';
import { usePagedCall } from '../../services/api/usePagedCall';
import { useStudio } from '../../store/account';
import { space } from '../../theme';
import { PlacingList } from './parts/PlacingList';
import { PlacingRow } from './parts/PlacingRow';

export function LeaderboardScreen(): ReactElement {
  const t = useT();
  const { studioId } = useStudio();
  const [board, setBoard] = useState<Board>('xp');
  const list = usePagedCall(
    getLeaderboard,
    { params: { studioId }, query: { board } },
    (reply) => reply.rows
  );
  const own = list.first?.own;
  return (
    <Screen title={t('common.tabs.Leaderboard')} scroll={false} padded={false}>
      <View style={[styles.pinned, { paddingHorizontal: useGutter() }]}>
        <PillSelector
          label={t('common.tabs.Leaderboard')}
          options={BOARDS.map((value) => ({
            value,
            label: t(`people.boards.${value}`),
          }))}
          value={board}
          onChange={setBoard}
        />
        <Text variant="caption" color="textSecondary">
          {t(`people.boardHints.${board}`)}
        </Text>
        {own && <PlacingRow placing={own} board={board} isOwn />}
      </View>
      <Loadable query={list}>
        {(rows) => (
          <PlacingList
            key={board}
            rows={rows}
            board={board}
            ownId={own?.membershipId}
            paging={list}
          />
        )}
      </Loadable>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinned: { gap: space.ms, paddingTop: space.sm, paddingBottom: space.md },
});
