import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Text } from '../../../components/ui/Text';

const SHARE_OF_SCREEN = 0.04;

/** Grows with the screen, to be read from across the room. */
export function WallText({
  large,
  ...props
}: ComponentProps<typeof Text> & { large?: boolean }): ReactElement {
  const { width, height } = useWindowDimensions();
  const fontSize = Math.min(width, height) * SHARE_OF_SCREEN * (large ? 2 : 1);
  return (
    <Text
      center
      variant={large ? 'display' : 'heading'}
      color={large ? 'text' : 'textSecondary'}
      style={{ fontSize, lineHeight: fontSize * 1.25 }}
      {...props}
    />
  );
}
