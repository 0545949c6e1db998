import { watchReducedMotion } from '../hooks/useReducedMotion';
import { followLanguage } from '../i18n/language';
import {
  dropRefusedToken,
  refreshAccount,
  restoreAccount,
} from '../store/accountActions';
import { onUnauthenticated } from './api/call';
import { onReconnect, watchConnection } from './api/connection';
import { onReadsRefreshed, refreshReads } from './api/queryClient';
import { restoreServerClock } from './api/serverClock';
import { onForeground } from './foreground';
import { prepareLaunch } from './launch/launch';

function refreshAccountQuietly(): void {
  // The stored account serves until the next refresh gets through.
  refreshAccount().catch(() => undefined);
}

/** Everything that the first screen waits for. None of it needs the server. */
export async function startApp(): Promise<void> {
  watchConnection();
  onUnauthenticated(dropRefusedToken);
  onReconnect(refreshReads);
  onForeground(refreshReads);
  onReadsRefreshed(refreshAccountQuietly);

  await Promise.all([
    prepareLaunch(),
    watchReducedMotion(),
    restoreServerClock(),
    restoreAccount().then(followLanguage),
  ]);
  refreshAccountQuietly();
}
