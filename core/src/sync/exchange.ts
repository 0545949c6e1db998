/**
 * One round with the server: send `sendable`, read the standing, then store
 * `withAnswers` in one write. If any step fails, nothing is stored and the
 * same items go again, which their ids make harmless. So a stored standing
 * never contains work that is still queued, and nothing is counted twice.
 */
import type { ReplyOf } from '../api/endpoint';
import type { CompletionResult, getHome, getStanding } from '../rewards/api';
import { logKey } from './bests';
import { predict } from './predict';
import {
  type Notice,
  type PhoneState,
  type QueueItem,
  refOf,
  revisionKey,
  type ServerState,
  type Snapshot,
} from './stored';

/** The queue in order, without held work whose stage is still locked. */
export function sendable(snapshot: Snapshot, now: number): QueueItem[] {
  const locked = predict(snapshot, now)?.lockedRunIds ?? [];
  return snapshot.state.queue.filter(
    ({ held, work }) => !held || !locked.includes(work.runId)
  );
}

/** The server's state, if the phone has all its paths as well. */
export function completeServerState({
  state: { server },
  revisions,
}: Snapshot): ServerState | null {
  const hasPaths = server?.published.every((ref) =>
    revisions.has(revisionKey(ref))
  );
  return hasPaths ? server : null;
}

export function serverStateOf(home: ReplyOf<typeof getHome>): ServerState {
  const { membership, serverTime, paths, ...told } = home;
  return { ...told, published: paths.map(refOf) };
}

export function withNewStanding(
  server: ServerState,
  { standing, openRuns }: ReplyOf<typeof getStanding>
): ServerState {
  return { ...server, standing, openRuns };
}

/** Takes the server's state, and drops from the queue what it has answered. */
export function withAnswers(
  state: PhoneState,
  results: CompletionResult[],
  server: ServerState
): PhoneState {
  const resultOf = new Map(results.map((result) => [result.id, result]));
  const notices = new Map<string, Notice>(
    state.notices.map((notice) => [notice.runId, notice])
  );
  let queue: QueueItem[] = [];

  for (const item of state.queue) {
    const { work, stageTitle } = item;
    const result = resultOf.get(work.id);
    const code = result?.code;
    if (!result) queue.push(item);
    else if (code) {
      const isHeld = code === 'stage_locked';
      if (isHeld) queue.push({ ...item, held: true });
      if (isHeld && item.held) continue;
      notices.set(work.runId, { runId: work.runId, stageTitle, code });
    } else {
      // Sent later, a held item would undo the value that was just accepted.
      queue = queue.filter((each) => logKey(each.work) !== logKey(work));
      if (item.held) notices.delete(work.runId);
    }
  }
  return { ...state, server, queue, notices: [...notices.values()] };
}

export function withoutNotice(state: PhoneState, runId: string): PhoneState {
  const notices = state.notices.filter((notice) => notice.runId !== runId);
  return { ...state, notices };
}
