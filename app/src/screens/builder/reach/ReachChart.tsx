import type { EntryReach } from '@gym/core/builder/api';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../../../components/layout/Row';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { StatRow } from '../../../components/ui/StatRow';
import { Text } from '../../../components/ui/Text';
import { useT } from '../../../i18n/useT';
import { space } from '../../../theme';
import { ReachBar } from './ReachBar';
import { REACH_COLORS } from './reachColors';

export function ReachChart({
  entries,
}: {
  entries: EntryReach[];
}): ReactElement {
  const t = useT();
  const stages = entries.filter(({ kind }) => kind === 'stage');
  const scale = Math.max(...entries.map(({ reached }) => reached));
  return (
    <>
      <StatRow
        stats={[
          { icon: 'people', label: t('builder.reach.seen'), value: scale },
          {
            icon: 'footsteps',
            label: t('builder.reach.firstDone'),
            value: entries[0]?.finished ?? 0,
          },
          {
            icon: 'flag',
            label: t('builder.reach.lastDone'),
            value: entries.at(-1)?.finished ?? 0,
          },
        ]}
      />
      <Card style={styles.chart}>
        <Row wrap gap="md" justify="flex-end">
          {(['finished', 'reached'] as const).map((series) => (
            <Row key={series} gap="xs">
              <Icon name="ellipse" size={12} tint={REACH_COLORS[series]} />
              <Text variant="caption" color="textSecondary">
                {t(`builder.reach.${series}`)}
              </Text>
            </Row>
          ))}
        </Row>
        {entries.map((entry) => (
          <ReachBar
            key={entry.id}
            entry={entry}
            number={stages.indexOf(entry) + 1}
            scale={scale}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.md },
});
