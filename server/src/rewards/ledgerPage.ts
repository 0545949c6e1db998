import { LIMITS } from '@gym/core/api/limits';
import type { LedgerPage } from '@gym/core/rewards/api';
import { and, desc, eq, sql } from 'drizzle-orm';

import type { Db } from '../db/database';
import { ledgerEntries } from './tables';

export async function readLedger(
  db: Db,
  membershipId: string,
  cursor?: string
): Promise<LedgerPage> {
  const rows = await db
    .select()
    .from(ledgerEntries)
    .where(
      and(
        eq(ledgerEntries.membershipId, membershipId),
        cursor ? sql`${ledgerEntries.id} < ${cursor}::bigint` : undefined
      )
    )
    .orderBy(desc(ledgerEntries.id))
    .limit(LIMITS.page);

  // Ids count from 1 without gaps, so the last one tells whether more follow.
  const lastId = rows.at(-1)?.id ?? 1;
  return {
    entries: rows.map((row) => ({ ...row, at: row.at.toISOString() })),
    nextCursor: lastId > 1 ? String(lastId) : null,
  };
}
