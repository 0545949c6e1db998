import type { RewardSetting } from '@gym/core/tuning/api';
import { integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../db/columns';
import { memberships, studios } from '../studios/tables';

export const settingChanges = pgTable(
  'setting_changes',
  {
    studioId: uuid()
      .notNull()
      .references(() => studios.id, { onDelete: 'cascade' }),
    /** Counts up from 1 within one studio. */
    id: integer().notNull(),
    setting: text().$type<RewardSetting>().notNull(),
    before: integer(),
    after: integer(),
    changedBy: uuid().references(() => memberships.id, {
      onDelete: 'set null',
    }),
    at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.studioId, table.id] })]
);
