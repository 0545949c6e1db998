import type { Offer } from '@gym/core/shop/offers';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AMOUNT_LOOK } from '../../../components/ui/amountLook';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { colors, radius, space } from '../../../theme';
import { priceText } from '../priceText';

interface Props {
  offer: Offer;
  label: string;
  affordable: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function PricePill({
  offer,
  label,
  affordable,
  disabled,
  onPress,
}: Props): ReactElement {
  const { icon, color } = AMOUNT_LOOK[offer.currency];
  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.pill, affordable && styles.affordable]}
    >
      {offer.price > 0 && (
        <Icon name={icon} color={affordable ? 'text' : color} size={16} />
      )}
      <Text variant="label">{priceText(offer)}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  affordable: { backgroundColor: colors.accent },
});
