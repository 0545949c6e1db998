import type { EntryOutline } from '@gym/core/builder/outline';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { colors, space } from '../../../theme';

const HEIGHT = 40;

/** A path at a glance: a bar as tall as each stage is long, and a lock for each gate. */
export function EffortBars({
  outline,
  label,
}: {
  outline: EntryOutline[];
  label: string;
}): ReactElement {
  const longest = Math.max(...outline.map(({ minutes }) => minutes));
  return (
    <Column gap="xs">
      <Row gap="xs" align="flex-end">
        {outline.map(({ entry, minutes }) =>
          entry.kind === 'gate' ? (
            <Icon key={entry.id} name="lock-closed" size={16} color="star" />
          ) : (
            <View
              key={entry.id}
              style={[styles.bar, { height: (minutes / longest) * HEIGHT }]}
            />
          )
        )}
      </Row>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    borderRadius: space.xs,
    borderTopWidth: 2,
    borderTopColor: colors.accentText,
    backgroundColor: colors.selected,
  },
});
