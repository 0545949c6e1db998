import { hasRole, type Role } from '../studios/schemas';
import { HOUR_MS, MINUTE_MS } from '../time/days';
import { SESSION_LIMITS } from './limits';
import type { Session, SessionStatus } from './schemas';

export interface SessionTimes {
  status: SessionStatus;
  startsAt: number;
  durationMin: number;
  /** The real start. Null for a session that nobody started. */
  startedAt: number | null;
}

/** What the main button of a session offers to one person. */
export type JoinOffer =
  'lead' | 'joined' | 'join' | 'full' | 'remind' | 'ended' | 'cancelled';

export function timesOf(session: Session): SessionTimes {
  return {
    status: session.status,
    startsAt: Date.parse(session.startsAt),
    durationMin: session.durationMin,
    startedAt:
      session.startedAt === null ? null : Date.parse(session.startedAt),
  };
}

export function isUnfinished(status: SessionStatus): boolean {
  return status === 'scheduled' || status === 'live';
}

/** A late press of Start costs nobody their minutes. */
export function realStart(startsAt: number, pressedAt: number): number {
  return Math.min(startsAt, pressedAt);
}

/** Presence counts from here, and credit is dated here. */
export function countsFrom(times: SessionTimes): number {
  return times.startedAt ?? times.startsAt;
}

/** When a session ends if nobody ends it. */
export function autoEndAt(times: SessionTimes): number {
  return times.startedAt === null
    ? times.startsAt + times.durationMin * MINUTE_MS
    : times.startedAt + SESSION_LIMITS.autoEndHours * HOUR_MS;
}

export function isOverdue(times: SessionTimes, now: number): boolean {
  return isUnfinished(times.status) && now >= autoEndAt(times);
}

/** The stored status can lag behind the clock, above all on an offline phone. */
export function statusAt(times: SessionTimes, now: number): SessionStatus {
  return isOverdue(times, now) ? 'ended' : times.status;
}

export function joinOpensAt(startsAt: number): number {
  return startsAt - SESSION_LIMITS.joinOpensMinBefore * MINUTE_MS;
}

export function isOpenToJoin(times: SessionTimes, now: number): boolean {
  const status = statusAt(times, now);
  return (
    status === 'live' ||
    (status === 'scheduled' && now >= joinOpensAt(times.startsAt))
  );
}

export function isFull(capacity: number | null, taken: number): boolean {
  return capacity !== null && taken >= capacity;
}

export function mayControl(
  trainerId: string | null,
  person: { id: string; role: Role }
): boolean {
  return (
    person.role === 'admin' ||
    (hasRole(person.role, 'trainer') && person.id === trainerId)
  );
}

export function joinOffer(
  session: Session,
  membershipId: string,
  now: number
): JoinOffer {
  const times = timesOf(session);
  const status = statusAt(times, now);
  if (status === 'ended' || status === 'cancelled') return status;
  if (session.trainerId === membershipId) return 'lead';
  if (session.own?.joined) return 'joined';
  if (!isOpenToJoin(times, now)) return 'remind';
  return !session.own?.holdsPlace && isFull(session.capacity, session.taken)
    ? 'full'
    : 'join';
}
