import { setImmediate as nextTurn } from 'node:timers/promises';

import { SESSION_LIMITS } from '@gym/core/sessions/limits';
import { addDays, dayOf } from '@gym/core/time/days';
import { and, eq, gt, isNull, lt, ne, or } from 'drizzle-orm';

import type { Context } from '../context';
import { studios } from '../studios/tables';
import { changeTimetable, endIfOverdue, findOverdue } from './ending';
import { extendSeries } from './placing';
import { timeZoneOf } from './rows';
import { findSeries, isRunning, reviseSeries } from './series';
import { series } from './tables';

type Ref = { id: string; studioId: string };

/** Series that are about to run short, or whose studio has changed its zone. */
function findSeriesToTend(ctx: Context): Promise<Ref[]> {
  // No studio's date is more than a day behind UTC.
  const earliestToday = addDays(dayOf(ctx.now(), 'utc'), -1);
  const runsShort = and(
    lt(
      series.placedThrough,
      addDays(earliestToday, SESSION_LIMITS.seriesHorizonDays)
    ),
    or(isNull(series.lastDate), gt(series.lastDate, series.placedThrough))
  );
  return ctx.db
    .select({ id: series.id, studioId: series.studioId })
    .from(series)
    .innerJoin(studios, eq(studios.id, series.studioId))
    .where(
      and(
        isRunning(earliestToday),
        or(runsShort, ne(series.timeZone, studios.timeZone))
      )
    );
}

function tendSeries(ctx: Context, { id, studioId }: Ref): Promise<void> {
  return changeTimetable(ctx, studioId, async (tx, now) => {
    const row = await findSeries(tx, studioId, id);
    const timeZone = await timeZoneOf(tx, studioId);
    if (timeZone === row.timeZone) await extendSeries(tx, row, now);
    else await reviseSeries(tx, row, now, { rule: { timeZone } });
  });
}

export async function runSessionsDue(ctx: Context): Promise<void> {
  const overdue = await findOverdue(ctx.db, ctx.now());
  const jobs = [
    ...overdue.map((each) => () => endIfOverdue(ctx.db, each, ctx.now())),
    ...(await findSeriesToTend(ctx)).map((each) => () => tendSeries(ctx, each)),
  ];
  // One studio's failure must not hold up the others.
  const failures: unknown[] = [];
  for (const job of jobs) {
    await job().catch((error: unknown) => failures.push(error));
    // The embedded database runs on the main thread, so let requests in.
    await nextTurn();
  }
  if (failures.length > 0) throw failures[0];
}
