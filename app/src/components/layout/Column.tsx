import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { space, type SpaceName } from '../../theme';

export interface ColumnProps extends ViewProps {
  gap?: SpaceName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Column({
  gap = 'sm',
  align,
  justify,
  style,
  ...rest
}: ColumnProps): ReactElement {
  return (
    <View
      {...rest}
      style={[
        { gap: space[gap], alignItems: align, justifyContent: justify },
        style,
      ]}
    />
  );
}
