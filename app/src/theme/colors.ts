export const colors = {
  page: '#0D0D0D',
  field: '#141414',
  card: '#1D1D1D',
  track: '#262626',
  divider: '#333333',
  outline: '#6E6E6E',

  text: '#FFFFFF',
  textSecondary: '#ACACAC',
  textMuted: '#949494',

  accent: '#AE451F',
  accentText: '#E7775B',
  accentSoft: '#F5B6A6',
  selected: '#310A00',

  good: '#8BBB11',
  warning: '#E89A3C',
  onWarning: '#141414',
  bad: '#F37370',

  star: '#F2C14E',
  heart: '#F37370',
  xp: '#E7775B',
  freeze: '#7CC4E8',

  glow: '#791A1F',
  glass: 'rgba(32, 32, 32, 0.88)',
  scrim: 'rgba(0, 0, 0, 0.65)',
} as const;

export type ColorName = keyof typeof colors;

/** A six-digit hex colour at an opacity from 0 to 1. */
export function faded(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
