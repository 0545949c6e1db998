import * as z from 'zod';

import { endpoint } from '../api/endpoint';
import { id, instant, studioParams } from '../api/fields';
import { LIMITS } from '../api/limits';
import { ledgerQuery } from '../rewards/api';
import { rewardConfig } from '../rewards/config';

export const rewardSetting = rewardConfig.keyof();
export type RewardSetting = z.output<typeof rewardSetting>;

export const getRewardConfig = endpoint({
  method: 'GET',
  path: '/studios/:studioId/reward-config',
  access: 'admin',
  summary: "The studio's reward settings",
  params: studioParams,
  reply: z.object({ rewardConfig }),
});

export const updateRewardConfig = endpoint({
  method: 'PATCH',
  path: '/studios/:studioId/reward-config',
  access: 'admin',
  summary: 'Change some reward settings; hearts above a lower cap are cut',
  params: studioParams,
  body: rewardConfig.partial(),
  reply: z.object({ rewardConfig }),
});

export const heartLosses = z.object({
  total: z.int(),
  /** One page of them, those who lose most first. */
  members: z.array(
    z.object({ id, displayName: z.string().nullable(), lost: z.int() })
  ),
});
export type HeartLosses = z.output<typeof heartLosses>;

export const getHeartLosses = endpoint({
  method: 'GET',
  path: '/studios/:studioId/reward-config/heart-losses',
  access: 'admin',
  summary: 'Who would lose hearts under a lower cap',
  params: studioParams,
  query: z.object({
    maxHearts: z.coerce.number().int().min(0).max(LIMITS.rewardSetting),
  }),
  reply: heartLosses,
});

export const settingChangePage = z.object({
  changes: z.array(
    z.object({
      id: z.int(),
      setting: rewardSetting,
      before: z.int().nullable(),
      after: z.int().nullable(),
      /** Null once that person has erased their data. */
      changedBy: z.string().nullable(),
      at: instant,
    })
  ),
  nextCursor: z.string().nullable(),
});
export type SettingChangePage = z.output<typeof settingChangePage>;

export const listSettingChanges = endpoint({
  method: 'GET',
  path: '/studios/:studioId/reward-config/changes',
  access: 'admin',
  summary: 'Who changed which reward setting, the latest first',
  params: studioParams,
  query: ledgerQuery,
  reply: settingChangePage,
});
