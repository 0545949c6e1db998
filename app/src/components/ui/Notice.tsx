import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, faded, radius, space } from '../../theme';
import { type Action, Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

interface Props {
  text: string;
  tone?: Tone;
  action?: Action;
}

export function Notice({ text, tone = 'info', action }: Props): ReactElement {
  const { icon, color } = TONES[tone];
  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: faded(colors[color], 0.12) }]}
    >
      <Icon name={icon} color={color} />
      <View style={styles.body}>
        <Text variant="small">{text}</Text>
        {action && (
          <Button
            {...action}
            variant="secondary"
            size="small"
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.ms,
    borderRadius: radius.row,
  },
  body: { flex: 1, gap: space.sm },
  action: { alignSelf: 'flex-start' },
});
