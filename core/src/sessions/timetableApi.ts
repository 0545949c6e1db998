import * as z from 'zod';

import { endpoint } from '../api/endpoint';
import { id, instant, studioParams } from '../api/fields';
import { role } from '../studios/schemas';
import { SESSION_LIMITS } from './limits';
import {
  classInput,
  closure,
  durationMin,
  offsetCursor,
  person,
  plan,
  recurrenceInput,
  series,
  session,
  spansAtMost,
  timetableDay,
  timetableInstant,
} from './schemas';

const ALL_SERIES = '/studios/:studioId/series';
const CLOSURES = '/studios/:studioId/closures';
const seriesParams = studioParams.extend({ seriesId: id });
const seriesInput = classInput.extend(recurrenceInput.shape);

export const listSeries = endpoint({
  method: 'GET',
  path: ALL_SERIES,
  access: 'trainer',
  summary: 'The weekly series that have not run out, by weekday and time',
  params: studioParams,
  query: z.object({ cursor: offsetCursor }),
  reply: z.object({
    series: z.array(series),
    nextCursor: z.string().nullable(),
  }),
});

export const getSeries = endpoint({
  method: 'GET',
  path: `${ALL_SERIES}/:seriesId`,
  access: 'trainer',
  summary: 'One series with its plan',
  params: seriesParams,
  reply: z.object({ series, plan }),
});

export const createSeries = endpoint({
  method: 'POST',
  path: ALL_SERIES,
  access: 'trainer',
  summary: 'Create a weekly series and its coming sessions',
  params: studioParams,
  body: seriesInput
    .extend({ id: id.optional() })
    .refine(({ firstDate, lastDate }) => !lastDate || lastDate >= firstDate, {
      error: 'date_range',
      path: ['lastDate'],
    }),
  reply: z.object({ series }),
});

export const updateSeries = endpoint({
  method: 'PATCH',
  path: `${ALL_SERIES}/:seriesId`,
  access: 'trainer',
  summary: 'Change a series and its coming sessions; only the fields sent',
  params: seriesParams,
  body: seriesInput.partial(),
  reply: z.object({ series }),
});

export const cancelSeries = endpoint({
  method: 'DELETE',
  path: `${ALL_SERIES}/:seriesId`,
  access: 'trainer',
  summary: 'Stop a series and cancel its coming sessions',
  params: seriesParams,
});

export const listClosures = endpoint({
  method: 'GET',
  path: CLOSURES,
  access: 'trainer',
  summary: 'The holidays that are not over, by first day',
  params: studioParams,
  reply: z.object({ closures: z.array(closure) }),
});

export const createClosure = endpoint({
  method: 'POST',
  path: CLOSURES,
  access: 'admin',
  summary: 'Cancel every session on these days, and those a series adds later',
  params: studioParams,
  body: z
    .object({
      id: id.optional(),
      firstDate: timetableDay,
      lastDate: timetableDay,
    })
    .refine(
      ({ firstDate, lastDate }) =>
        spansAtMost(firstDate, lastDate, SESSION_LIMITS.closureDays),
      { error: 'date_range', path: ['lastDate'] }
    ),
  reply: z.object({ closure, cancelled: z.int() }),
});

export const deleteClosure = endpoint({
  method: 'DELETE',
  path: `${CLOSURES}/:closureId`,
  access: 'admin',
  summary: 'Lift a holiday and bring back the coming sessions it cancelled',
  params: studioParams.extend({ closureId: id }),
});

export const findClashes = endpoint({
  method: 'POST',
  path: '/studios/:studioId/session-clashes',
  access: 'trainer',
  summary: 'Where a trainer would be in two places; changes nothing',
  params: studioParams,
  body: z.object({
    trainerId: id,
    durationMin,
    when: z.union([z.object({ startsAt: timetableInstant }), recurrenceInput]),
    /** What is being edited cannot clash with itself. */
    exceptSessionId: id.optional(),
    exceptSeriesId: id.optional(),
  }),
  reply: z.object({
    clashes: z.array(
      z.object({ id, title: z.string(), startsAt: instant, durationMin })
    ),
  }),
});

export const listTrainers = endpoint({
  method: 'GET',
  path: '/studios/:studioId/trainers',
  access: 'trainer',
  summary: 'Everyone who can lead a session, by name',
  params: studioParams,
  reply: z.object({ trainers: z.array(person.extend({ role })) }),
});

export const listEarlierPlans = endpoint({
  method: 'GET',
  path: '/studios/:studioId/session-plans',
  access: 'trainer',
  summary: 'The latest session with a plan for each title, to copy it from',
  params: studioParams,
  reply: z.object({ sessions: z.array(session) }),
});

export const getSessionTasks = endpoint({
  method: 'GET',
  path: '/studios/:studioId/session-tasks',
  access: 'trainer',
  summary: 'What waits for the caller in the console',
  params: studioParams,
  reply: z.object({
    /** For admins: the next session of each series, and single ones. */
    needTrainer: z.array(session),
    /** Ended without a Start, so they pay nobody until the roll is called. */
    needRollCall: z.array(session),
  }),
});
