import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { colors, radius, space } from '../../../theme';

interface Props {
  icon: IconName;
  title: string;
  hint: string;
  chosen: boolean;
  onPress: () => void;
}

export function WayCard({
  icon,
  title,
  hint,
  chosen,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      role="radio"
      checked={chosen}
      onPress={onPress}
      style={[styles.card, chosen && styles.chosen]}
    >
      <Icon name={icon} size={30} color={chosen ? 'accentText' : 'textMuted'} />
      <Text variant="strong" center>
        {title}
      </Text>
      <Text variant="caption" color="textSecondary" center>
        {hint}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.sm,
    borderWidth: 1.5,
    borderColor: colors.card,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accentText, backgroundColor: colors.selected },
});
