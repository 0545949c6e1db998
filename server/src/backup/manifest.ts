import { join } from 'node:path';

import * as z from 'zod';

/*
 * A backup is a gzipped tar of manifest.json, tables/<name>.ndjson with one
 * JSON object per row, and videos/.
 */

export const MANIFEST_FILE = 'manifest.json';

const sqlName = z.string().regex(/^\w+$/);

export const manifest = z.object({
  format: z.literal(1),
  /** How many migrations the database had been through. */
  migrations: z.int().positive(),
  isDemo: z.boolean(),
  tables: z.array(
    z.object({ name: sqlName, columns: z.array(sqlName), rows: z.int() })
  ),
});
export type Manifest = z.output<typeof manifest>;

export function rowsFile(folder: string, table: string): string {
  return join(folder, 'tables', `${table}.ndjson`);
}
