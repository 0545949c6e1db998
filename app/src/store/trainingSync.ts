import { SECOND_MS } from '@gym/core/time/days';

import { isOnline, onReconnect } from '../services/api/connection';
import { isRefusal } from '../services/api/errors';
import { onReadsRefreshed, queryClient } from '../services/api/queryClient';
import { onForeground } from '../services/foreground';
import { exchange } from '../services/training/exchange';
import {
  type Owner,
  readQueue,
  readSnapshot,
} from '../services/training/shelf';
import { onOtherTabChange } from '../services/training/tabs';
import { currentStudio, useAccount } from './account';
import { refreshAccount } from './accountActions';
import { isOpen, type SyncStatus, useTrainingStore } from './training';

const FIRST_RETRY_MS = 2 * SECOND_MS;
const SLOWEST_RETRY_MS = 120 * SECOND_MS;

let running: Promise<unknown> = Promise.resolve();
let upcoming: Promise<void> | undefined;
let areBestsStale = true;

/** One for each studio of the person who is signed in. */
export function allOwners(): Owner[] {
  const { user, memberships } = useAccount.getState();
  if (!user) return [];
  return memberships.map(({ studioId }) => ({ userId: user.id, studioId }));
}

async function sendForOtherStudios(): Promise<void> {
  for (const owner of allOwners().filter((each) => !isOpen(each))) {
    const queue = await readQueue(owner);
    if (queue.some(({ held }) => !held)) await exchange(owner, false);
  }
}

async function syncOpenStudio(): Promise<void> {
  const owner = currentStudio();
  if (!owner) return;
  const report = (status: Partial<SyncStatus>): void => {
    if (isOpen(owner)) useTrainingStore.setState(status);
  };

  report({ syncing: true });
  try {
    const hasSent = await exchange(owner, areBestsStale);
    if (isOpen(owner)) areBestsStale = false;
    if (hasSent) void queryClient.invalidateQueries();
    report({ syncing: false, error: null });
  } catch (error) {
    report({ syncing: false, error });
    // Removed from the studio. The queue stays, in case they are reinstated.
    if (isRefusal(error, 'not_found')) refreshAccount().catch(console.warn);
    throw error;
  }
  await sendForOtherStudios().catch(console.warn);
}

/** Resolves once a round that began after this call has sent and refreshed all. */
export function syncNow(): Promise<void> {
  upcoming ??= running.then(() => {
    upcoming = undefined;
    const round = syncOpenStudio();
    running = round.catch(() => undefined);
    return round;
  });
  return upcoming;
}

/** A failure shows in `useSyncStatus`, and is tried again by itself. */
export function syncSoon(): void {
  syncNow().catch(() => undefined);
}

/** While the server cannot be reached, the reconnection is the retry. */
function retryFailures(): () => void {
  let delayMs = FIRST_RETRY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = useTrainingStore.subscribe((now, before) => {
    if (now.syncing || !before.syncing) return;
    clearTimeout(timer);
    if (!now.error) delayMs = FIRST_RETRY_MS;
    if (!now.error || !isOnline()) return;
    // Spread out, so that a gym's phones do not all return in the same second.
    timer = setTimeout(syncSoon, delayMs * (1 - Math.random() / 2));
    delayMs = Math.min(delayMs * 2, SLOWEST_RETRY_MS);
  });
  return () => {
    stop();
    clearTimeout(timer);
  };
}

/** Shows what is stored and keeps it in step, until the result is called. */
export function keepInSync(owner: Owner): () => void {
  const show = (): void => void readSnapshot(owner).catch(console.warn);
  const syncAll = (): void => {
    areBestsStale = true;
    syncSoon();
  };
  const stops = [
    retryFailures(),
    onOtherTabChange(show),
    onReconnect(syncSoon),
    onForeground(syncAll),
    onReadsRefreshed(syncSoon),
  ];
  // Apart from the sync, which may have to wait for another tab's.
  show();
  syncAll();
  return () => stops.forEach((stop) => stop());
}
