import { watchReducedMotion } from '../hooks/useReducedMotion';
import { applyLanguage, followLanguage } from '../i18n/language';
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

const RETRY_MS = 1000;

/** A storage or download error must not pass for being signed out. */
async function untilItWorks(task: () => Promise<void>): Promise<void> {
  await task().catch(async (error: unknown) => {
    console.warn(error);
    await new Promise((resume) => setTimeout(resume, RETRY_MS));
    await untilItWorks(task);
  });
}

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
    Promise.allSettled([
      prepareLaunch(),
      watchReducedMotion(),
      restoreServerClock(),
    ]),
    untilItWorks(restoreAccount).then(() => untilItWorks(applyLanguage)),
  ]);
  followLanguage();
  refreshAccountQuietly();
}
