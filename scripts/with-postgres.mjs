// Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL, unless
// it is set already.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startPostgres } from './postgres.mjs';

const [program, ...args] = process.argv.slice(2);
const given = process.env.TEST_DATABASE_URL;
const postgres = given ? undefined : await startPostgres();
try {
  const child = spawn(program, args, {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: given || postgres.url },
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => child.kill(signal));
  }
  const [status] = await once(child, 'exit');
  process.exitCode = status ?? 1;
} finally {
  await postgres?.remove();
}
