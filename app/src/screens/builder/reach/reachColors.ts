import { colors } from '../../../theme';

export const REACH_COLORS = {
  finished: colors.accentText,
  reached: colors.outline,
} as const;
