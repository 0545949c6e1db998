export const TONES = {
  info: { icon: 'information-circle', color: 'textSecondary' },
  good: { icon: 'checkmark-circle', color: 'good' },
  warning: { icon: 'warning', color: 'warning' },
  bad: { icon: 'alert-circle', color: 'bad' },
} as const;

export type Tone = keyof typeof TONES;
