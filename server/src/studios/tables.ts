import type { Locale } from '@gym/core/api/fields';
import type { RewardConfig } from '@gym/core/rewards/config';
import type { Role } from '@gym/core/studios/schemas';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../accounts/tables';
import { instant } from '../db/columns';

export const studios = pgTable('studios', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  code: text().notNull().unique(),
  defaultLocale: text().$type<Locale>().notNull(),
  timeZone: text().notNull(),
  rewardConfig: jsonb().$type<RewardConfig>().notNull(),
  /** Rises with every change to what the rulebook holds; see rewards/rulebook. */
  rulesVersion: integer().notNull().default(0),
  createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
  createdAt: instant().notNull(),
});

export const memberships = pgTable(
  'memberships',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    studioId: uuid()
      .notNull()
      .references(() => studios.id, { onDelete: 'cascade' }),
    role: text().$type<Role>().notNull(),
    active: boolean().notNull().default(true),
    joinedAt: instant().notNull(),
    /** The studio's rulesVersion at joining: older revisions are not theirs. */
    joinedRulesVersion: integer().notNull(),

    // Only rewards/accountStore writes the columns below.
    version: integer().notNull().default(0),
    seenRulesVersion: integer().notNull().default(-1),
    xp: bigint({ mode: 'number' }).notNull().default(0),
    stars: bigint({ mode: 'number' }).notNull().default(0),
    hearts: integer().notNull().default(0),
    streakDays: integer().notNull().default(0),
    streakFreezes: integer().notNull().default(0),
    bestStreak: integer().notNull().default(0),
    lastActiveDay: date(),
    stagesCompleted: integer().notNull().default(0),
    sessionsCredited: integer().notNull().default(0),
    xpReachedAt: instant(),
    /** The latest week with XP, and that week's sum. */
    weekStart: date(),
    weekXp: bigint({ mode: 'number' }).notNull().default(0),
    weekReachedAt: instant(),
  },
  (table) => [
    unique().on(table.userId, table.studioId),
    index().on(table.studioId),
  ]
);
