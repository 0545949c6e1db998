import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Ring } from '../../../components/map/Ring';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useT } from '../../../i18n/useT';
import { colors, radius, space } from '../../../theme';

interface Props {
  title: string;
  done: number;
  total: number;
  isChosen: boolean;
  onPress: () => void;
  onPlaced: (x: number) => void;
}

export function PathTab({
  title,
  done,
  total,
  isChosen,
  onPress,
  onPlaced,
}: Props): ReactElement {
  const t = useT();
  const progress = t('home.paths.progress', { done, total });
  const isDone = done === total;
  return (
    <Touchable
      role="radio"
      checked={isChosen}
      label={`${title}, ${progress}`}
      onPress={onPress}
      onLayout={({ nativeEvent }) => onPlaced(nativeEvent.layout.x)}
      style={[styles.tab, isChosen && styles.chosen]}
    >
      <Ring
        size={36}
        thickness={3}
        fraction={done / total}
        color={isDone ? 'star' : 'accentText'}
      >
        <Icon
          name={isDone ? 'trophy' : 'trail-sign'}
          size={16}
          color={isDone ? 'star' : isChosen ? 'text' : 'textMuted'}
        />
      </Ring>
      <View style={styles.words}>
        <Text
          variant="label"
          color={isChosen ? 'text' : 'textSecondary'}
          numberOfLines={1}
        >
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {progress}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: 240,
    padding: space.sm,
    paddingRight: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  chosen: { backgroundColor: colors.card, borderColor: colors.text },
  words: { flexShrink: 1 },
});
