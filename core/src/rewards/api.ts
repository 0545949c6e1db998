import * as z from 'zod';

import { endpoint } from '../api/endpoint';
import { instant, studioParams } from '../api/fields';
import { LIMITS } from '../api/limits';
import { exercise, path, stage, stageStatus } from '../paths/schemas';
import { membership, studio } from '../studios/schemas';
import { badge } from './badges';
import { best } from './bests';
import { completion, completionRefusal } from './completions';
import { rewardConfig } from './config';
import { reward } from './ledger';
import { run, standing } from './standing';

export const openRun = run.extend({
  pathTitle: z.string(),
  stageTitle: z.string(),
  exercises: z.array(exercise),
});
export type OpenRun = z.output<typeof openRun>;

const standingReply = z.object({
  membership,
  standing,
  /** The newest first. */
  openRuns: z.array(openRun),
  /** When it differs from the last Home's, Home has more to tell. */
  rulesVersion: z.int(),
  serverTime: instant,
});

export const getStanding = endpoint({
  method: 'GET',
  path: '/studios/:studioId/standing',
  access: 'member',
  summary: "The caller's part of Home, without the studio's paths and rules",
  params: studioParams,
  reply: standingReply,
});

export const getHome = endpoint({
  method: 'GET',
  path: '/studios/:studioId/home',
  access: 'member',
  summary: 'All that a phone needs to play and predict rewards offline',
  params: studioParams,
  reply: standingReply.extend({
    studio,
    rewardConfig,
    badges: z.array(badge),
    paths: z.array(
      path.extend({ stages: z.array(stage.extend({ status: stageStatus })) })
    ),
  }),
});

export const completionResult = z.object({
  id: z.string(),
  status: z.enum(['applied', 'duplicate', 'refused']),
  code: completionRefusal.optional(),
  rewards: z.array(reward),
});
export type CompletionResult = z.output<typeof completionResult>;

/** Refused by itself, so that one damaged item cannot jam a phone's queue. */
const malformedCompletion = z.object({ id: z.string().max(64) });

export const sendCompletions = endpoint({
  method: 'POST',
  path: '/studios/:studioId/completions',
  access: 'member',
  summary: 'Record finished exercises, in order, and pay for them',
  params: studioParams,
  body: z.object({
    completions: z
      .array(z.union([completion, malformedCompletion]))
      .max(LIMITS.completionsPerCall),
  }),
  reply: z.object({ results: z.array(completionResult), membership }),
});

export const ledgerQuery = z.object({
  cursor: z
    .string()
    .regex(/^\d{0,15}$/)
    .optional(),
});

export const ledgerPage = z.object({
  entries: z.array(
    reward.extend({ id: z.int(), at: instant, label: z.string().nullable() })
  ),
  nextCursor: z.string().nullable(),
});
export type LedgerPage = z.output<typeof ledgerPage>;

export const getLedger = endpoint({
  method: 'GET',
  path: '/studios/:studioId/ledger',
  access: 'member',
  summary: "Every change to the caller's balances, last recorded first",
  params: studioParams,
  query: ledgerQuery,
  reply: ledgerPage,
});

export const getBests = endpoint({
  method: 'GET',
  path: '/studios/:studioId/bests',
  access: 'member',
  summary: "The caller's best and latest value per exercise and unit",
  params: studioParams,
  reply: z.object({ bests: z.array(best) }),
});
