import * as z from 'zod';

import { endpoint } from '../api/endpoint';
import { day, id, instant, locale, studioParams, text } from '../api/fields';
import { LIMITS } from '../api/limits';
import { SESSION_LIMITS } from './limits';
import {
  attendee,
  offsetCursor,
  person,
  session,
  sessionParams,
  spansAtMost,
  timetableDay,
} from './schemas';

const SESSION = '/studios/:studioId/sessions/:sessionId';
const REPORTS = '/studios/:studioId/attendance';
const nextCursor = z.string().nullable();
const pageQuery = z.object({ cursor: offsetCursor });
const searchQuery = pageQuery.extend({
  search: text(LIMITS.titleChars).optional(),
});

export const getAttendance = endpoint({
  method: 'GET',
  path: `${SESSION}/attendance`,
  access: 'trainer',
  summary: 'Everyone who joined or was marked, and who gets credit',
  params: sessionParams,
  reply: z.object({ neededMs: z.int(), attendees: z.array(attendee) }),
});

export const rollCallRow = attendee.extend({
  regular: z.boolean(),
  /** The mark, else the credit, else (never started) whether they joined. */
  ticked: z.boolean(),
});
export type RollCallRow = z.output<typeof rollCallRow>;

export const getRollCall = endpoint({
  method: 'GET',
  path: `${SESSION}/roll-call`,
  access: 'trainer',
  summary: 'The studio to tick off: who joined, then regulars, then the rest',
  params: sessionParams,
  query: searchQuery,
  reply: z.object({ rows: z.array(rollCallRow), nextCursor }),
});

export const markAttendance = endpoint({
  method: 'PUT',
  path: `${SESSION}/attendance/:membershipId`,
  access: 'trainer',
  summary: 'Mark one person present or absent, overriding the clock',
  params: sessionParams.extend({ membershipId: id }),
  body: z.object({ present: z.boolean() }),
});

export const saveRollCall = endpoint({
  method: 'POST',
  path: `${SESSION}/roll-call`,
  access: 'trainer',
  summary: 'Mark several people at once, which also answers the prompt',
  params: sessionParams,
  body: z.object({
    marks: z
      .array(z.object({ membershipId: id, present: z.boolean() }))
      .max(SESSION_LIMITS.marksPerCall),
  }),
});

export const listPastSessions = endpoint({
  method: 'GET',
  path: `${REPORTS}/sessions`,
  access: 'trainer',
  summary: 'Ended sessions, latest first',
  params: studioParams,
  query: pageQuery.extend({ seriesId: id.optional() }),
  reply: z.object({ sessions: z.array(session), nextCursor }),
});

export const memberAttendance = person.extend({
  sessionsCredited: z.int(),
  /** The last day with a class or a completed stage. */
  lastActiveDay: day.nullable(),
  memberSince: instant,
});
export type MemberAttendance = z.output<typeof memberAttendance>;

const memberPage = z.object({
  members: z.array(memberAttendance),
  total: z.int(),
  nextCursor,
});

export const listMemberAttendance = endpoint({
  method: 'GET',
  path: `${REPORTS}/members`,
  access: 'trainer',
  summary: 'Everyone in the studio by name, with their count of classes',
  params: studioParams,
  query: searchQuery,
  reply: memberPage,
});

export const listInactiveMembers = endpoint({
  method: 'GET',
  path: `${REPORTS}/inactive`,
  access: 'trainer',
  summary: 'Members who have not trained for 14 days, latest drop-out first',
  params: studioParams,
  query: pageQuery,
  reply: memberPage,
});

export const getMemberHistory = endpoint({
  method: 'GET',
  path: `${REPORTS}/members/:membershipId`,
  access: 'trainer',
  summary: 'The ended sessions in which one person had a part, latest first',
  params: studioParams.extend({ membershipId: id }),
  query: pageQuery,
  reply: z.object({
    member: memberAttendance,
    visits: z.array(
      z.object({
        sessionId: id,
        title: z.string(),
        startsAt: instant,
        presentMs: z.int(),
        mark: z.boolean().nullable(),
        credited: z.boolean(),
      })
    ),
    nextCursor,
  }),
});

export const seriesFill = z.object({
  seriesId: id,
  title: z.string(),
  weekdays: z.array(z.int()),
  localTime: z.string(),
  capacity: z.int().nullable(),
  /** How many were credited in each session, oldest first. */
  attendances: z.array(z.int()),
  average: z.number(),
  /** The share of places used; null without a capacity. Can exceed 1. */
  fill: z.number().nullable(),
});
export type SeriesFill = z.output<typeof seriesFill>;

export const listSeriesFill = endpoint({
  method: 'GET',
  path: `${REPORTS}/series`,
  access: 'trainer',
  summary: 'How full each series ran in the last eight weeks',
  params: studioParams,
  query: pageQuery,
  reply: z.object({ series: z.array(seriesFill), nextCursor }),
});

export const exportAttendance = endpoint({
  method: 'GET',
  path: `${REPORTS}/export`,
  access: 'trainer',
  summary: 'Attendance as CSV text for a spreadsheet in the given language',
  params: studioParams,
  query: z
    .object({ firstDate: timetableDay, lastDate: timetableDay, locale })
    .refine(
      ({ firstDate, lastDate }) =>
        spansAtMost(firstDate, lastDate, SESSION_LIMITS.exportDays),
      { error: 'date_range', path: ['lastDate'] }
    ),
  // In JSON, because reading a body as text strips the mark that Excel needs.
  reply: z.object({ fileName: z.string(), csv: z.string() }),
});
