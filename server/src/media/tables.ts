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

/** A row comes before its files and goes after them, so none is ever orphaned. */
export const videos = pgTable(
  'videos',
  {
    key: uuid().primaryKey(),
    studioId: uuid().references(() => studios.id, { onDelete: 'set null' }),
    status: text()
      .$type<'uploading' | 'processing' | 'ready' | 'failed'>()
      .notNull()
      .default('ready'),
    /** The room held for the upload, then its size, then the converted size. */
    bytes: bigint({ mode: 'number' }).notNull().default(0),
    uploadedAt: instant(),
    /** Null while a library entry shows it. */
    unusedSince: instant(),
    /** Conversions that failed, or whose process died. */
    attempts: integer().notNull().default(0),
    leaseId: uuid(),
    leaseEndsAt: instant(),
  },
  (table) => [index().on(table.studioId), index().on(table.status)]
);

export type VideoRow = typeof videos.$inferSelect;

/** One row: the random key that signs video addresses. */
export const signingKeys = pgTable('signing_keys', {
  purpose: text().primaryKey(),
  secret: text().notNull(),
});
