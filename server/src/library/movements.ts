import { randomUUID } from 'node:crypto';

import { LIMITS } from '@gym/core/api/limits';
import { Refusal } from '@gym/core/api/refusals';
import type {
  Movement,
  MovementDetails,
  NewMovement,
} from '@gym/core/library/schemas';
import { movementKey } from '@gym/core/paths/movements';
import {
  and,
  eq,
  gt,
  inArray,
  ne,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';

import type { Db } from '../db/database';
import { bumpRules } from '../rewards/rulebook';
import { assertOwnVideos } from './link';
import { movements } from './tables';

function withoutAccents(text: SQLWrapper | string): SQL {
  return sql`regexp_replace(normalize(${text}::text, nfd), '[\\u0300-\\u036f]', '', 'g')`;
}

export async function searchLibrary(
  db: Db,
  studioId: string,
  { search = '', cursor }: { search?: string; cursor?: string }
): Promise<{ movements: Movement[]; nextCursor: string | null }> {
  const inStudio = eq(movements.studioId, studioId);
  const plainName = withoutAccents(movements.nameKey);
  const words = movementKey(search)
    .split(/[\s-]+/)
    .map((word) => sql`strpos(${plainName}, ${withoutAccents(word)}) > 0`);
  const sortKey = sql`${plainName} || ' ' || ${movements.nameKey}`;
  const afterCursor = (id: string): SQL =>
    gt(
      sortKey,
      db
        .select({ sortKey })
        .from(movements)
        .where(and(inStudio, eq(movements.id, id)))
    );

  const rows = await db
    .select()
    .from(movements)
    .where(and(inStudio, ...words, cursor ? afterCursor(cursor) : undefined))
    .orderBy(sortKey)
    .limit(LIMITS.page + 1);
  const page = rows.slice(0, LIMITS.page);
  const last = rows.length > page.length ? page.at(-1) : undefined;
  return { movements: page, nextCursor: last?.id ?? null };
}

export function findByNames(
  db: Db,
  studioId: string,
  names: string[]
): Promise<Movement[]> {
  return db
    .select()
    .from(movements)
    .where(
      and(
        eq(movements.studioId, studioId),
        inArray(movements.nameKey, names.map(movementKey))
      )
    );
}

/** What a studio has already written or filmed is never overwritten here. */
export function addToLibrary(
  db: Db,
  studioId: string,
  entries: NewMovement[]
): Promise<Movement[]> {
  const rows = entries.map((entry) => ({
    ...entry,
    id: randomUUID(),
    studioId,
    nameKey: movementKey(entry.name),
    instructions: entry.instructions || null,
  }));
  const distinct = new Map(rows.map((row) => [row.nameKey, row]));

  return db.transaction(async (tx) => {
    await bumpRules(tx, studioId);
    await assertOwnVideos(tx, studioId, entries);
    return tx
      .insert(movements)
      .values([...distinct.values()])
      .onConflictDoUpdate({
        target: [movements.studioId, movements.nameKey],
        set: {
          instructions: sql`coalesce(${movements.instructions}, excluded.instructions)`,
          unit: sql`coalesce(${movements.unit}, excluded.unit)`,
          videoKey: sql`coalesce(${movements.videoKey}, excluded.video_key)`,
        },
      })
      .returning();
  });
}

export function changeMovement(
  db: Db,
  { studioId, movementId }: { studioId: string; movementId: string },
  change: Partial<MovementDetails>
): Promise<Movement> {
  const inStudio = eq(movements.studioId, studioId);
  const own = and(inStudio, eq(movements.id, movementId));

  return db.transaction(async (tx) => {
    await bumpRules(tx, studioId);
    const [before] = await tx.select().from(movements).where(own);
    if (!before) throw new Refusal('not_found');
    await assertOwnVideos(tx, studioId, [change]);

    const entry = { ...before, ...change };
    const nameKey = movementKey(entry.name);
    const namesake = and(
      inStudio,
      eq(movements.nameKey, nameKey),
      ne(movements.id, movementId)
    );
    if ((await tx.$count(movements, namesake)) > 0) {
      throw new Refusal('name_taken', 'another library entry has this name');
    }
    const after = {
      ...entry,
      nameKey,
      renamed: before.renamed || entry.name !== before.name,
      instructions: entry.instructions || null,
    };
    await tx.update(movements).set(after).where(own);
    return after;
  });
}
