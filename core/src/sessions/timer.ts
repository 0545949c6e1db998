/** The class timer as instants, so that it outlives any phone or process. */
export interface ClassTimer {
  runningSince: number | null;
  /** The time that had run before `runningSince`. */
  bankedMs: number;
}

export const RESET_TIMER: ClassTimer = { runningSince: null, bankedMs: 0 };

export function elapsedAt(timer: ClassTimer, now: number): number {
  return timer.bankedMs + Math.max(0, now - (timer.runningSince ?? now));
}

export function startTimer(timer: ClassTimer, now: number): ClassTimer {
  return { ...timer, runningSince: timer.runningSince ?? now };
}

export function pauseTimer(timer: ClassTimer, now: number): ClassTimer {
  return { runningSince: null, bankedMs: elapsedAt(timer, now) };
}

/** Read it with `elapsedAt(timer, phoneNow + clockOffset)`. */
export function timerFromReading(reading: {
  running: boolean;
  elapsedMs: number;
  serverTime: string;
}): ClassTimer {
  return {
    runningSince: reading.running ? Date.parse(reading.serverTime) : null,
    bankedMs: reading.elapsedMs,
  };
}

/** What to add to the phone's clock, supposing both ways took equally long. */
export function clockOffset(
  sentAt: number,
  serverTime: number,
  receivedAt: number
): number {
  return serverTime - (sentAt + receivedAt) / 2;
}
