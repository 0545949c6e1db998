import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, space } from '../../theme';
import { Text } from '../ui/Text';

interface Props {
  title?: string;
  left?: ReactNode;
  action?: ReactNode;
}

export function TitleBar({ title, left, action }: Props): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>{left}</View>
      {title ? (
        <Text variant="heading" role="heading" numberOfLines={2} center>
          {title}
        </Text>
      ) : null}
      <View style={[styles.side, styles.end]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 60,
    paddingHorizontal: space.sm,
  },
  side: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    minWidth: layout.touch,
  },
  end: { justifyContent: 'flex-end' },
});
