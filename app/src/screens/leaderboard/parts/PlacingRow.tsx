import type { Board, Placing } from '@gym/core/people/api';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/ui/Avatar';
import { rowStyle } from '../../../components/ui/rowStyle';
import { RowText } from '../../../components/ui/RowText';
import { Text } from '../../../components/ui/Text';
import { formatNumber } from '../../../i18n/format';
import { useT } from '../../../i18n/useT';
import { colors, space } from '../../../theme';

const PODIUM = 3;

interface Props {
  placing: Placing;
  board: Board;
  isOwn: boolean;
}

export function PlacingRow({ placing, board, isOwn }: Props): ReactElement {
  const t = useT();
  const { displayName, rank, score } = placing;
  const isOnPodium = rank !== null && rank <= PODIUM && score > 0;
  const ownHint = t(rank === null ? 'people.unranked' : 'people.you');
  return (
    <View accessible style={[rowStyle, styles.row, isOwn && styles.own]}>
      <View style={styles.rank}>
        <Text variant="label" color={isOnPodium ? 'star' : 'textSecondary'}>
          {rank === null ? '–' : formatNumber(rank)}
        </Text>
      </View>
      <Avatar name={displayName} size={32} />
      <RowText title={displayName} hint={isOwn ? ownHint : undefined} />
      <Text variant="label">
        {t(board === 'activity' ? 'people.sessions' : 'common.xp', {
          count: score,
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: space.sm,
    paddingHorizontal: space.ms,
    borderWidth: 1,
    borderColor: colors.card,
  },
  own: { borderColor: colors.accentText },
  rank: { minWidth: space.lg, alignItems: 'center' },
});
