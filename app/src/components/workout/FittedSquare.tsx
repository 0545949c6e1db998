import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Stands in until the first layout, so that no frame is empty. */
const FIRST_GUESS = 240;

interface Props {
  children: (size: number) => ReactNode;
}

/** Takes the free space, and centres the largest square that fits in it. */
export function FittedSquare({ children }: Props): ReactElement {
  const [size, setSize] = useState(FIRST_GUESS);
  return (
    <View
      style={styles.space}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.floor(Math.min(layout.width, layout.height)))
      }
    >
      <View style={styles.square}>{children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flex: 1, alignSelf: 'stretch' },
  square: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
