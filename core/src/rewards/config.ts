import * as z from 'zod';

import { LIMITS } from '../api/limits';

const setting = z.int().min(0).max(LIMITS.rewardSetting);

export const rewardConfig = z.object({
  xpPerExercise: setting,
  xpPerStage: setting,
  xpPerSession: setting,
  starsPerStage: setting,
  starsPerSession: setting,
  heartsPerSession: setting,
  streakBonusPerDay: setting,
  streakBonusCap: setting,
  maxHearts: setting,
  repeatXpDailyCap: setting.nullable(),
});
export type RewardConfig = z.output<typeof rewardConfig>;

export const DEFAULT_REWARD_CONFIG: RewardConfig = {
  xpPerExercise: 10,
  xpPerStage: 50,
  xpPerSession: 40,
  starsPerStage: 1,
  starsPerSession: 0,
  heartsPerSession: 1,
  streakBonusPerDay: 5,
  streakBonusCap: 50,
  maxHearts: 5,
  repeatXpDailyCap: null,
};
