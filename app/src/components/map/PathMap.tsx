import type { EntryState } from '@gym/core/paths/status';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TrailSource } from './trailLayout';
import { TrailRow } from './TrailRow';
import { useTrail } from './useTrail';

interface Props extends TrailSource {
  onPressEntry?: (entry: EntryState) => void;
}

/** A whole trail at once. Home puts the same rows in a list that draws in part. */
export function PathMap({ onPressEntry, ...source }: Props): ReactElement {
  const { stops, width, onLayout } = useTrail(source);
  return (
    <View onLayout={onLayout}>
      {stops.map((stop) => (
        <TrailRow
          key={stop.key}
          stop={stop}
          width={width}
          onPressEntry={onPressEntry}
        />
      ))}
    </View>
  );
}
