export const SHOP_LIMITS = {
  itemsPerStudio: 100,
  stock: 100_000,
  descriptionChars: 200,
  /** Each is stored with its date, and a studio may give them away. */
  freezesHeld: 1000,
  overviewWeeks: 12,
} as const;
