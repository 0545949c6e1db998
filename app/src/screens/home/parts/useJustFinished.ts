import type { Path } from '@gym/core/paths/schemas';
import type { Training } from '@gym/core/sync/predict';
import { useEffect, useState } from 'react';

import { ARRIVAL_MS } from '../../../components/map/useGlide';
import { useIsShown } from '../../../hooks/useIsShown';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { isFinished } from './pathProgress';

interface JustFinished {
  path?: Path;
  dismiss: () => void;
}

/** A path that the member has just completed, once the light is at its trophy. */
export function useJustFinished(training: Training): JustFinished {
  const still = useReducedMotion();
  const isShown = useIsShown();
  const [before, setBefore] = useState(training);
  const [finished, setFinished] = useState<Path>();
  const [arrived, setArrived] = useState<Path>();

  if (before !== training) {
    const path = training.rules.paths.find(
      (each) =>
        isFinished(each, training.standing) &&
        !isFinished(each, before.standing)
    );
    if (path) setFinished(path);
    setBefore(training);
  }

  useEffect(() => {
    const timer = setTimeout(
      () => setArrived(finished),
      still ? 0 : ARRIVAL_MS
    );
    return () => clearTimeout(timer);
  }, [finished, still]);

  return {
    path: isShown && arrived === finished ? finished : undefined,
    dismiss: () => setFinished(undefined),
  };
}
