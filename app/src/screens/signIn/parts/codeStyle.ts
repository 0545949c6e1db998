import type { TextStyle } from 'react-native';

import { fonts, space, typography } from '../../../theme';

export const codeStyle: TextStyle = {
  minHeight: 60,
  fontFamily: fonts.bold,
  fontSize: typography.title.fontSize,
  letterSpacing: space.sm,
  textAlign: 'center',
};
