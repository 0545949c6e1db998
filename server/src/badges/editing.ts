import { randomUUID } from 'node:crypto';

import { Refusal } from '@gym/core/api/refusals';
import { getBadgeImage } from '@gym/core/badges/api';
import {
  BADGE_ICONS,
  BADGE_LIMITS,
  type BadgeInput,
} from '@gym/core/badges/schemas';
import { missingStarters } from '@gym/core/badges/starters';
import type { Badge } from '@gym/core/rewards/badges';
import { and, eq, ne, type SQL } from 'drizzle-orm';

import type { Db } from '../db/database';
import { bumpRules } from '../rewards/rulebook';
import { awardToQualified } from './award';
import { badgeImages, badges } from './tables';

interface BadgeKey {
  studioId: string;
  badgeId: string;
}

function offeredBy(studioId: string): SQL | undefined {
  return and(eq(badges.studioId, studioId), eq(badges.retired, false));
}

async function put(
  tx: Db,
  { studioId, badgeId }: BadgeKey,
  { image, ...input }: BadgeInput,
  now: number
): Promise<Badge> {
  const others = and(offeredBy(studioId), ne(badges.id, badgeId));
  if ((await tx.$count(badges, others)) >= BADGE_LIMITS.perStudio) {
    throw new Refusal('limit_reached', 'too many badges');
  }

  // A new address for each image, so that phones may cache it for good.
  const imageId = randomUUID();
  const icon = image
    ? getBadgeImage.path.replace(':imageId', imageId)
    : input.icon;
  const [badge] = await tx
    .insert(badges)
    .values({ ...input, id: badgeId, studioId, icon: icon ?? BADGE_ICONS[0] })
    .onConflictDoUpdate({
      target: badges.id,
      set: { ...input, icon },
      setWhere: offeredBy(studioId),
    })
    .returning();
  if (!badge) throw new Refusal('not_found');

  if (icon)
    await tx.delete(badgeImages).where(eq(badgeImages.badgeId, badgeId));
  if (image)
    await tx
      .insert(badgeImages)
      .values({ id: imageId, badgeId, base64: image });
  await awardToQualified(tx, studioId, badge, now);
  return badge;
}

export function writeBadge(
  db: Db,
  key: BadgeKey,
  input: BadgeInput,
  now: number
): Promise<Badge> {
  return db.transaction(async (tx) => {
    await bumpRules(tx, key.studioId);
    return put(tx, key, input, now);
  });
}

export function writeStarters(
  db: Db,
  studioId: string,
  now: number
): Promise<void> {
  return db.transaction(async (tx) => {
    const { defaultLocale } = await bumpRules(tx, studioId);
    const existing = await tx.select().from(badges).where(offeredBy(studioId));
    for (const input of missingStarters(existing, defaultLocale)) {
      await put(tx, { studioId, badgeId: randomUUID() }, input, now);
    }
  });
}

export function retire(db: Db, { studioId, badgeId }: BadgeKey): Promise<void> {
  return db.transaction(async (tx) => {
    await bumpRules(tx, studioId);
    const retired = await tx
      .update(badges)
      .set({ retired: true })
      .where(and(eq(badges.studioId, studioId), eq(badges.id, badgeId)))
      .returning({ id: badges.id });
    if (retired.length === 0) throw new Refusal('not_found');
  });
}
