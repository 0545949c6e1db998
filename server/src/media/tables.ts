import {
  bigint,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from '../db/columns';
import { studios } from '../studios/tables';

export const videos = pgTable(
  'videos',
  {
    key: uuid().primaryKey(),
    studioId: uuid()
      .notNull()
      .references(() => studios.id, { onDelete: 'cascade' }),
    status: text()
      .$type<'processing' | 'ready' | 'failed'>()
      .notNull()
      .default('ready'),
    /** What it takes on disk: the upload at first, then the converted file. */
    bytes: bigint({ mode: 'number' }).notNull().default(0),
    /** Null while a library entry shows it. */
    unusedSince: instant(),
    queuedAt: instant(),
    /** Conversions begun and not ended in good order. */
    attempts: integer().notNull().default(0),
    /** Held and renewed by the process that converts it. */
    leaseId: uuid(),
    leaseEndsAt: instant(),
  },
  (table) => [index().on(table.studioId), index().on(table.status)]
);

/** One row: the random key that signs video addresses. */
export const signingKeys = pgTable('signing_keys', {
  purpose: text().primaryKey(),
  secret: text().notNull(),
});
