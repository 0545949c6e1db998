import type { Day } from '@gym/core/time/days';

import { useLanguage } from './languageStore';

type Instant = number | string;

const TIME = { hour: 'numeric', minute: '2-digit' } as const;

const DATE_STYLES = {
  short: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  month: { month: 'long', year: 'numeric' },
} as const;

export type DateStyle = keyof typeof DATE_STYLES;

const formatters = new Map<string, unknown>();

/** Making a formatter costs far more than using it, above all on Hermes. */
function formatter<Options, Formatter>(
  Kind: new (tag: string, options: Options) => Formatter,
  options: Options
): Formatter {
  const { tag } = useLanguage.getState();
  const key = tag + JSON.stringify(options);
  if (!formatters.has(key)) formatters.set(key, new Kind(tag, options));
  return formatters.get(key) as Formatter;
}

function formatInstant(
  at: Instant,
  options: Intl.DateTimeFormatOptions
): string {
  return formatter(Intl.DateTimeFormat, options).format(new Date(at));
}

export function formatNumber(
  value: number,
  options: Intl.NumberFormatOptions = {}
): string {
  return formatter(Intl.NumberFormat, {
    maximumFractionDigits: 2,
    ...options,
  }).format(value);
}

export function formatTime(at: Instant, timeZone: string): string {
  return formatInstant(at, { ...TIME, timeZone });
}

export function formatDate(
  at: Instant,
  timeZone: string,
  style: DateStyle = 'medium'
): string {
  return formatInstant(at, { ...DATE_STYLES[style], timeZone });
}

export function formatDateTime(at: Instant, timeZone: string): string {
  return formatInstant(at, { ...DATE_STYLES.weekday, ...TIME, timeZone });
}

export function formatDay(day: Day, style?: DateStyle): string {
  return formatDate(day, 'UTC', style);
}

/** A wall-clock time, given as HH:mm. */
export function formatTimeOfDay(localTime: string): string {
  return formatTime(`1970-01-01T${localTime}:00Z`, 'UTC');
}

/** 1 is Monday, as was 1 January 2024. */
export function formatWeekday(
  weekday: number,
  width: 'narrow' | 'short' | 'long' = 'short'
): string {
  return formatInstant(Date.UTC(2024, 0, weekday), {
    weekday: width,
    timeZone: 'UTC',
  });
}
