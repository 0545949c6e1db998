import { randomUUID } from 'node:crypto';

import { LIMITS } from '@gym/core/api/limits';
import { Refusal } from '@gym/core/api/refusals';
import type { Closure } from '@gym/core/sessions/schemas';
import { addDays, dayOf, instantOn } from '@gym/core/time/days';
import { and, eq, gte, type SQL } from 'drizzle-orm';

import type { Context } from '../context';
import type { Db } from '../db/database';
import { isRetry } from './classFields';
import { cancelSessions, changeTimetable } from './ending';
import { isAmong, timeZoneOf } from './rows';
import { closures, sessions } from './tables';
import { startingBetween } from './views';

export async function readClosures(
  db: Db,
  studioId: string,
  now: number
): Promise<Closure[]> {
  const today = dayOf(now, await timeZoneOf(db, studioId));
  return db
    .select()
    .from(closures)
    .where(and(eq(closures.studioId, studioId), gte(closures.lastDate, today)))
    .orderBy(closures.firstDate);
}

export function onDays(
  { firstDate, lastDate }: Omit<Closure, 'id'>,
  timeZone: string
): SQL | undefined {
  return startingBetween(
    instantOn(firstDate, '00:00', timeZone),
    instantOn(addDays(lastDate, 1), '00:00', timeZone)
  );
}

async function cancelDuring(
  tx: Db,
  studioId: string,
  closure: Closure,
  only?: SQL
): Promise<void> {
  const days = onDays(closure, await timeZoneOf(tx, studioId));
  const scheduled = and(
    eq(sessions.studioId, studioId),
    eq(sessions.status, 'scheduled')
  );
  await cancelSessions(tx, and(scheduled, days, only), closure.id);
}

export function addClosure(
  ctx: Context,
  studioId: string,
  input: Omit<Closure, 'id'> & { id?: string }
): Promise<{ closure: Closure; cancelled: number }> {
  const closure = { ...input, id: input.id ?? randomUUID() };
  return changeTimetable(ctx, studioId, async (tx, now) => {
    if (!(await isRetry(tx, closures, studioId, closure.id))) {
      if ((await readClosures(tx, studioId, now)).length >= LIMITS.page) {
        throw new Refusal(
          'limit_reached',
          `a studio has at most ${LIMITS.page} holidays ahead`
        );
      }
      await tx.insert(closures).values({ ...closure, studioId });
      await cancelDuring(tx, studioId, closure);
    }
    const cancelled = await tx.$count(
      sessions,
      cancelledBy(studioId, closure.id)
    );
    return { closure, cancelled };
  });
}

function cancelledBy(studioId: string, closureId: string): SQL | undefined {
  return and(
    eq(sessions.studioId, studioId),
    eq(sessions.closureId, closureId)
  );
}

export function liftClosure(
  ctx: Context,
  studioId: string,
  closureId: string
): Promise<void> {
  return changeTimetable(ctx, studioId, async (tx, now) => {
    const restored = await tx
      .update(sessions)
      .set({ status: 'scheduled', closureId: null })
      .where(
        and(
          cancelledBy(studioId, closureId),
          gte(sessions.startsAt, new Date(now))
        )
      )
      .returning({ id: sessions.id });
    const lifted = await tx
      .delete(closures)
      .where(and(eq(closures.id, closureId), eq(closures.studioId, studioId)))
      .returning();
    if (lifted.length === 0) throw new Refusal('not_found');

    // Holidays can overlap.
    const justRestored = isAmong(sessions.id, restored);
    for (const other of await readClosures(tx, studioId, now)) {
      await cancelDuring(tx, studioId, other, justRestored);
    }
  });
}
