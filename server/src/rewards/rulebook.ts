import { Refusal } from '@gym/core/api/refusals';
import type { Path } from '@gym/core/paths/schemas';
import type { Rulebook } from '@gym/core/rewards/account';
import type { Studio } from '@gym/core/studios/schemas';
import { and, eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';

import { badges } from '../badges/tables';
import type { Db } from '../db/database';
import { isCurrent, isPublished, readRevisions } from '../paths/revisions';
import { studios } from '../studios/tables';

export interface StudioRulebook extends Rulebook<Path> {
  studio: Studio;
  version: number;
}

const CACHED_JSON_BYTES = 32 * 1024 * 1024;

// Checked against the database's version at every use, so it is never stale,
// however many processes there are.
const cache = new LRUCache<string, StudioRulebook>({
  maxSize: CACHED_JSON_BYTES,
  sizeCalculation: (rulebook) => JSON.stringify(rulebook).length,
});

/** What these transactions read may be half-changed or rolled back. */
const editors = new WeakSet<Db>();

/**
 * Comes first in any transaction that changes a studio's settings, badges,
 * library or paths. It also locks the studio against other editors.
 */
export async function bumpRules(
  tx: Db,
  studioId: string
): Promise<typeof studios.$inferSelect> {
  editors.add(tx);
  const [studio] = await tx
    .update(studios)
    .set({ rulesVersion: sql`${studios.rulesVersion} + 1` })
    .where(eq(studios.id, studioId))
    .returning();
  if (!studio) throw new Refusal('not_found');
  return studio;
}

/** `version`, if the caller has just read it, saves a query. */
export async function rulebookOf(
  db: Db,
  studioId: string,
  version?: number
): Promise<StudioRulebook> {
  const cached = editors.has(db) ? undefined : cache.get(studioId);
  if (cached && cached.version === version) return cached;

  const [row] = await db.select().from(studios).where(eq(studios.id, studioId));
  if (!row) throw new Refusal('not_found');
  if (cached?.version === row.rulesVersion) return cached;

  const { id, name, defaultLocale, timeZone, rewardConfig } = row;
  const rulebook = {
    studio: { id, name, defaultLocale, timeZone },
    version: row.rulesVersion,
    timeZone,
    rewardConfig,
    paths: await readRevisions(db, studioId, isCurrent, isPublished),
    badges: await db
      .select({
        id: badges.id,
        name: badges.name,
        icon: badges.icon,
        ruleType: badges.ruleType,
        threshold: badges.threshold,
      })
      .from(badges)
      .where(and(eq(badges.studioId, studioId), eq(badges.retired, false)))
      .orderBy(badges.ruleType, badges.threshold),
  };
  if (!editors.has(db)) cache.set(studioId, rulebook);
  return rulebook;
}
