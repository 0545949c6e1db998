import { defineConfig } from 'vitest/config';

const RACES = 'server/test/**/*.race.test.ts';
const MEDIA = 'server/test/**/*.media.test.ts';
const FAULTS = 'server/test/faults/**/*.test.ts';
const SERVER = 'server/test/**/*.test.ts';

// The embedded database has one connection, so it cannot show a missing lock.
const needingPostgres = process.env.TEST_DATABASE_URL ? [] : [RACES];

/** Chosen with `--mode`. */
const SUITES: Record<string, { include: string[]; exclude?: string[] }> = {
  test: {
    include: ['core/test/**/*.test.ts', SERVER],
    exclude: [MEDIA, FAULTS, ...needingPostgres],
  },
  postgres: { include: [SERVER], exclude: [MEDIA, FAULTS] },
  media: { include: [MEDIA] },
  faults: { include: [FAULTS] },
  fixture: { include: ['server/test/fixtures/record.ts'] },
};

export default defineConfig(({ mode }) => ({
  test: {
    ...SUITES[mode],
    globalSetup: 'server/test/support/emptyCluster.ts',
    testTimeout: mode === 'faults' ? 600_000 : 60_000,
    hookTimeout: 60_000,
  },
}));
