export const SHOP_REFUSALS = {
  item_unavailable: 409,
  already_unlocked: 409,
  price_changed: 409,
  insufficient_stars: 409,
  insufficient_hearts: 409,
  gate_not_skippable: 409,
  hearts_full: 409,
  sold_out: 409,
  heart_price_too_high: 409,
  voucher_closed: 409,
} as const;
