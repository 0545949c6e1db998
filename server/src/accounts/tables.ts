import type { Locale } from '@gym/core/api/fields';
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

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
