import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { memberships } from '../studios/tables';

/** The ids of applied adjustments, so that a retry counts once. */
export const adjustmentIds = pgTable(
  'adjustment_ids',
  {
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.membershipId, table.id] })]
);
