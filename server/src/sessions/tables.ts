import type { Exercise } from '@gym/core/paths/schemas';
import type { Amounts } from '@gym/core/rewards/ledger';
import type { ClassPayout } from '@gym/core/sessions/rewardsApi';
import type { SessionStatus } from '@gym/core/sessions/schemas';
import { isNotNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '../db/columns';
import type { LinkedExercise } from '../library/link';
import { memberships, studios } from '../studios/tables';

const ofStudio = {
  studioId: uuid()
    .notNull()
    .references(() => studios.id, { onDelete: 'cascade' }),
};

/** A session holds its own copy of these, so that it can differ from its series. */
const classColumns = {
  id: uuid().primaryKey(),
  ...ofStudio,
  trainerId: uuid().references(() => memberships.id, { onDelete: 'set null' }),
  title: text().notNull(),
  durationMin: integer().notNull(),
  capacity: integer(),
  plan: jsonb().$type<LinkedExercise[]>().notNull(),
};

export const series = pgTable(
  'series',
  {
    ...classColumns,
    /** The first of the series that this one continues; its own id if none. */
    originId: uuid().notNull(),
    weekdays: integer().array().notNull(),
    localTime: text().notNull(),
    firstDate: date().notNull(),
    lastDate: date(),
    /** The zone in which its sessions were placed. */
    timeZone: text().notNull(),
    /** Its sessions exist up to this day. */
    placedThrough: date().notNull(),
  },
  (table) => [index().on(table.studioId), index().on(table.trainerId)]
);
export type SeriesRow = typeof series.$inferSelect;

export const closures = pgTable(
  'closures',
  {
    id: uuid().primaryKey(),
    ...ofStudio,
    firstDate: date().notNull(),
    lastDate: date().notNull(),
  },
  (table) => [index().on(table.studioId, table.lastDate)]
);

export const sessions = pgTable(
  'sessions',
  {
    ...classColumns,
    seriesId: uuid().references(() => series.id, { onDelete: 'cascade' }),
    /** Its day by the series' rule, even if it was moved by itself. */
    seriesDay: date(),
    /** The holiday that cancelled it. */
    closureId: uuid().references(() => closures.id, { onDelete: 'set null' }),
    startsAt: instant().notNull(),
    status: text().$type<SessionStatus>().notNull(),
    spontaneous: boolean().notNull().default(false),
    startedAt: instant(),
    endedAt: instant(),
    rollCalled: boolean().notNull().default(false),
    exercise: jsonb().$type<Exercise>(),
    timerRunningSince: instant(),
    timerBankedMs: bigint({ mode: 'number' }).notNull().default(0),
  },
  (table) => [
    index().on(table.studioId, table.startsAt),
    index().on(table.status, table.startsAt),
    index().on(table.trainerId, table.startsAt),
    unique().on(table.seriesId, table.seriesDay),
  ]
);
export type SessionRow = typeof sessions.$inferSelect;

const ofSessionAndMember = {
  sessionId: uuid()
    .notNull()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  membershipId: uuid()
    .notNull()
    .references(() => memberships.id, { onDelete: 'cascade' }),
};

export const participations = pgTable(
  'participations',
  {
    ...ofSessionAndMember,
    studioId: uuid().notNull(),
    joinedAt: instant(),
    leftAt: instant(),
    presentSince: instant(),
    presentMs: integer().notNull().default(0),
    mark: boolean(),
    holdsPlace: boolean().notNull().default(false),
    /** The session's real start, while the credit stands. */
    creditedAt: instant(),
    /** What the member has from this session. Null until it first pays. */
    granted: jsonb().$type<Amounts>(),
    /** What marking absent took, which marking present gives back. */
    takenBack: jsonb().$type<Amounts>(),
  },
  (table) => [
    primaryKey({ columns: [table.sessionId, table.membershipId] }),
    index().on(table.membershipId),
    index().on(table.studioId, table.creditedAt),
    index('participations_present_index')
      .on(table.membershipId)
      .where(isNotNull(table.presentSince)),
  ]
);
export type ParticipationRow = typeof participations.$inferSelect;

/** A row waits here until the member's phone has shown it. */
export const unseenClassRewards = pgTable(
  'unseen_class_rewards',
  { ...ofSessionAndMember, payout: jsonb().$type<ClassPayout>().notNull() },
  (table) => [primaryKey({ columns: [table.membershipId, table.sessionId] })]
);

export const wallLinks = pgTable('wall_links', {
  studioId: uuid()
    .primaryKey()
    .references(() => studios.id, { onDelete: 'cascade' }),
  tokenHash: text().notNull().unique(),
  createdAt: instant().notNull(),
});
