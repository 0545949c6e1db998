import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../i18n/format';
import { type ColorName, colors, radius, space } from '../../theme';
import { Row } from '../layout/Row';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string | number;
  icon?: IconName;
  color?: ColorName;
}

export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <Row align="stretch">
      {stats.map(({ label, value, icon, color = 'accentText' }) => (
        <View key={label} accessible style={styles.tile}>
          {icon && <Icon name={icon} color={color} />}
          <Text variant="heading" center>
            {typeof value === 'number' ? formatNumber(value) : value}
          </Text>
          <Text variant="caption" color="textSecondary" center>
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
