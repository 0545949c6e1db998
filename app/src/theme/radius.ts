export const radius = {
  row: 12,
  card: 16,
  sheet: 20,
  bar: 24,
  pill: 999,
} as const;
