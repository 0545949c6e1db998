import type { BadgeRule } from '@gym/core/rewards/badges';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '../db/columns';
import { memberships, studios } from '../studios/tables';

export const badges = pgTable(
  'badges',
  {
    id: uuid().primaryKey(),
    studioId: uuid()
      .notNull()
      .references(() => studios.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    icon: text().notNull(),
    ruleType: text().$type<BadgeRule>().notNull(),
    threshold: integer().notNull(),
    /** A retired badge is no longer awarded, and stays with those who have it. */
    retired: boolean().notNull().default(false),
  },
  (table) => [index().on(table.studioId)]
);

export const earnedBadges = pgTable(
  'earned_badges',
  {
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id, { onDelete: 'cascade' }),
    badgeId: uuid()
      .notNull()
      .references(() => badges.id, { onDelete: 'cascade' }),
    earnedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.membershipId, table.badgeId] })]
);

/** Apart from `badges`, which every phone reads whole. */
export const badgeImages = pgTable('badge_images', {
  id: uuid().primaryKey(),
  badgeId: uuid()
    .notNull()
    .unique()
    .references(() => badges.id, { onDelete: 'cascade' }),
  base64: text().notNull(),
});
