import { expect, test } from 'vitest';

import { startPostgres } from '../../../scripts/postgres.mjs';
import { cleanUp } from '../support/cleanup';
import { clientOf, openStudio } from './support/client';
import { DATABASES, newInstallation, ROUNDS } from './support/command';
import { startLoad } from './support/load';

test.each(DATABASES)(
  'kill -9 under load on %s loses no acknowledged write and pays none twice',
  async (database) => {
    const site = await newInstallation(database);
    let server = await site.serve();
    const load = await startLoad(await openStudio(site));
    for (let round = 0; round < ROUNDS; round++) {
      await load.progress(30 + round);
      await server.stop('SIGKILL');
      server = await site.serve();
    }
    await load.finishAndCheck();
  }
);

test.each(DATABASES)(
  'SIGTERM under load on %s closes sockets and ends cleanly',
  async (database) => {
    const site = await newInstallation(database);
    const server = await site.serve();
    const studio = await openStudio(site);
    const live = await studio.admin.connect();
    const load = await startLoad(studio);
    await load.progress();

    const { status, output } = await server.stop();
    expect(status).toBe(0);
    expect(output).not.toContain('"level":50');
    expect(await live.closed).not.toBe(1006);
    await site.serve();
    await load.finishAndCheck();
  }
);

test('after PostgreSQL restarts, calls and live events recover by themselves', async () => {
  const postgres = await startPostgres();
  cleanUp(postgres.remove);
  const site = await newInstallation('embedded', {
    DATABASE_URL: postgres.url,
  });
  const [first, second] = await Promise.all([site.serve(), site.serve()]);
  site.url = first.url;
  const studio = await openStudio(site);
  const { admin, url } = studio;
  const { session } = await admin.ok('POST', `${url}/sessions`, {
    title: 'Circuit',
    spontaneous: true,
  });
  // On the other process, so that events have to pass through the database.
  const panel = await clientOf(second, admin.token).connect();
  panel.send({ type: 'session.state', sessionId: session.id });
  const load = await startLoad(studio);

  for (let round = 0; round < Math.min(ROUNDS, 6); round++) {
    await load.progress();
    await postgres.stop(round % 2 ? 'fast' : 'immediate');
    expect(await admin.call('GET', '/health')).toMatchObject({
      status: 503,
      body: { code: 'unavailable' },
    });
    await postgres.start();
    await load.progress();

    const displayName = `Latecomer ${round}`;
    const latecomer = await studio.join(displayName);
    await latecomer.ok('POST', `${url}/sessions/${session.id}/join`);
    await expect
      .poll(() => JSON.stringify(panel.events), { timeout: 20_000 })
      .toContain(displayName);
  }
  await load.finishAndCheck();
});
