import type { Locale } from '@gym/core/api/fields';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from '../db/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  /** Null for a social account without a vouched address, and after deletion. */
  email: text().unique(),
  displayName: text(),
  locale: text().$type<Locale>(),
  createdAt: instant().notNull(),
  deletionRequestedAt: instant(),
});

export const tokens = pgTable(
  'tokens',
  {
    hash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lastUsedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.lastUsedAt)]
);

/** An address's latest code. It holds only hashes, and goes when it expires. */
export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** What counts against a limit, here so that all processes share it. */
export const attempts = pgTable(
  'attempts',
  {
    id: uuid().primaryKey(),
    keyHash: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index().on(table.keyHash, table.expiresAt),
    index().on(table.expiresAt),
  ]
);
