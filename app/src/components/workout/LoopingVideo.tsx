import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radius } from '../../theme';
import { VideoLoop } from './VideoLoop';

interface Props {
  uri: string | null;
  /** Gives it its size; without one it is 16:9 across the width. */
  style?: StyleProp<ViewStyle>;
  onError?: () => void;
}

/** A missing or failed video takes no room, which leaves the name and the timer. */
export function LoopingVideo({
  uri,
  style,
  onError,
}: Props): ReactElement | null {
  const [failedUri, setFailedUri] = useState<string>();
  if (!uri || uri === failedUri) return null;
  return (
    <View aria-hidden style={[styles.frame, style ?? styles.widescreen]}>
      <VideoLoop
        uri={uri}
        onError={() => {
          setFailedUri(uri);
          onError?.();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radius.card,
    backgroundColor: colors.field,
    overflow: 'hidden',
  },
  widescreen: { width: '100%', aspectRatio: 16 / 9 },
});
