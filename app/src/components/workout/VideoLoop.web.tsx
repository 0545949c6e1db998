import type { CSSProperties, ReactElement } from 'react';

interface Props {
  uri: string;
  onError: () => void;
}

/** expo-video leaves the rejection of a failed `play()` unhandled on the web. */
export function VideoLoop({ uri, onError }: Props): ReactElement {
  return (
    <video
      src={uri}
      autoPlay
      loop
      muted
      playsInline
      onError={onError}
      style={FILL}
    />
  );
}

const FILL: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
};
