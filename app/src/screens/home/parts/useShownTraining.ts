import type { Training } from '@gym/core/sync/predict';
import { useEffect, useState } from 'react';

import { useIsShown } from '../../../hooks/useIsShown';
import { useTraining } from '../../../store/training';
import { syncSoon } from '../../../store/trainingSync';

/**
 * Stands still while Home is covered, so that the member sees the trail light
 * up on their return.
 */
export function useShownTraining(): Training | null {
  const training = useTraining();
  const isShown = useIsShown();
  const [shown, setShown] = useState(training);
  if (shown !== training && (isShown || !shown)) setShown(training);

  useEffect(() => {
    if (isShown) syncSoon();
  }, [isShown]);

  return shown;
}
