import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';

import { PGlite } from '@electric-sql/pglite';

import { dependencies } from '../../../package.json';

export const EMPTY_CLUSTER = resolve(
  import.meta.dirname,
  '../../../node_modules/.cache',
  `pglite-${dependencies['@electric-sql/pglite']}.tar`
);

/** Creating a database takes seconds, so tests load copies of this one. */
export async function setup() {
  if (existsSync(EMPTY_CLUSTER)) return;
  const pglite = await PGlite.create();
  const dump = await pglite.dumpDataDir('none');
  await pglite.close();
  await mkdir(dirname(EMPTY_CLUSTER), { recursive: true });
  await writeFile(
    `${EMPTY_CLUSTER}.${process.pid}`,
    Buffer.from(await dump.arrayBuffer())
  );
  await rename(`${EMPTY_CLUSTER}.${process.pid}`, EMPTY_CLUSTER);
}
