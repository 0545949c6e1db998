import type { StageInput } from '@gym/core/paths/schemas';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import type { LinkedExercise } from '../library/link';
import { studios } from '../studios/tables';

export type StoredStage = Omit<StageInput, 'exercises'> & {
  exercises: LinkedExercise[];
};

/** A deleted path keeps its row and revisions, for work that is still queued. */
export const paths = pgTable(
  'paths',
  {
    id: uuid().primaryKey(),
    studioId: uuid()
      .notNull()
      .references(() => studios.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    revision: integer().notNull(),
    deleted: boolean().notNull().default(false),
  },
  (table) => [index().on(table.studioId)]
);

export const pathRevisions = pgTable(
  'path_revisions',
  {
    pathId: uuid()
      .notNull()
      .references(() => paths.id, { onDelete: 'cascade' }),
    revision: integer().notNull(),
    studioId: uuid().notNull(),
    title: text().notNull(),
    published: boolean().notNull(),
    stages: jsonb().$type<StoredStage[]>().notNull(),
    /** The studio's rulesVersion that ended this revision; null while current. */
    replacedIn: integer(),
  },
  (table) => [
    primaryKey({ columns: [table.pathId, table.revision] }),
    index().on(table.studioId, table.replacedIn),
  ]
);

/** Which path owns a stage or exercise id, for good. */
export const pathParts = pgTable('path_parts', {
  id: uuid().primaryKey(),
  pathId: uuid()
    .notNull()
    .references(() => paths.id, { onDelete: 'cascade' }),
});
