import { deviceStorage } from '../storage/storage';

const KEY = 'clockOffset';
const HALF_SECOND_MS = 500;

let offsetMs = 0;

/** The time on the server's clock, whatever the phone's own says. */
export function serverNow(): number {
  return Date.now() + offsetMs;
}

export async function restoreServerClock(): Promise<void> {
  offsetMs = (await deviceStorage.get<number>(KEY)) ?? 0;
}

/**
 * The server read its clock at some moment between `sentAt` and now. The offset
 * moves only when that reading proves it wrong, so timers do not jitter.
 */
export function noteServerTime(
  serverMs: number,
  sentAt = Date.now(),
  precisionMs = 0
): void {
  const halfTripMs = (Date.now() - sentAt) / 2;
  const measuredMs = Math.round(serverMs - sentAt - halfTripMs);
  if (Math.abs(measuredMs - offsetMs) > halfTripMs + precisionMs) {
    offsetMs = measuredMs;
    deviceStorage.set(KEY, offsetMs).catch(console.warn);
  }
}

/** The header drops the milliseconds, and a server may reuse it for a moment. */
export function noteDateHeader(header: string | null, sentAt: number): void {
  if (header)
    noteServerTime(
      Date.parse(header) + HALF_SECOND_MS,
      sentAt,
      2 * HALF_SECOND_MS
    );
}
