// Builds the web app into dist/web, which the server serves under /app/.
import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const app = fileURLToPath(new URL('../app', import.meta.url));
const output = fileURLToPath(new URL('../dist/web', import.meta.url));
const expo = createRequire(import.meta.url).resolve('expo/bin/cli');

execFileSync(
  process.execPath,
  [
    expo,
    'export',
    '--platform',
    'web',
    '--output-dir',
    output,
    ...process.argv.slice(2),
  ],
  {
    cwd: app,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }
);
