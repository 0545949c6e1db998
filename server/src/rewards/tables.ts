import type { Unit } from '@gym/core/paths/schemas';
import type { PathProgress } from '@gym/core/paths/status';
import type { LedgerReason } from '@gym/core/rewards/ledger';
import type { Streak } from '@gym/core/rewards/streak';
import { type NotNull, sql } from 'drizzle-orm';
import {
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  type PgUUIDBuilderInitial,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '../db/columns';
import { memberships } from '../studios/tables';

function owner(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => memberships.id, { onDelete: 'cascade' });
}

export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    membershipId: owner(),
    /** Counts up within one membership. */
    id: integer().notNull(),
    studioId: uuid().notNull(),
    reason: text().$type<LedgerReason>().notNull(),
    xp: integer().notNull(),
    stars: integer().notNull(),
    hearts: integer().notNull(),
    at: instant().notNull(),
    label: text(),
  },
  (table) => [
    primaryKey({ columns: [table.membershipId, table.id] }),
    index('ledger_entries_currency_index')
      .on(table.studioId, table.at)
      .where(sql`stars <> 0 or hearts <> 0`),
  ]
);

/** The ids of applied completions, so that a retry pays once. */
export const completionIds = pgTable(
  'completion_ids',
  { membershipId: owner(), id: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.membershipId, table.id] })]
);

export const runs = pgTable(
  'runs',
  {
    membershipId: owner(),
    id: uuid().notNull(),
    pathId: uuid().notNull(),
    revision: integer().notNull(),
    stageId: uuid().notNull(),
    exerciseIds: jsonb().$type<string[]>().notNull(),
    completedExerciseIds: jsonb().$type<string[]>().notNull(),
    lastAt: instant().notNull(),
    completedAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.membershipId, table.id] }),
    index().on(table.membershipId, table.completedAt),
  ]
);

export const exerciseLogs = pgTable(
  'exercise_logs',
  {
    membershipId: owner(),
    runId: uuid().notNull(),
    exerciseId: uuid().notNull(),
    movementId: uuid().notNull(),
    value: doublePrecision(),
    unit: text().$type<Unit>(),
    loggedAt: instant().notNull(),
  },
  (table) => {
    const series = [table.membershipId, table.movementId, table.unit] as const;
    const measured = sql`value is not null`;
    return [
      primaryKey({
        columns: [table.membershipId, table.runId, table.exerciseId],
      }),
      // Bests are read from these two, so a correction needs no bookkeeping.
      index('exercise_logs_value_index')
        .on(...series, table.value, table.loggedAt)
        .where(measured),
      index('exercise_logs_latest_index')
        .on(...series, table.loggedAt)
        .where(measured),
    ];
  }
);

export const pathProgress = pgTable(
  'path_progress',
  {
    membershipId: owner(),
    pathId: uuid().notNull(),
    stages: jsonb().$type<PathProgress>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.membershipId, table.pathId] }),
    index().on(table.pathId),
  ]
);

export const streaks = pgTable('streaks', {
  membershipId: owner().primaryKey(),
  streak: jsonb().$type<Streak>().notNull(),
});

export const repeatDays = pgTable(
  'repeat_days',
  { membershipId: owner(), day: date().notNull(), xp: integer().notNull() },
  (table) => [primaryKey({ columns: [table.membershipId, table.day] })]
);
