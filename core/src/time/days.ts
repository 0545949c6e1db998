import { DateTime } from 'luxon';

/** A calendar day in a studio's time zone, as YYYY-MM-DD. Sorts as text. */
export type Day = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function toIso(at: number): string {
  return new Date(at).toISOString();
}

export function dayOf(at: number, timeZone: string): Day {
  return DateTime.fromMillis(at, { zone: timeZone }).toISODate() as Day;
}

/** The instant at which a studio's clock shows `localTime` (HH:mm) on `day`. */
export function instantOn(
  day: Day,
  localTime: string,
  timeZone: string
): number {
  return DateTime.fromISO(`${day}T${localTime}`, { zone: timeZone }).toMillis();
}

// Days carry no zone, so counting them in UTC meets no clock change.
export function addDays(day: Day, count: number): Day {
  return toIso(Date.parse(day) + count * DAY_MS).slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 1 is Monday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay() || 7;
}

export function mondayOf(day: Day): Day {
  return addDays(day, 1 - weekdayOf(day));
}
