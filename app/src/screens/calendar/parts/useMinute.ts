import { MINUTE_MS } from '@gym/core/time/days';
import { useEffect, useState } from 'react';

import { serverNow } from '../../../services/api/serverClock';
import { onForeground } from '../../../services/foreground';

/** The server's time, read again on each full minute, when sessions open and end. */
export function useMinute(): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const read = (): void => setNow(serverNow());
    const timer = setTimeout(read, MINUTE_MS - (now % MINUTE_MS));
    const stopListening = onForeground(read);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [now]);
  return now;
}
