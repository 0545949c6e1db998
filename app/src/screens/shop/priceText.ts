import type { Balances, Offer } from '@gym/core/shop/offers';
import { CURRENCIES, type Currency } from '@gym/core/shop/schemas';

import { t } from '../../i18n/translate';

export function amountText(currency: Currency, count: number): string {
  return t(`common.${currency}`, { count });
}

export function priceText({ currency, price }: Offer): string {
  return price === 0 ? t('shop.free') : amountText(currency, price);
}

/** "2 stars or 2 hearts" */
export function choiceText(offers: Offer[]): string {
  return offers.map(priceText).join(` ${t('shop.or')} `);
}

/** "4 stars + 2 hearts" */
export function totalText(total: Balances): string {
  const parts = CURRENCIES.filter((currency) => total[currency] > 0).map(
    (currency) => amountText(currency, total[currency])
  );
  return parts.join(' + ') || t('shop.free');
}
