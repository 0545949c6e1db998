import { Refusal } from '@gym/core/api/refusals';
import type { Standing } from '@gym/core/rewards/standing';
import { type Offer, shortfall, skippableGates } from '@gym/core/shop/offers';
import { applyPurchase } from '@gym/core/shop/purchase';
import type { ShopItem } from '@gym/core/shop/schemas';
import type { Training } from '@gym/core/sync/predict';
import { useState } from 'react';

import { refusalText } from '../../../i18n/refusalText';
import { t } from '../../../i18n/translate';
import { refreshReads } from '../../../services/api/queryClient';
import { serverNow } from '../../../services/api/serverClock';
import type { Basket } from '../checkout/CheckoutSheet';

interface Problem {
  item: ShopItem;
  text: string;
}

export interface BasketState {
  basket?: Basket;
  problem?: Problem;
  choose: (item: ShopItem, offer: Offer) => void;
  refuse: (item: ShopItem, refusal: Refusal) => void;
  clear: () => void;
}

/** The server's rules run here first, so that a sure refusal needs no round trip. */
function objectionTo(
  { item, offer, gates }: Basket,
  { standing, rules }: Training
): string | undefined {
  const targetStageId = gates[0]?.stage.id;
  if (item.kind === 'gateSkip' && !targetStageId) {
    return shortfall(offer, standing) > 0
      ? refusalText(`insufficient_${offer.currency}`)
      : t('shop.noGate');
  }
  const { refusal } = applyPurchase(
    { standing, entries: [] },
    { ...offer, targetStageId },
    { rules, items: [item], now: serverNow() }
  );
  return refusal && refusalText(refusal);
}

export function useBasket(training: Training): BasketState {
  const { standing, rules } = training;
  const [basket, setBasket] = useState<Basket>();
  const [problem, setProblem] = useState<Problem & { judgedOn?: Standing }>();
  const isOutdated = problem?.judgedOn && problem.judgedOn !== standing;

  return {
    basket,
    problem: isOutdated ? undefined : problem,
    choose(item, offer) {
      const gates =
        item.kind === 'gateSkip' ? skippableGates(rules.paths, standing) : [];
      const chosen = { item, offer, gates, balances: standing };
      const text = objectionTo(chosen, training);
      setProblem(text ? { item, text, judgedOn: standing } : undefined);
      // The server may know of a balance or a price that this phone does not.
      if (text) refreshReads();
      else setBasket(chosen);
    },
    refuse: (item, refusal) => setProblem({ item, text: refusalText(refusal) }),
    clear: () => setBasket(undefined),
  };
}
