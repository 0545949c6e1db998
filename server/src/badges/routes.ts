import { Refusal } from '@gym/core/api/refusals';
import {
  addStarterBadges,
  getBadgeImage,
  listBadges,
  retireBadge,
  saveBadge,
} from '@gym/core/badges/api';
import { imageTypeOf } from '@gym/core/badges/schemas';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { route } from '../http/route';
import { rulebookOf } from '../rewards/rulebook';
import { retire, writeBadge, writeStarters } from './editing';
import { badgeImages } from './tables';

export function registerBadges(app: FastifyInstance, ctx: Context): void {
  route(app, listBadges, async ({ caller }) => ({
    badges: (await rulebookOf(ctx.db, caller.studioId)).badges,
  }));
  route(app, saveBadge, async ({ params, body }) => ({
    badge: await writeBadge(ctx.db, params, body, ctx.now()),
  }));
  route(app, retireBadge, ({ params }) => retire(ctx.db, params));
  route(app, addStarterBadges, ({ caller }) =>
    writeStarters(ctx.db, caller.studioId, ctx.now())
  );
  route(app, getBadgeImage, async ({ params, reply }) => {
    const [image] = await ctx.db
      .select()
      .from(badgeImages)
      .where(eq(badgeImages.id, params.imageId));
    const type = image && imageTypeOf(image.base64);
    if (!type) throw new Refusal('not_found');
    return reply
      .type(type)
      .header('cache-control', 'private, max-age=31536000, immutable')
      .send(Buffer.from(image.base64, 'base64'));
  });
}
