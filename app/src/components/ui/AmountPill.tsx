import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../i18n/format';
import { useT } from '../../i18n/useT';
import { colors, radius, space } from '../../theme';
import { AMOUNT_LOOK, type AmountKind } from './amountLook';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  kind: AmountKind;
  amount: number;
  /** Shows a gain with its plus. */
  signed?: boolean;
  onPress?: () => void;
}

export function AmountPill({
  kind,
  amount,
  signed,
  onPress,
}: Props): ReactElement {
  const t = useT();
  const { icon, color } = AMOUNT_LOOK[kind];
  const sign = signed && amount > 0 ? '+' : '';
  const spoken = sign + t(`common.${kind}`, { count: amount });
  const pill = (
    <View
      accessible={!onPress}
      role="img"
      aria-label={spoken}
      style={styles.pill}
    >
      <Icon name={icon} color={color} size={16} />
      <Text variant="label">
        {kind === 'xp' ? spoken : sign + formatNumber(amount)}
      </Text>
    </View>
  );
  return onPress ? (
    <Touchable label={spoken} onPress={() => onPress()} style={styles.target}>
      {pill}
    </Touchable>
  ) : (
    pill
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 6,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  target: { justifyContent: 'center' },
});
