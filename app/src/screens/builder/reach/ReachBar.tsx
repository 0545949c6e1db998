import type { EntryReach } from '@gym/core/builder/api';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Text } from '../../../components/ui/Text';
import { formatNumber } from '../../../i18n/format';
import { useT } from '../../../i18n/useT';
import { colors, radius } from '../../../theme';
import { EntryMark } from '../EntryMark';
import { REACH_COLORS } from './reachColors';

interface Props {
  entry: EntryReach;
  number: number;
  /** The count that fills the whole width. */
  scale: number;
}

export function ReachBar({ entry, number, scale }: Props): ReactElement {
  const t = useT();
  const { kind, title, reached, finished } = entry;
  const bar = (series: keyof typeof REACH_COLORS): ViewStyle => ({
    width: `${(entry[series] / scale) * 100}%`,
    backgroundColor: REACH_COLORS[series],
  });
  return (
    <View
      accessible
      role="img"
      aria-label={t('builder.reach.spoken', { title, reached, finished })}
    >
      <Row gap="ms">
        <EntryMark kind={kind} number={number} />
        <Column gap="xs" style={styles.fill}>
          <Row>
            <Text variant="label" style={styles.fill}>
              {title}
            </Text>
            <Text variant="small" color="textSecondary">
              {formatNumber(finished)} / {formatNumber(reached)}
            </Text>
          </Row>
          <View style={styles.track}>
            <View style={[styles.bar, bar('reached')]} />
            <View style={[styles.bar, bar('finished')]} />
          </View>
        </Column>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  track: {
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  bar: { position: 'absolute', height: '100%', borderRadius: radius.pill },
});
