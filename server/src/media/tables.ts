import { pgTable, uuid } from 'drizzle-orm/pg-core';

import { studios } from '../studios/tables';

export const videos = pgTable('videos', {
  key: uuid().primaryKey(),
  studioId: uuid()
    .notNull()
    .references(() => studios.id, { onDelete: 'cascade' }),
});
