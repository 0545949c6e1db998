export const AMOUNT_LOOK = {
  stars: { icon: 'star', color: 'star' },
  hearts: { icon: 'heart', color: 'heart' },
  xp: { icon: 'flash', color: 'xp' },
} as const;

export type AmountKind = keyof typeof AMOUNT_LOOK;
