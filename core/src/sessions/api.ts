import * as z from 'zod';

import { endpoint } from '../api/endpoint';
import { id, instant, studioParams } from '../api/fields';
import { DAY_MS } from '../time/days';
import { SESSION_LIMITS } from './limits';
import {
  classInput,
  durationMin,
  plan,
  session,
  sessionParams,
  sessionReply,
  timetableInstant,
} from './schemas';

const SESSION = '/studios/:studioId/sessions/:sessionId';

/** `following` is this session and all later ones of its series. */
export const changeScope = z.enum(['one', 'following']);
export type ChangeScope = z.output<typeof changeScope>;

export const listSessions = endpoint({
  method: 'GET',
  path: '/studios/:studioId/sessions',
  access: 'member',
  summary: 'Sessions that start at or after `from` and before `to`, by start',
  params: studioParams,
  query: z
    .object({ from: timetableInstant, to: timetableInstant })
    .refine(({ from, to }) => {
      const days = (Date.parse(to) - Date.parse(from)) / DAY_MS;
      return days >= 0 && days <= SESSION_LIMITS.calendarDays;
    }, 'date_range'),
  reply: z.object({ sessions: z.array(session) }),
});

export const listOpenSessions = endpoint({
  method: 'GET',
  path: '/studios/:studioId/open-sessions',
  access: 'member',
  summary: 'Sessions that are live or open to join now, by start',
  params: studioParams,
  reply: z.object({ sessions: z.array(session), serverTime: instant }),
});

export const getSession = endpoint({
  method: 'GET',
  path: SESSION,
  access: 'member',
  summary: 'One session with its plan',
  params: sessionParams,
  reply: z.object({ session, plan }),
});

export const createSession = endpoint({
  method: 'POST',
  path: '/studios/:studioId/sessions',
  access: 'trainer',
  summary:
    'Schedule a session, or start a spontaneous one that is live at once',
  params: studioParams,
  body: z.discriminatedUnion('spontaneous', [
    classInput.extend({
      id: id.optional(),
      spontaneous: z.literal(false).optional(),
      startsAt: timetableInstant,
    }),
    classInput.extend({
      id: id.optional(),
      spontaneous: z.literal(true),
      durationMin: durationMin.default(SESSION_LIMITS.spontaneousDurationMin),
    }),
  ]),
  reply: sessionReply,
});

export const updateSession = endpoint({
  method: 'PATCH',
  path: SESSION,
  access: 'trainer',
  summary: 'Change, move, reassign or take over; only the fields sent change',
  params: sessionParams,
  body: classInput
    .extend({ startsAt: timetableInstant, scope: changeScope })
    .partial(),
  reply: sessionReply,
});

export const cancelSession = endpoint({
  method: 'POST',
  path: `${SESSION}/cancel`,
  access: 'trainer',
  summary: 'Cancel a session, or end its series with it',
  params: sessionParams,
  query: z.object({ scope: changeScope.optional() }),
  reply: sessionReply,
});

export const restoreSession = endpoint({
  method: 'POST',
  path: `${SESSION}/restore`,
  access: 'trainer',
  summary: 'Undo the cancellation of a session whose time is not over',
  params: sessionParams,
  reply: sessionReply,
});

export const startSession = endpoint({
  method: 'POST',
  path: `${SESSION}/start`,
  access: 'trainer',
  summary: 'Make a session live',
  params: sessionParams,
  reply: sessionReply,
});

export const endSession = endpoint({
  method: 'POST',
  path: `${SESSION}/end`,
  access: 'trainer',
  summary: 'End a live session and pay its credit',
  params: sessionParams,
  reply: sessionReply,
});

export const joinSession = endpoint({
  method: 'POST',
  path: `${SESSION}/join`,
  access: 'member',
  summary: 'Take a place, leaving any other session',
  params: sessionParams,
  reply: sessionReply,
});

export const leaveSession = endpoint({
  method: 'POST',
  path: `${SESSION}/leave`,
  access: 'member',
  summary: 'Free the place and stop being present',
  params: sessionParams,
  reply: sessionReply,
});
