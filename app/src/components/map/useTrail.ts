import { useCallback, useMemo, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { layOutTrail, type TrailSource, type TrailStop } from './trailLayout';

const LARGEST_FONT_SCALE = 2;

interface Trail {
  /** None until the width is known. */
  stops: TrailStop[];
  width: number;
  /** For a view that is as wide as the trail. */
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useTrail({
  path,
  climber,
  openRuns,
  waitingStageIds,
}: Partial<TrailSource>): Trail {
  const [width, setWidth] = useState(0);
  const window = useWindowDimensions();
  const fontScale = Math.min(Math.max(1, window.fontScale), LARGEST_FONT_SCALE);

  const stops = useMemo(() => {
    if (!path || !climber || width === 0) return [];
    return layOutTrail({
      path,
      climber,
      openRuns,
      waitingStageIds,
      width,
      fontScale,
    });
  }, [path, climber, openRuns, waitingStageIds, width, fontScale]);

  // A screen that is covered on the web measures nothing.
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }, []);

  return { stops, width, onLayout };
}
