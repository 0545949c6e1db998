export const REWARD_REFUSALS = {
  heart_price_in_use: 409,
} as const;
