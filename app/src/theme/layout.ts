export const layout = {
  touch: 44,
  gutter: 24,
  narrowGutter: 16,
  narrowBelow: 360,
  column: 560,
  wide: 880,
  tabBar: 64,
} as const;
