export const SESSION_LIMITS = {
  minDurationMin: 5,
  maxDurationMin: 180,
  spontaneousDurationMin: 60,
  capacity: 200,
  joinOpensMinBefore: 10,
  autoEndHours: 3,
  /** A week more than the eight that are promised, as it is topped up daily. */
  seriesHorizonDays: 63,
  /** How far "this and all that follow" can move; beyond it, weekdays repeat. */
  seriesShiftDays: 6,
  calendarDays: 62,
  closureDays: 366,
  exportDays: 366,
  inactiveDays: 14,
  /** The span over which regulars and a series' fill are judged. */
  recentDays: 56,
  rollCallPromptDays: 7,
  marksPerCall: 200,
} as const;
