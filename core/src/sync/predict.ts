/**
 * What the phone shows: the server's last word, with the queue applied to it
 * by the function that the server will use.
 */
import type { Path } from '../paths/schemas';
import type { Account, Rulebook } from '../rewards/account';
import type { OpenRun } from '../rewards/api';
import type { Best } from '../rewards/bests';
import { applyCompletion, type Judge } from '../rewards/completions';
import { isRunOpen, type Run, type Standing } from '../rewards/standing';
import type { Studio } from '../studios/schemas';
import { DAY_MS } from '../time/days';
import { logKey, withQueuedValues } from './bests';
import {
  type Log,
  type Notice,
  type QueueItem,
  revisionKey,
  type ServerState,
  type Snapshot,
} from './stored';

export interface Training {
  studio: Studio;
  rules: Rulebook<Path>;
  standing: Standing;
  /** The newest first, also those of edited or deleted paths. */
  openRuns: OpenRun[];
  bests: Best[];
  /** Exercises that the server will get at the next contact. */
  waiting: number;
  waitingStageIds: string[];
  /** Queued runs whose stage is locked, as far as the phone can tell. */
  lockedRunIds: string[];
  logs: Log[];
  notices: Notice[];
}

export function judgeOf(
  { revisions }: Snapshot,
  rules: Rulebook,
  now: number
): Judge {
  return {
    rules,
    now,
    findRevision: (pathId, revision) =>
      revisions.get(revisionKey({ pathId, revision })),
  };
}

/** Work on a locked stage is tried again after the rest, as it is sent again. */
function replay(
  start: Account,
  items: QueueItem[],
  judge: Judge
): { standing: Standing; locked: QueueItem[] } {
  const locked: QueueItem[] = [];
  let account = start;
  for (const item of items) {
    const verdict = applyCompletion(account, item.work, judge);
    if (!verdict.refusal) account = { ...verdict.account, entries: [] };
    else if (verdict.refusal === 'stage_locked') locked.push(item);
  }
  return locked.length === items.length
    ? { standing: account.standing, locked }
    : replay(account, locked, judge);
}

function describeRun(run: Run, path?: Path): OpenRun | undefined {
  const stage = path?.stages.find(({ id }) => id === run.stageId);
  if (!path || !stage) return undefined;
  const { title: stageTitle, exercises } = stage;
  return { ...run, pathTitle: path.title, stageTitle, exercises };
}

/** A start that nothing followed should not hold a member to an old revision. */
export function stillStarted(started: OpenRun[], now: number): OpenRun[] {
  return started.filter(({ lastAt }) => now - lastAt < DAY_MS);
}

function openRunsOf(
  standing: Standing,
  { openRuns }: ServerState,
  { revisions }: Snapshot
): OpenRun[] {
  return Object.values(standing.runs)
    .filter(isRunOpen)
    .flatMap((run) => {
      const told = openRuns.find(({ id }) => id === run.id);
      if (told) return { ...told, ...run };
      return describeRun(run, revisions.get(revisionKey(run))) ?? [];
    });
}

/** Null until the server has been heard once. */
export function predict(snapshot: Snapshot, now: number): Training | null {
  const { server, queue, started, logs, notices } = snapshot.state;
  if (!server) return null;

  const rules = {
    timeZone: server.studio.timeZone,
    rewardConfig: server.rewardConfig,
    badges: server.badges,
    paths: server.published.flatMap(
      (ref) => snapshot.revisions.get(revisionKey(ref)) ?? []
    ),
  };
  const { standing, locked } = replay(
    { standing: server.standing, entries: [] },
    queue.filter(({ corrects }) => !corrects),
    judgeOf(snapshot, rules, now)
  );
  const lockedRunIds = [...new Set(locked.map(({ work }) => work.runId))];
  const counted = queue.filter(
    ({ work }) => !lockedRunIds.includes(work.runId)
  );

  return {
    studio: server.studio,
    rules,
    standing,
    openRuns: [
      ...openRunsOf(standing, server, snapshot),
      ...stillStarted(started, now),
    ].sort((a, b) => b.lastAt - a.lastAt),
    bests: withQueuedValues(snapshot.bests, counted),
    waiting: new Set(counted.map(({ work }) => logKey(work))).size,
    waitingStageIds: [...new Set(queue.map(({ work }) => work.stageId))],
    lockedRunIds,
    logs,
    notices: notices.filter(
      ({ code, runId }) =>
        code !== 'stage_locked' || lockedRunIds.includes(runId)
    ),
  };
}
