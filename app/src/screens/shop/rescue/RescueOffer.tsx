import { streakDaysOf } from '@gym/core/rewards/streak';
import { offersOfKind } from '@gym/core/shop/offers';
import { costOf, type RescuePlan, rescuePlans } from '@gym/core/shop/rescue';
import type { Training } from '@gym/core/sync/predict';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../../components/layout/Row';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { confirm } from '../../../components/ui/confirm';
import { IconDisc } from '../../../components/ui/IconDisc';
import { RowText } from '../../../components/ui/RowText';
import { Text } from '../../../components/ui/Text';
import { showToast } from '../../../components/ui/toast';
import { useT } from '../../../i18n/useT';
import { useOnline } from '../../../services/api/connection';
import { space } from '../../../theme';
import { CheckoutError } from '../checkout/CheckoutError';
import { useCheckout } from '../checkout/useCheckout';
import { amountText, choiceText, totalText } from '../priceText';
import { useShop } from '../useShop';
import { buyRescue } from './buyRescue';

interface Props {
  training: Training;
  freezes: number;
}

export function RescueOffer({
  training: { standing },
  freezes,
}: Props): ReactElement | null {
  const t = useT();
  const online = useOnline();
  const items = useShop().data?.items ?? [];
  const checkout = useCheckout(buyRescue);
  const offers = offersOfKind(items, 'streakFreeze');
  if (offers.length === 0) return null;

  const plans = rescuePlans(freezes, items, standing);
  const title = t('shop.rescue.title', {
    count: streakDaysOf(standing.streak),
  });
  const fullPrices = offers.map((offer) => ({
    ...offer,
    price: offer.price * freezes,
  }));

  async function rescue(plan: RescuePlan, label: string): Promise<void> {
    const cost = costOf(plan);
    const message = t('shop.rescue.confirm', {
      stars: amountText('stars', standing.stars - cost.stars),
      hearts: amountText('hearts', standing.hearts - cost.hearts),
    });
    if (!(await confirm({ title, message, confirmLabel: label }))) return;
    // Awaited, because success takes this card off the screen. A failure shows in it.
    const saved = await checkout.mutateAsync(plan).catch(() => false);
    if (saved) showToast(t('shop.rescue.saved'));
  }

  return (
    <View role="group" aria-label={title}>
      <Card stripe="freeze" style={styles.card}>
        <Row gap="ms" align="flex-start">
          <IconDisc name="snow" color="freeze" size={44} />
          <RowText
            title={title}
            hint={t('shop.rescue.message', { count: freezes })}
          />
        </Row>
        <CheckoutError error={checkout.error} />
        {plans.length === 0 && (
          <Text variant="small" color="textSecondary">
            {t('shop.rescue.tooDear', { price: choiceText(fullPrices) })}
          </Text>
        )}
        {plans.map((plan, index) => {
          const label = t('shop.rescue.buy', {
            price: totalText(costOf(plan)),
          });
          return (
            <Button
              key={label}
              label={label}
              size="small"
              variant={index === 0 ? 'primary' : 'secondary'}
              busy={checkout.isPending && index === 0}
              disabled={!online || checkout.isPending}
              onPress={() => void rescue(plan, label)}
            />
          );
        })}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.ms },
});
