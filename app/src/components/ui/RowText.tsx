import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme';
import { Text } from './Text';

interface Props {
  title: string;
  hint?: string;
  color?: ColorName;
}

/** The middle of a list row, which takes the width that is left. */
export function RowText({ title, hint, color }: Props): ReactElement {
  return (
    <View style={styles.text}>
      <Text variant="strong" color={color}>
        {title}
      </Text>
      {hint ? (
        <Text variant="small" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
});
