/**
 * A streak is derived from active days, because days can arrive late.
 *
 * - A late day never shortens a streak, and never lowers a bonus already paid.
 * - Freezes are spent only on a gap that they cover whole, and only those
 *   bought before the activity that ends the gap.
 * - Only the days that a late arrival can still change are kept.
 */
import * as z from 'zod';

import { addDays, type Day, daysBetween, mondayOf } from '../time/days';

export const LATE_DAYS_ACCEPTED = 30;
const DAYS_KEPT = LATE_DAYS_ACCEPTED + 3;
const LONGEST_RESCUE_DAYS = 3;

const activeDay = z.object({
  day: z.string(),
  /** The first activity that we heard of on this day. */
  at: z.number(),
  bonusPerDay: z.int(),
  bonusCap: z.int(),
  count: z.int(),
  bonusPaid: z.int(),
  /** The freezes spent on the gap before this day. */
  cover: z.array(z.number()),
});
type ActiveDay = z.output<typeof activeDay>;

export const streak = z.object({
  days: z.array(activeDay),
  /** Unspent freezes, each as the time of its purchase, oldest first. */
  freezes: z.array(z.number()),
  best: z.int(),
});
export type Streak = z.output<typeof streak>;

export const NO_STREAK: Streak = { days: [], freezes: [], best: 0 };

type Activity = Pick<ActiveDay, 'day' | 'at' | 'bonusPerDay' | 'bonusCap'>;

export interface StreakBonus {
  xp: number;
  at: number;
}

function daysMissed(before: ActiveDay | undefined, day: Day): number {
  return before ? Math.max(0, daysBetween(before.day, day) - 1) : 0;
}

export function withFreeze(current: Streak, boughtAt: number): Streak {
  const freezes = [...current.freezes, boughtAt].sort((a, b) => a - b);
  return { ...current, freezes };
}

/** Puts a day in its place. In a covered gap, it frees one of the freezes. */
function slotIn(current: Streak, activity: Activity, index: number): Streak {
  const days = [...current.days];
  const next = days[index];
  const [freed, ...stillNeeded] = next?.cover ?? [];
  const missed = daysMissed(days[index - 1], activity.day);

  if (next) days[index] = { ...next, cover: stillNeeded.slice(missed) };
  const cover = stillNeeded.slice(0, missed);
  days.splice(index, 0, { ...activity, count: 0, bonusPaid: 0, cover });

  const slotted = { ...current, days };
  return freed === undefined ? slotted : withFreeze(slotted, freed);
}

function recountFrom(
  current: Streak,
  start: number
): { streak: Streak; bonuses: StreakBonus[] } {
  const days = current.days.slice(0, start);
  const freezes = [...current.freezes];
  const bonuses: StreakBonus[] = [];

  for (const active of current.days.slice(start)) {
    const before = days.at(-1);
    const missed = daysMissed(before, active.day);
    const usable = freezes.filter((boughtAt) => boughtAt <= active.at).length;
    // The newest go first, since older ones can also serve an earlier gap.
    const cover =
      active.cover.length < missed && usable >= missed
        ? freezes.splice(usable - missed, missed)
        : active.cover;
    const count = before && cover.length === missed ? before.count + 1 : 1;
    const due = Math.min(count * active.bonusPerDay, active.bonusCap);

    if (due > active.bonusPaid) {
      bonuses.push({ xp: due - active.bonusPaid, at: active.at });
    }
    const bonusPaid = Math.max(due, active.bonusPaid);
    days.push({ ...active, cover, count, bonusPaid });
  }

  const best = Math.max(current.best, ...days.map(({ count }) => count));
  return { streak: { days: recentOf(days), freezes, best }, bonuses };
}

/** The window, and the one day before it that carries the count into it. */
function recentOf(days: ActiveDay[]): ActiveDay[] {
  const latest = days.at(-1);
  if (!latest) return days;
  const oldest = addDays(latest.day, -DAYS_KEPT);
  const first = days.findIndex(({ day }) => day >= oldest);
  return days.slice(Math.max(0, first - 1));
}

export function withActiveDay(
  current: Streak,
  activity: Activity
): { streak: Streak; bonuses: StreakBonus[] } {
  if (current.days.some(({ day }) => day === activity.day)) {
    return { streak: current, bonuses: [] };
  }
  const index = current.days.filter(({ day }) => day < activity.day).length;
  return recountFrom(slotIn(current, activity, index), index);
}

/** The count at the last active day. */
export function streakDaysOf(current: Streak): number {
  return current.days.at(-1)?.count ?? 0;
}

export interface StreakToday {
  /** 0 once the freezes held cannot cover the gap. */
  count: number;
  doneToday: boolean;
  /** Freezes to buy that would save the streak; 0 if safe or beyond rescue. */
  freezesToRescue: number;
}

export function streakToday(current: Streak, today: Day): StreakToday {
  const last = current.days.at(-1);
  const missed = daysMissed(last, today);
  const short = Math.max(0, missed - current.freezes.length);
  return {
    count: short === 0 ? streakDaysOf(current) : 0,
    doneToday: current.days.some(({ day }) => day === today),
    freezesToRescue: missed <= LONGEST_RESCUE_DAYS ? short : 0,
  };
}

export type DayMark = 'active' | 'covered' | 'missed' | 'due' | 'ahead';

/** Monday to Sunday. A gap that held freezes will cover counts as covered. */
export function streakWeek(
  current: Streak,
  today: Day
): { day: Day; mark: DayMark }[] {
  const markOf = (day: Day): DayMark => {
    const next = current.days.find((active) => active.day >= day);
    if (next?.day === day) return 'active';
    if (day >= today) return day === today ? 'due' : 'ahead';
    const covered = next
      ? next.cover.length > 0
      : streakToday(current, today).count > 0;
    return covered ? 'covered' : 'missed';
  };
  return Array.from({ length: 7 }, (_, offset) => {
    const day = addDays(mondayOf(today), offset);
    return { day, mark: markOf(day) };
  });
}
