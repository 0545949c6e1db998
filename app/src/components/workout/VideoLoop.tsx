import { useVideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { onForeground } from '../../services/foreground';

interface Props {
  uri: string;
  onError: () => void;
}

export function VideoLoop({ uri, onError }: Props): ReactElement {
  const player = useVideoPlayer(uri, (created) => {
    created.loop = true;
    created.muted = true;
    // Otherwise iOS stops the member's music, even for a muted video.
    created.audioMixingMode = 'mixWithOthers';
  });

  useEffect(() => {
    player.play();
    return onForeground(() => player.play());
  }, [player]);

  useEffect(() => {
    const watch = player.addListener('statusChange', ({ status }) => {
      if (status === 'error') onError();
    });
    if (player.status === 'error') onError();
    return () => watch.remove();
  }, [player, onError]);

  return (
    <VideoView
      player={player}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      contentFit="contain"
      // Android's default surface ignores rounded corners.
      surfaceType="textureView"
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { position: 'absolute', inset: 0 } });
