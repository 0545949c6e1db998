import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

import { onForeground } from '../foreground';

/** A browser may refuse, as it does on plain HTTP. The workout goes on. */
function accept(): void {}

export function useScreenOn(): void {
  const tag = useId();
  useEffect(() => {
    const hold = (): Promise<void> => activateKeepAwakeAsync(tag).catch(accept);
    void hold();
    // A browser drops the lock whenever the page is hidden.
    const stopWatching = onForeground(hold);
    return () => {
      stopWatching();
      deactivateKeepAwake(tag).catch(accept);
    };
  }, [tag]);
}
