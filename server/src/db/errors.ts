import { DrizzleQueryError } from 'drizzle-orm';

/** No connection could be had. */
export class DatabaseDown extends Error {}

// Connection, rollback, resources and operator intervention: worth a retry.
const PASSING_SQL_STATES = /^(08|40|53|57|58)/;

export function isDatabaseDown(error: unknown): boolean {
  if (error instanceof DatabaseDown) return true;
  if (!(error instanceof DrizzleQueryError)) return false;
  const cause = error.cause as Error & { severity?: string; code?: string };
  if (cause.severity) return PASSING_SQL_STATES.test(cause.code ?? '');
  // pg reports a lost connection as a plain error, with or without a code.
  return 'syscall' in cause || /connect|timeout/i.test(String(cause));
}
