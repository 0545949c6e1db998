import type { Unit } from '@gym/core/paths/schemas';
import { boolean, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { videos } from '../media/tables';
import { studios } from '../studios/tables';

/** The exercise library. Old revisions and logs point here, so rows are never deleted. */
export const movements = pgTable(
  'movements',
  {
    id: uuid().primaryKey(),
    studioId: uuid()
      .notNull()
      .references(() => studios.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    nameKey: text().notNull(),
    /** Until an admin renames it, each use keeps the spelling it was saved with. */
    renamed: boolean().notNull().default(false),
    instructions: text(),
    videoKey: uuid().references(() => videos.key, { onDelete: 'set null' }),
    unit: text().$type<Unit>(),
    lowerIsBetter: boolean().notNull().default(false),
  },
  (table) => [unique().on(table.studioId, table.nameKey)]
);
