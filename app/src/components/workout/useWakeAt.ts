import { useEffect, useEffectEvent } from 'react';

import { onForeground } from '../../services/foreground';

/** Calls `wake` at that time, and whenever the app comes back to the front. */
export function useWakeAt(dueAt: number | null, wake: () => void): void {
  const onWake = useEffectEvent(wake);
  // After every render: a timeout that fired a moment early is set again.
  useEffect(() => {
    if (dueAt === null) return undefined;
    const timer = setTimeout(() => onWake(), dueAt - Date.now());
    return () => clearTimeout(timer);
  });
  useEffect(() => onForeground(() => onWake()), []);
}
