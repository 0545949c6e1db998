import type { Series } from '@gym/core/sessions/schemas';
import {
  cancelSeries,
  createClosure,
  createSeries,
  deleteClosure,
  findClashes,
  getSeries,
  getSessionTasks,
  listClosures,
  listEarlierPlans,
  listSeries,
  listTrainers,
  updateSeries,
} from '@gym/core/sessions/timetableApi';
import { dayOf } from '@gym/core/time/days';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../context';
import { onlyRow } from '../db/database';
import { route } from '../http/route';
import { describeExercises } from '../library/link';
import { addClosure, liftClosure, readClosures } from './closures';
import { endOverdueOf } from './ending';
import { readPage } from './paging';
import {
  readClashes,
  readEarlierPlans,
  readTasks,
  readTrainers,
} from './planning';
import { timeZoneOf } from './rows';
import {
  addSeries,
  changeSeries,
  findSeries,
  isRunning,
  readSeries,
  removeSeries,
} from './series';
import { series } from './tables';

export function registerTimetable(app: FastifyInstance, ctx: Context): void {
  const { db } = ctx;
  const show = async (
    studioId: string,
    id: string
  ): Promise<{ series: Series }> => ({
    series: onlyRow(await readSeries(db, studioId, eq(series.id, id))),
  });

  route(app, listSeries, async ({ params: { studioId }, query }) => {
    const today = dayOf(ctx.now(), await timeZoneOf(db, studioId));
    const { rows, nextCursor } = await readPage(query.cursor, (slice) =>
      readSeries(db, studioId, isRunning(today), slice)
    );
    return { series: rows, nextCursor };
  });

  route(app, getSeries, async ({ params: { studioId, seriesId } }) => {
    const { plan } = await findSeries(db, studioId, seriesId);
    return {
      ...(await show(studioId, seriesId)),
      plan: await describeExercises(db, studioId, plan),
    };
  });

  route(app, createSeries, async ({ caller, body }) =>
    show(caller.studioId, await addSeries(ctx, caller, body))
  );

  route(app, updateSeries, async ({ caller, params: { seriesId }, body }) => {
    await changeSeries(ctx, caller, seriesId, body);
    return show(caller.studioId, seriesId);
  });

  route(app, cancelSeries, ({ caller, params }) =>
    removeSeries(ctx, caller, params.seriesId)
  );

  route(app, listClosures, async ({ params }) => ({
    closures: await readClosures(db, params.studioId, ctx.now()),
  }));

  route(app, createClosure, ({ params, body }) =>
    addClosure(ctx, params.studioId, body)
  );

  route(app, deleteClosure, ({ params }) =>
    liftClosure(ctx, params.studioId, params.closureId)
  );

  route(app, findClashes, async ({ params, body }) => ({
    clashes: await readClashes(db, params.studioId, ctx.now(), body),
  }));

  route(app, listTrainers, async ({ params }) => ({
    trainers: await readTrainers(db, params.studioId),
  }));

  route(app, listEarlierPlans, async ({ caller }) => ({
    sessions: await readEarlierPlans(db, caller, ctx.now()),
  }));

  route(app, getSessionTasks, async ({ caller }) => {
    await endOverdueOf(db, caller.studioId, ctx.now());
    return readTasks(db, caller, ctx.now());
  });
}
