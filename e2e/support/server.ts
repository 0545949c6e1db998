import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const MAIN = fileURLToPath(
  new URL('../../server/src/cli/main.ts', import.meta.url)
);
const CLOCK = new URL('./movableClock.mjs', import.meta.url).href;

export type Server = Awaited<ReturnType<typeof startServer>>;

/** The real demo server on a fresh data folder, serving dist/web. */
export async function startServer(settings: Record<string, string> = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'gym-e2e-'));
  const child = fork(MAIN, ['demo'], {
    execArgv: ['--import', 'tsx', '--import', CLOCK],
    env: {
      ...process.env,
      PORT: '0',
      DATA_DIR: join(folder, 'data'),
      RATE_LIMIT_PER_MIN: '100000',
      ...settings,
    },
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout!.on('data', (printed) => {
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(String(printed));
      if (address) resolve(address[0]);
    });
    void exited.then(() => reject(new Error('The server did not start')));
  });

  let shiftMs = 0;
  async function shiftTo(ms: number) {
    shiftMs = ms;
    child.send({ shiftMs });
    await once(child, 'message');
  }

  return {
    url,
    now: () => Date.now() + shiftMs,
    moveClock: (ms: number) => shiftTo(shiftMs + ms),
    resetClock: () => shiftTo(0),
    async stop() {
      child.kill('SIGKILL');
      await exited;
      await rm(folder, { recursive: true, force: true });
    },
  };
}
