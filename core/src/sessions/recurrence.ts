import { DateTime } from 'luxon';

import {
  addDays,
  type Day,
  dayOf,
  daysBetween,
  instantOn,
  MINUTE_MS,
  weekdayOf,
} from '../time/days';
import { SESSION_LIMITS } from './limits';

export interface Recurrence {
  /** 1 is Monday. */
  weekdays: number[];
  localTime: string;
  firstDate: Day;
  lastDate: Day | null;
}

export interface Occurrence {
  day: Day;
  startsAt: number;
}

export interface Slot {
  startsAt: number;
  durationMin: number;
}

export function laterDay(one: Day, other: Day): Day {
  return one > other ? one : other;
}

/** The last day for which a series' sessions must exist today. */
export function horizonOf(firstDate: Day, today: Day): Day {
  return addDays(laterDay(firstDate, today), SESSION_LIMITS.seriesHorizonDays);
}

/** The occurrences on the days `from` to `through`, leaving out the past. */
export function occurrences(
  rule: Recurrence,
  timeZone: string,
  span: { from: Day; through: Day; now: number }
): Occurrence[] {
  const first = laterDay(span.from, rule.firstDate);
  const last =
    rule.lastDate && rule.lastDate < span.through
      ? rule.lastDate
      : span.through;
  return Array.from({ length: daysBetween(first, last) + 1 }, (_, index) =>
    addDays(first, index)
  )
    .filter((day) => rule.weekdays.includes(weekdayOf(day)))
    .map((day) => ({ day, startsAt: instantOn(day, rule.localTime, timeZone) }))
    .filter(({ startsAt }) => startsAt >= span.now);
}

/** Back-to-back classes do not overlap. */
export function overlaps(one: Slot, other: Slot): boolean {
  return (
    one.startsAt < other.startsAt + other.durationMin * MINUTE_MS &&
    other.startsAt < one.startsAt + one.durationMin * MINUTE_MS
  );
}

/**
 * Gives a series' existing days their places under a changed rule, so that
 * sessions move instead of being replaced and reminders can follow them. A day
 * that is still wanted stays; any other takes the free day nearest to itself
 * plus `shiftDays`. A day missing from the result has no place any more.
 */
export function rematchDays(
  existing: Day[],
  wanted: Day[],
  shiftDays: number
): Map<Day, Day> {
  const free = new Set(wanted);
  const places = new Map<Day, Day>();
  for (const day of existing) {
    if (free.delete(day)) places.set(day, day);
  }
  for (const day of existing.filter((each) => !places.has(each))) {
    const distance = (other: Day): number =>
      Math.abs(daysBetween(day, other) - shiftDays);
    const [nearest] = [...free]
      .filter((other) => distance(other) <= SESSION_LIMITS.seriesShiftDays)
      .sort((one, other) => distance(one) - distance(other));
    if (nearest && free.delete(nearest)) places.set(day, nearest);
  }
  return places;
}

/**
 * The rule for the session of `day` and all that follow, moved to `startsAt`.
 * Null if that is a week or more away, or a weekday that the series already has.
 */
export function shiftedRule(
  rule: Recurrence,
  timeZone: string,
  day: Day,
  startsAt: number
): { rule: Recurrence; shiftDays: number } | null {
  const newDay = dayOf(startsAt, timeZone);
  const shiftDays = daysBetween(day, newDay);
  const kept = rule.weekdays.filter((each) => each !== weekdayOf(day));
  if (
    Math.abs(shiftDays) > SESSION_LIMITS.seriesShiftDays ||
    kept.includes(weekdayOf(newDay))
  ) {
    return null;
  }

  // The last session of that weekday must not move beyond the series' end.
  const lastOfWeekday = (last: Day): Day =>
    addDays(newDay, 7 * Math.floor(daysBetween(day, last) / 7));
  return {
    shiftDays,
    rule: {
      weekdays: [...kept, weekdayOf(newDay)].sort(),
      localTime: DateTime.fromMillis(startsAt, { zone: timeZone }).toFormat(
        'HH:mm'
      ),
      firstDate: shiftDays < 0 ? newDay : day,
      lastDate:
        rule.lastDate && laterDay(rule.lastDate, lastOfWeekday(rule.lastDate)),
    },
  };
}
