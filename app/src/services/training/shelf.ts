/**
 * The stored state of one membership. The queue and the standing share a key,
 * so that they change together. Each path revision has its own, because a row
 * holds only about 2 MB on Android.
 */
import { type Path, path } from '@gym/core/paths/schemas';
import { type Best, best } from '@gym/core/rewards/bests';
import type { Change } from '@gym/core/sync/record';
import {
  EMPTY_STATE,
  type PhoneState,
  phoneState,
  type QueueItem,
  refOf,
  revisionKey,
  revisionsNeeded,
  type Snapshot,
} from '@gym/core/sync/stored';

import { createSignal } from '../../utils/signal';
import { createTurns } from '../../utils/turns';
import { personStorage } from '../storage/storage';
import { tellOtherTabs } from './tabs';

export interface Owner {
  userId: string;
  studioId: string;
}

const storedBests = best.array().catch([]);

const keyOf = ({ studioId }: Owner, part: string): string =>
  `training/${studioId}/${part}`;

/** Throws on a format from a later release, rather than writing over it. */
const stateIn = (stored: unknown): PhoneState =>
  phoneState.parse(stored ?? EMPTY_STATE);

const shown = createSignal<{ owner: Owner; snapshot: Snapshot }>();
/** Fires, in order, for every snapshot that is read or written. */
export const onSnapshot = shown.listen;

const inTurn = createTurns();

// A new video or name changes a path's content without a new revision.
let parsed = { rules: '', revisions: new Map<string, Path>() };

async function readRevisions(
  owner: Owner,
  state: PhoneState
): Promise<Map<string, Path>> {
  const rules = `${owner.userId}/${owner.studioId}/${state.server?.rulesVersion}`;
  const known = rules === parsed.rules ? parsed.revisions : undefined;
  const storage = personStorage(owner.userId);
  const found = await Promise.all(
    revisionsNeeded(state).map(async (key) => {
      const revision =
        known?.get(key) ??
        path.safeParse(await storage.get(keyOf(owner, `paths/${key}`))).data;
      return revision ? [[key, revision] as const] : [];
    })
  );
  parsed = { rules, revisions: new Map(found.flat()) };
  return parsed.revisions;
}

async function readState(owner: Owner): Promise<PhoneState> {
  return stateIn(await personStorage(owner.userId).get(keyOf(owner, 'state')));
}

async function snapshotOf(owner: Owner, state: PhoneState): Promise<Snapshot> {
  const [revisions, bests] = await Promise.all([
    readRevisions(owner, state),
    personStorage(owner.userId).get(keyOf(owner, 'bests')),
  ]);
  return { state, revisions, bests: storedBests.parse(bests) };
}

export async function readQueue(owner: Owner): Promise<QueueItem[]> {
  return (await inTurn(() => readState(owner))).queue;
}

export function readSnapshot(owner: Owner): Promise<Snapshot> {
  return inTurn(async () => {
    const snapshot = await snapshotOf(owner, await readState(owner));
    await shown.send({ owner, snapshot });
    return snapshot;
  });
}

/** `change` is given the state as it is at the instant of the write. */
export function changeState<Result>(
  owner: Owner,
  change: (snapshot: Snapshot) => Change<Result>
): Promise<Result> {
  return inTurn(async () => {
    const before = await snapshotOf(owner, await readState(owner));
    let result: Result | undefined;
    const state = await personStorage(owner.userId).update<PhoneState>(
      keyOf(owner, 'state'),
      (stored) => {
        const changed = change({ ...before, state: stateIn(stored) });
        result = changed.result;
        return changed.state;
      }
    );
    tellOtherTabs();
    await shown.send({ owner, snapshot: { ...before, state } });
    return result as Result;
  });
}

/** Stores the parts that the next state will name, then that state. */
export function storeAnswer(
  owner: Owner,
  { paths = [], bests }: { paths?: Path[]; bests?: Best[] },
  change: (state: PhoneState) => PhoneState
): Promise<Snapshot> {
  return inTurn(async () => {
    const storage = personStorage(owner.userId);
    const prefix = keyOf(owner, 'paths/');
    await Promise.all([
      ...paths.map((each) =>
        storage.set(prefix + revisionKey(refOf(each)), each)
      ),
      bests && storage.set(keyOf(owner, 'bests'), bests),
    ]);
    const state = await storage.update<PhoneState>(
      keyOf(owner, 'state'),
      (stored) => change(stateIn(stored))
    );
    tellOtherTabs();
    const snapshot = await snapshotOf(owner, state);
    await shown.send({ owner, snapshot });

    const needed = revisionsNeeded(state).map((key) => prefix + key);
    for (const key of await storage.keys(prefix)) {
      if (!needed.includes(key)) await storage.remove(key);
    }
    return snapshot;
  });
}
