/** 90 gives "1:30". Minutes run past 59, as on a stopwatch. */
export function formatDuration(seconds: number): string {
  const whole = Math.floor(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

const TYPED_DURATION = /^(?:(\d+)|(\d*):([0-5]\d))$/;

/** Reads "90" or "1:30" as seconds. Anything else is null. */
export function parseDuration(typed: string): number | null {
  const [match, plain, minutes, seconds] =
    TYPED_DURATION.exec(typed.replace(/\s*:\s*/, ':').trim()) ?? [];
  if (match === undefined) return null;
  return plain ? Number(plain) : Number(minutes) * 60 + Number(seconds);
}
