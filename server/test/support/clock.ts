export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Stands still until it is moved. It starts on a Monday, 10:00 in Berlin. */
export function createClock(start = '2027-01-11T09:00:00Z') {
  let time = Date.parse(start);
  return {
    now: () => time,
    iso: (offsetMs = 0) => new Date(time + offsetMs).toISOString(),
    set: (instant: string | number) => void (time = +new Date(instant)),
    advance: (ms: number) => void (time += ms),
  };
}

export type Clock = ReturnType<typeof createClock>;
