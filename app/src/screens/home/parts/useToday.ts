import { type Day, dayOf, MINUTE_MS } from '@gym/core/time/days';
import { useSyncExternalStore } from 'react';

import { serverNow } from '../../../services/api/serverClock';
import { onForeground } from '../../../services/foreground';

function watchTime(notify: () => void): () => void {
  const timer = setInterval(notify, MINUTE_MS);
  const stop = onForeground(notify);
  return () => {
    clearInterval(timer);
    stop();
  };
}

/** The studio's day, also on a phone left open overnight. */
export function useToday(timeZone: string): Day {
  return useSyncExternalStore(watchTime, () => dayOf(serverNow(), timeZone));
}
