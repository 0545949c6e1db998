import { MINUTE_MS } from '../time/days';
import { countsFrom, type SessionTimes } from './lifecycle';

/**
 * One person's part in one session. A sum stands in for the list of their
 * stretches: the real start is never after the planned one and never moves
 * into the past beyond it, so what a stretch counts is known when it closes.
 */
export interface Presence {
  /** The first Join. Null for someone who was only marked. */
  joinedAt: number | null;
  /** The start of the open stretch. */
  presentSince: number | null;
  /** The counted time of the closed stretches. */
  presentMs: number;
  /** The trainer's mark, which overrides the clock. */
  mark: boolean | null;
}

export function presentMsAt(
  presence: Presence,
  times: SessionTimes,
  at: number
): number {
  if (presence.presentSince === null) return presence.presentMs;
  const from = Math.max(presence.presentSince, countsFrom(times));
  return presence.presentMs + Math.max(0, at - from);
}

/** Half of the shorter of the planned and the real length. */
export function neededMs(times: SessionTimes, endAt: number): number {
  const realMs = Math.max(0, endAt - countsFrom(times));
  return Math.ceil(Math.min(times.durationMin * MINUTE_MS, realMs) / 2);
}

export function earnsCredit(
  presence: Presence,
  times: SessionTimes,
  endAt: number
): boolean {
  if (times.status === 'cancelled') return false;
  if (presence.mark !== null) return presence.mark;
  if (times.startedAt === null) return false;
  const presentMs = presentMsAt(presence, times, endAt);
  const tookPart = presentMs > 0 || presence.presentSince !== null;
  return tookPart && presentMs >= neededMs(times, endAt);
}

/** Someone ticked in the room, phone in the locker, fills a place too. */
export function holdsPlace(presence: Presence): boolean {
  return (
    presence.presentSince !== null ||
    (presence.mark === true && presence.joinedAt === null)
  );
}
