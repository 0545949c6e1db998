import { LIMITS } from '@gym/core/api/limits';
import type { Path } from '@gym/core/paths/schemas';
import {
  type CompletionResult,
  getBests,
  getHome,
  getStanding,
  sendCompletions,
} from '@gym/core/rewards/api';
import {
  completeServerState,
  sendable,
  serverStateOf,
  withAnswers,
  withNewStanding,
} from '@gym/core/sync/exchange';
import type { QueueItem, ServerState, Snapshot } from '@gym/core/sync/stored';

import { useAccount } from '../../store/account';
import { call } from '../api/call';
import { Unreachable } from '../api/errors';
import { noteServerTime, serverNow } from '../api/serverClock';
import { type Owner, readSnapshot, storeAnswer } from './shelf';
import { withTabLock } from './tabs';

/** Home carries every path, which takes a while on one bar of signal. */
const HOME_TIMEOUT_MS = 60_000;

async function send(
  { userId, studioId }: Owner,
  items: QueueItem[]
): Promise<CompletionResult[]> {
  const results: CompletionResult[] = [];
  for (let from = 0; from < items.length; from += LIMITS.completionsPerCall) {
    const completions = items
      .slice(from, from + LIMITS.completionsPerCall)
      .map(({ work }) => work);
    const request = { params: { studioId }, body: { completions } };
    results.push(...(await call(sendCompletions, request, { userId })).results);
  }
  return results;
}

async function fetchState(
  { userId, studioId }: Owner,
  known: ServerState | null
): Promise<{ server: ServerState; paths?: Path[] }> {
  const request = { params: { studioId } };
  if (known) {
    const sentAt = Date.now();
    const own = await call(getStanding, request, { userId });
    noteServerTime(Date.parse(own.serverTime), sentAt);
    if (own.rulesVersion === known.rulesVersion) {
      return { server: withNewStanding(known, own) };
    }
  }
  const options = { userId, timeoutMs: HOME_TIMEOUT_MS };
  const home = await call(getHome, request, options);
  return { server: serverStateOf(home), paths: home.paths };
}

async function round(
  owner: Owner,
  snapshot: Snapshot,
  items: QueueItem[],
  wantsBests: boolean
): Promise<Snapshot> {
  const { userId, studioId } = owner;
  const results = await send(owner, items);
  const hasValues = items.some(
    ({ work, corrects }) => work.value != null || corrects
  );
  const [{ server, paths }, values] = await Promise.all([
    fetchState(owner, completeServerState(snapshot)),
    wantsBests || hasValues
      ? call(getBests, { params: { studioId } }, { userId })
      : undefined,
  ]);
  // A late answer must not put back what "Delete my data" has just wiped.
  if (useAccount.getState().user?.id !== userId) {
    throw new Unreachable('That person is no longer signed in');
  }
  return storeAnswer(owner, { paths, bests: values?.bests }, (state) =>
    withAnswers(state, results, server)
  );
}

const idsOf = (items: QueueItem[]): string =>
  items.map(({ work }) => work.id).join();

/** Sends the queue and refreshes the state. Tells whether anything was sent. */
export function exchange(owner: Owner, wantsBests: boolean): Promise<boolean> {
  return withTabLock(`sync/${owner.userId}/${owner.studioId}`, async () => {
    let snapshot = await readSnapshot(owner);
    let items = sendable(snapshot, serverNow());
    let hasSent = false;
    for (;;) {
      const tried = idsOf(items);
      snapshot = await round(owner, snapshot, items, wantsBests);
      hasSent ||= items.length > 0;
      items = sendable(snapshot, serverNow());
      // The answer may have opened the stage that held work was waiting for.
      const isFreed = items.some(({ held }) => held) && idsOf(items) !== tried;
      if (!isFreed) return hasSent;
    }
  });
}
