import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Touchable } from '../ui/Touchable';

interface Props {
  label: string;
  /** Without it the stop is a picture and not a button. */
  onPress?: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function StopTarget({ label, onPress, ...rest }: Props): ReactElement {
  return onPress ? (
    <Touchable label={label} onPress={onPress} {...rest} />
  ) : (
    <View accessible role="img" aria-label={label} {...rest} />
  );
}
