import * as z from 'zod';

import { id, instant, locale } from '../api/fields';
import { exercise } from '../paths/schemas';
import { participant } from './schemas';

export const LIVE_PATH = '/live';

/** The first subprotocol; the token is the second. */
export const LIVE_PROTOCOLS = { person: 'bearer', wall: 'wall' } as const;

/** The close code for a token or wall link that no longer holds. */
export const CLOSE_UNAUTHENTICATED = 4401;

export const clientEvent = z.discriminatedUnion('type', [
  z.object({
    type: z.literal([
      'session.join',
      'session.leave',
      'session.state',
      'session.unwatch',
      'session.end',
      'timer.start',
      'timer.pause',
    ]),
    sessionId: id,
  }),
  z.object({ type: z.literal('exercise.set'), sessionId: id, exerciseId: id }),
  z.object({ type: z.literal('studio.watch'), studioId: id }),
  z.object({ type: z.literal('ping'), sentAt: z.number() }),
]);
export type ClientEvent = z.output<typeof clientEvent>;

export const timerReading = z.object({
  running: z.boolean(),
  elapsedMs: z.int(),
  serverTime: instant,
});
export type TimerReading = z.output<typeof timerReading>;

/** All that a wall screen learns: it names no person. */
export const wallView = z.object({
  studioName: z.string(),
  timeZone: z.string(),
  locale,
  /** The latest to start comes first. */
  live: z.array(
    z.object({
      sessionId: id,
      title: z.string(),
      participantCount: z.int(),
      exercise: exercise.nullable(),
      /** Signed anew in every view; `exercise.videoKey` tells if it changed. */
      videoUrl: z.string().nullable(),
      nextExerciseName: z.string().nullable(),
      timer: timerReading,
    })
  ),
  upcoming: z.array(
    z.object({ sessionId: id, title: z.string(), startsAt: instant })
  ),
});
export type WallView = z.output<typeof wallView>;

export const serverEvent = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('participants'),
    sessionId: id,
    participants: z.array(participant),
  }),
  z.object({
    type: z.literal('exercise'),
    sessionId: id,
    exercise: exercise.nullable(),
  }),
  timerReading.extend({ type: z.literal('timer'), sessionId: id }),
  z.object({ type: z.literal('ended'), sessionId: id, cancelled: z.boolean() }),
  /** The receiver is out of the session, perhaps by their other device. */
  z.object({ type: z.literal('left'), sessionId: id }),
  /** Some session of the studio changed: read the lists again. */
  z.object({ type: z.literal('timetable'), studioId: id }),
  /** The receiver's class credit changed: read rewards and balances again. */
  z.object({ type: z.literal('credit'), studioId: id }),
  z.object({
    type: z.literal('pong'),
    sentAt: z.number(),
    serverTime: instant,
  }),
  wallView.extend({ type: z.literal('wall') }),
  z.object({
    type: z.literal('error'),
    code: z.string(),
    message: z.string(),
    sessionId: id.optional(),
    studioId: id.optional(),
    /** The type of the event that was refused. */
    event: z.string().optional(),
  }),
]);
export type ServerEvent = z.output<typeof serverEvent>;
