import { type RefObject, useEffect, useRef } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

import type { TrailStop } from '../../../components/map/trailLayout';
import { useReducedMotion } from '../../../hooks/useReducedMotion';

type ListProps = Pick<FlatListProps<TrailStop>, 'onScroll' | 'onLayout'> & {
  ref: RefObject<FlatList<TrailStop> | null>;
};

function isReached({ entry, entriesLeft }: TrailStop): boolean {
  return entry ? entry.status !== 'locked' : entriesLeft === 0;
}

/** Scrolls to a stop that has just opened, if it is out of view. */
export function useFollowTrail(
  stops: TrailStop[],
  offsetOf: (stop: TrailStop) => number,
  coveredBelow: number
): ListProps {
  const still = useReducedMotion();
  const ref = useRef<FlatList<TrailStop>>(null);
  const view = useRef({ top: 0, height: 0 });
  const closedKeys = useRef(new Set<string>());

  useEffect(() => {
    const opened = stops.find(
      (stop) => isReached(stop) && closedKeys.current.has(stop.key)
    );
    closedKeys.current = new Set(
      stops.filter((stop) => !isReached(stop)).map(({ key }) => key)
    );
    if (!opened) return;

    const { top, height } = view.current;
    const lowest = offsetOf(opened) + opened.height + coveredBelow - height;
    if (top < lowest || top > offsetOf(opened)) {
      ref.current?.scrollToOffset({
        offset: Math.max(0, lowest),
        animated: !still,
      });
    }
  });

  return {
    ref,
    onScroll({ nativeEvent }) {
      view.current.top = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      view.current.height = nativeEvent.layout.height || view.current.height;
    },
  };
}
