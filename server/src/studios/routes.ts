import * as api from '@gym/core/studios/api';
import type { FastifyInstance } from 'fastify';

import { HOUR_MS, networkOf, spendAttempt } from '../accounts/attempts';
import type { Context } from '../context';
import { route } from '../http/route';
import { registerStudioSettings } from './settingsRoutes';
import { createStudio, joinStudio } from './studios';

const GUESSES_PER_USER = { max: 10, windowMs: HOUR_MS / 4 };
/** Room for 200 people on one gym's Wi-Fi to mistype five times each. */
const GUESSES_PER_NETWORK = { max: 1000, windowMs: HOUR_MS };

export function registerStudios(app: FastifyInstance, ctx: Context): void {
  registerStudioSettings(app, ctx);

  route(app, api.createStudio, ({ caller, body }) =>
    createStudio(ctx, caller.userId, body)
  );

  route(app, api.joinStudio, async ({ caller, body, request }) => {
    const takeBack = await spendAttempt(ctx, [
      { key: `guess ${caller.userId}`, ...GUESSES_PER_USER },
      { key: `guess ${networkOf(request.ip)}`, ...GUESSES_PER_NETWORK },
    ]);
    const entry = await joinStudio(ctx, caller.userId, body.code);
    await takeBack();
    return entry;
  });
}
