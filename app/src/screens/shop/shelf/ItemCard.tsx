import {
  bestOffer,
  itemOffers,
  type Offer,
  shortfall,
} from '@gym/core/shop/offers';
import type { ShopItem } from '@gym/core/shop/schemas';
import type { Training } from '@gym/core/sync/predict';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '../../../components/layout/Row';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Notice } from '../../../components/ui/Notice';
import { RowText } from '../../../components/ui/RowText';
import { useT } from '../../../i18n/useT';
import { useOnline } from '../../../services/api/connection';
import { space } from '../../../theme';
import { EarnHint } from '../EarnHint';
import { ITEM_LOOK, itemEffect, itemName, stockText } from '../itemLook';
import { priceText } from '../priceText';
import { PricePill } from './PricePill';

interface Props {
  item: ShopItem;
  training: Training;
  /** Why the last try to buy it failed. */
  problem?: string;
  onChoose: (offer: Offer) => void;
}

export function ItemCard({
  item,
  training,
  problem,
  onChoose,
}: Props): ReactElement {
  const t = useT();
  const online = useOnline();
  const { standing } = training;
  const { icon, color } = ITEM_LOOK[item.kind];
  const name = itemName(item);
  const offers = item.stock === 0 ? [] : itemOffers(item);
  const nearest = bestOffer(offers, standing);
  const isFull =
    item.kind === 'heartRefill' &&
    standing.hearts >= training.rules.rewardConfig.maxHearts;
  const stock = stockText(item);
  const held =
    item.kind === 'streakFreeze' ? standing.streak.freezes.length : 0;

  return (
    <Card style={styles.card}>
      <Row gap="ms" align="flex-start">
        <IconDisc name={icon} color={color} size={44} />
        <RowText title={name} hint={itemEffect(item)} />
      </Row>
      {nearest && !isFull && <EarnHint offer={nearest} training={training} />}
      <Row wrap>
        {stock ? (
          <Chip
            label={stock}
            color={item.stock === 0 ? 'warning' : undefined}
          />
        ) : null}
        {isFull && <Chip label={t('shop.full')} icon={icon} color={color} />}
        {held > 0 && (
          <Chip
            label={t('shop.held', { count: held })}
            icon={icon}
            color={color}
          />
        )}
        <Row wrap justify="flex-end" style={styles.prices}>
          {offers.map((offer) => (
            <PricePill
              key={offer.currency}
              offer={offer}
              label={t('shop.buyItem', { item: name, price: priceText(offer) })}
              affordable={!isFull && shortfall(offer, standing) === 0}
              disabled={!online}
              onPress={() => onChoose(offer)}
            />
          ))}
        </Row>
      </Row>
      {problem ? <Notice tone="bad" text={problem} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.ms },
  prices: { flexGrow: 1, flexShrink: 1 },
});
