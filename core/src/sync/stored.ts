/**
 * What a phone keeps of one membership. The queue is the only part that the
 * server cannot give back, so it is the only part that must parse: whatever
 * else a later release cannot read is fetched again.
 */
import * as z from 'zod';

import { type Path, unit } from '../paths/schemas';
import { openRun } from '../rewards/api';
import { badge } from '../rewards/badges';
import { type Best, best } from '../rewards/bests';
import { completion, completionRefusal } from '../rewards/completions';
import { rewardConfig } from '../rewards/config';
import { reward } from '../rewards/ledger';
import { standing } from '../rewards/standing';
import { studio } from '../studios/schemas';

export const STORED_VERSION = 1;

const measure = z.object({ value: z.number(), unit });

const queueItem = z.object({
  work: completion,
  stageTitle: z.string(),
  /** Absent when a gate is passed. */
  movement: best
    .pick({ movementId: true, name: true, lowerIsBetter: true })
    .optional(),
  /** Marks a correction, which pays nothing even once its run is forgotten. */
  corrects: z
    .object({ measure: measure.nullable(), bestBefore: best.nullable() })
    .optional(),
  /** Refused as `stage_locked`, and kept until that stage opens. */
  held: z.boolean().optional(),
});
export type QueueItem = z.output<typeof queueItem>;

/** An exercise recorded on this phone. It outlives its queue item. */
const log = z.object({
  runId: z.string(),
  pathId: z.string(),
  exerciseId: z.string(),
  name: z.string(),
  completedAt: z.string(),
  measure: measure.nullable(),
  bestBefore: best.nullable(),
  rewards: z.array(reward),
  badgeIds: z.array(z.string()),
});
export type Log = z.output<typeof log>;

/** A refusal that the member has not been told about yet. */
const notice = z.object({
  runId: z.string(),
  stageTitle: z.string(),
  code: completionRefusal,
});
export type Notice = z.output<typeof notice>;

const revisionRef = z.object({ pathId: z.string(), revision: z.int() });
export type RevisionRef = z.output<typeof revisionRef>;

const serverState = z.object({
  studio,
  rewardConfig,
  badges: z.array(badge),
  published: z.array(revisionRef),
  rulesVersion: z.int(),
  standing,
  openRuns: z.array(openRun),
});
export type ServerState = z.output<typeof serverState>;

export const phoneState = z.object({
  version: z.literal(STORED_VERSION),
  queue: z.array(queueItem),
  /** As of a moment when the server had applied nothing of `queue`. */
  server: serverState.nullable().catch(null),
  /** Runs in their first exercise, which the server cannot know yet. */
  started: z.array(openRun).catch([]),
  logs: z.array(log).catch([]),
  notices: z.array(notice).catch([]),
});
export type PhoneState = z.output<typeof phoneState>;

export const EMPTY_STATE: PhoneState = {
  version: STORED_VERSION,
  queue: [],
  server: null,
  started: [],
  logs: [],
  notices: [],
};

/** The state, with the large parts that are stored beside it. */
export interface Snapshot {
  state: PhoneState;
  /** By `revisionKey`. */
  revisions: ReadonlyMap<string, Path>;
  bests: Best[];
}

export function revisionKey({ pathId, revision }: RevisionRef): string {
  return `${pathId}@${revision}`;
}

export function refOf({ id, revision }: Path): RevisionRef {
  return { pathId: id, revision };
}

/** The keys of the revisions that are published, under way or queued. */
export function revisionsNeeded({
  server,
  started,
  queue,
}: PhoneState): string[] {
  const refs = [
    ...(server?.published ?? []),
    ...(server?.openRuns ?? []),
    ...started,
    ...queue.map(({ work }) => work),
  ];
  return [...new Set(refs.map(revisionKey))];
}
