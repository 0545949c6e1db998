import type { AddressInfo } from 'node:net';

import { buildApp } from '../app';
import type { Context } from '../context';
import { scheduleDueWork } from '../dueWork';
import { OperatorError } from '../operatorError';
import { takeJob } from './jobs';
import type { Storage } from './storage';

const DRAIN_MS = 10_000;

/** Listens until SIGINT or SIGTERM, then finishes the calls under way. */
export async function runServer(
  ctx: Context,
  storage: Storage
): Promise<number> {
  const { host, port } = ctx.settings;
  const app = await buildApp(ctx);
  const stopDueWork = await scheduleDueWork(ctx);

  async function stop(): Promise<void> {
    setTimeout(() => {
      app.server.closeAllConnections();
      app.websocketServer.clients.forEach((socket) => socket.terminate());
    }, DRAIN_MS).unref();
    await Promise.all([app.close(), stopDueWork()]);
    await storage.close();
  }

  try {
    await app.listen({ host, port });
  } catch (error) {
    await stop();
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      code === 'EADDRINUSE'
        ? `PORT ${port} is in use. Set PORT to another one.`
        : `Cannot listen on HOST ${host} and PORT ${port} (${code}).`
    );
  }

  storage.lock?.onConnection((socket) => takeJob(ctx, socket));
  let stopping: Promise<never> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // Not `once`: npm passes on a Ctrl-C that the terminal has sent already.
    process.on(signal, () => (stopping ??= stop().then(() => process.exit(0))));
  }
  return (app.server.address() as AddressInfo).port;
}
