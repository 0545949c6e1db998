import {
  getHeartLosses,
  getRewardConfig,
  listSettingChanges,
  updateRewardConfig,
} from '@gym/core/tuning/api';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { route } from '../http/route';
import { rulebookOf } from '../rewards/rulebook';
import { readChanges } from './changes';
import { changeRewardConfig, readHeartLosses } from './rewardConfig';

export function registerTuning(app: FastifyInstance, ctx: Context): void {
  route(app, getRewardConfig, async ({ caller }) => ({
    rewardConfig: (await rulebookOf(ctx.db, caller.studioId)).rewardConfig,
  }));
  route(app, updateRewardConfig, async ({ caller, body }) => ({
    rewardConfig: await changeRewardConfig(ctx.db, caller, body, ctx.now()),
  }));
  route(app, getHeartLosses, ({ caller, query }) =>
    readHeartLosses(ctx.db, caller.studioId, query.maxHearts)
  );
  route(app, listSettingChanges, ({ caller, query }) =>
    readChanges(ctx.db, caller.studioId, query.cursor)
  );
}
