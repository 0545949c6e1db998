import { type PgTimestampBuilderInitial, timestamp } from 'drizzle-orm/pg-core';

/** Never given a default: all time comes from the server's clock. */
export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true });
}
