import { type Db, publish } from '../db/database';

export const LIVE_CHANNEL = 'live';

export type LivePart = 'participants' | 'exercise' | 'timer';

/**
 * What one process tells all of them. A signal says only what to read again,
 * so it stays small, and neither its order nor a repeat can do harm.
 */
export type Signal =
  | { kind: 'session'; studioId: string; sessionId: string; parts: LivePart[] }
  | { kind: 'timetable' | 'wallLink'; studioId: string }
  | { kind: 'credit'; studioId: string; membershipIds: string[] }
  | { kind: 'person'; userId: string };

const IDS_PER_SIGNAL = 100;

export function signal(db: Db, message: Signal): Promise<void> {
  return publish(db, LIVE_CHANNEL, JSON.stringify(message));
}

export function signalSession(
  db: Db,
  { id, studioId }: { id: string; studioId: string },
  ...parts: LivePart[]
): Promise<void> {
  return signal(db, { kind: 'session', studioId, sessionId: id, parts });
}

export function signalTimetable(db: Db, studioId: string): Promise<void> {
  return signal(db, { kind: 'timetable', studioId });
}

export async function signalCredit(
  db: Db,
  studioId: string,
  allIds: string[]
): Promise<void> {
  for (let from = 0; from < allIds.length; from += IDS_PER_SIGNAL) {
    const membershipIds = allIds.slice(from, from + IDS_PER_SIGNAL);
    await signal(db, { kind: 'credit', studioId, membershipIds });
  }
}

/** Has every process check a person's token and rights on their open sockets. */
export function reviewConnections(db: Db, userId: string): Promise<void> {
  return signal(db, { kind: 'person', userId });
}
