import { LIMITS } from '@gym/core/api/limits';
import type { SettingChangePage } from '@gym/core/tuning/api';
import { and, desc, eq, max, sql } from 'drizzle-orm';

import { users } from '../accounts/tables';
import type { Db } from '../db/database';
import { memberships } from '../studios/tables';
import { settingChanges } from './tables';

type Change = Omit<typeof settingChanges.$inferInsert, 'id' | 'studioId'>;

/** Needs the studio row locked, which keeps the ids in order. */
export async function recordChanges(
  tx: Db,
  studioId: string,
  changes: Change[]
): Promise<void> {
  if (changes.length === 0) return;
  const [last] = await tx
    .select({ id: max(settingChanges.id) })
    .from(settingChanges)
    .where(eq(settingChanges.studioId, studioId));
  const firstId = (last?.id ?? 0) + 1;
  await tx.insert(settingChanges).values(
    changes.map((change, index) => ({
      ...change,
      studioId,
      id: firstId + index,
    }))
  );
}

export async function readChanges(
  db: Db,
  studioId: string,
  cursor?: string
): Promise<SettingChangePage> {
  const rows = await db
    .select({ change: settingChanges, changedBy: users.displayName })
    .from(settingChanges)
    .leftJoin(memberships, eq(memberships.id, settingChanges.changedBy))
    .leftJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        eq(settingChanges.studioId, studioId),
        cursor ? sql`${settingChanges.id} < ${cursor}::bigint` : undefined
      )
    )
    .orderBy(desc(settingChanges.id))
    .limit(LIMITS.page);
  const lastId = rows.at(-1)?.change.id ?? 1;
  return {
    changes: rows.map(({ change, changedBy }) => ({
      ...change,
      changedBy,
      at: change.at.toISOString(),
    })),
    nextCursor: lastId > 1 ? String(lastId) : null,
  };
}
