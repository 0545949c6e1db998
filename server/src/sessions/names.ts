import { type SQL, sql } from 'drizzle-orm';

import { users } from '../accounts/tables';

/** Without case and accents, whatever locale the database was created with. */
function folded(text: SQL): SQL {
  return sql`lower(regexp_replace(normalize(${text}, nfkd), '[\\u0300-\\u036f]', '', 'g'))`;
}

export const foldedName = folded(sql`${users.displayName}`);

export function nameContains(search: string | undefined): SQL | undefined {
  return search
    ? sql`strpos(${foldedName}, ${folded(sql`${search}::text`)}) > 0`
    : undefined;
}
