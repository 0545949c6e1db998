// Builds the web app into dist/web, which the server serves under /app/.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { generateSW } from 'workbox-build';

import { ROOT } from './run.mjs';

const WEB = join(ROOT, 'dist', 'web');
const PAGE = join(WEB, 'index.html');
const expo = createRequire(import.meta.url).resolve('expo/bin/cli');

execFileSync(
  process.execPath,
  [
    expo,
    'export',
    '--platform',
    'web',
    '--output-dir',
    WEB,
    ...process.argv.slice(2),
  ],
  {
    cwd: join(ROOT, 'app'),
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }
);

// Expo puts whatever two lazy screens share into one large script, and loads it
// first. Sign-in needs none of it, so the app asks for it: see sharedCode.web.ts.
writeFileSync(
  PAGE,
  readFileSync(PAGE, 'utf8').replace(
    /<script src="([^"]*\/__common-[^"]*)" defer><\/script>/,
    '<meta name="shared-code" content="$1">'
  )
);

await generateSW({
  swDest: join(WEB, 'sw.js'),
  globDirectory: WEB,
  globPatterns: ['**/*.{html,js,css,ttf,png,ico,wav}'],
  // The default leaves out assets/**/node_modules, where the fonts are.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  navigateFallback: '/app/index.html',
  navigateFallbackAllowlist: [/^\/app\//],
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
