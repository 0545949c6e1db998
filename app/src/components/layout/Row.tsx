import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, type ColumnProps } from './Column';

export function Row({
  wrap,
  align = 'center',
  style,
  ...rest
}: ColumnProps & { wrap?: boolean }): ReactElement {
  return (
    <Column
      {...rest}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
