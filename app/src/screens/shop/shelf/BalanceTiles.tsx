import { CURRENCIES } from '@gym/core/shop/schemas';
import type { Training } from '@gym/core/sync/predict';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../../components/layout/Row';
import { AMOUNT_LOOK } from '../../../components/ui/amountLook';
import { CountingNumber } from '../../../components/ui/CountingNumber';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { formatNumber } from '../../../i18n/format';
import { useT } from '../../../i18n/useT';
import { colors, radius, space } from '../../../theme';

export function BalanceTiles({
  training,
}: {
  training: Training;
}): ReactElement {
  const t = useT();
  const { stars, hearts } = training.standing;
  const max = training.rules.rewardConfig.maxHearts;
  const spoken = {
    stars: t('common.stars', { count: stars }),
    hearts: t('shop.heartsOf', { count: hearts, max }),
  };
  return (
    <Row align="stretch">
      {CURRENCIES.map((currency) => (
        <View
          key={currency}
          accessible
          role="img"
          aria-label={spoken[currency]}
          style={styles.tile}
        >
          <Row>
            <Icon
              name={AMOUNT_LOOK[currency].icon}
              color={AMOUNT_LOOK[currency].color}
            />
            <Text variant="label" color="textSecondary">
              {t(`shop.currencies.${currency}`)}
            </Text>
          </Row>
          <Row gap="xs" align="baseline" wrap>
            <CountingNumber
              variant="display"
              value={training.standing[currency]}
            />
            {currency === 'hearts' && (
              <Text color="textMuted">/ {formatNumber(max)}</Text>
            )}
          </Row>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
});
