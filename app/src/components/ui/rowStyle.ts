import type { ViewStyle } from 'react-native';

import { colors, radius, space } from '../../theme';

export const rowStyle: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.ms,
  minHeight: 56,
  paddingVertical: space.ms,
  paddingHorizontal: space.md,
  borderRadius: radius.row,
  backgroundColor: colors.card,
};
