import {
  getMe,
  getSignInOptions,
  requestCode,
  revokeToken,
  updateMe,
  verifyCode,
} from '@gym/core/accounts/api';
import { Refusal } from '@gym/core/api/refusals';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { describeDemo } from '../demo/describe';
import { tokenOf } from '../http/access';
import { route } from '../http/route';
import { reviewConnections } from '../live/signals';
import { listMemberships } from '../studios/memberships';
import { redeemCode, sendCode } from './codes';
import { users } from './tables';
import { dropToken } from './tokens';

export function registerAccounts(app: FastifyInstance, ctx: Context): void {
  const { db, settings } = ctx;

  route(app, getSignInOptions, async () => ({
    privacyUrl: settings.privacyUrl ?? null,
    providers: settings.oidcProviders,
    demo: settings.mode === 'demo' ? await describeDemo(db) : null,
  }));

  route(app, requestCode, ({ body, request }) =>
    sendCode(ctx, body, request.ip)
  );

  route(app, verifyCode, ({ body }) => redeemCode(ctx, body));

  route(app, revokeToken, async ({ caller, request }) => {
    await dropToken(db, tokenOf(request) ?? '');
    await reviewConnections(db, caller.userId);
  });

  route(app, getMe, async ({ caller: { userId } }) => {
    const [user] = await db.select().from(users).where(eq(users.id, userId));
    if (!user) throw new Refusal('unauthenticated');
    return { user, memberships: await listMemberships(db, userId) };
  });

  route(app, updateMe, async ({ caller: { userId }, body }) => {
    const [user] = await db
      .update(users)
      // The id keeps the statement valid when the body names no field.
      .set({ ...body, id: userId })
      .where(eq(users.id, userId))
      .returning();
    if (!user) throw new Refusal('unauthenticated');
    return { user };
  });
}
