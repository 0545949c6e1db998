/*
 * The part of an operator's command that needs the database. While a server
 * holds the embedded one, the job is sent to it as a line of JSON over the
 * folder lock's socket, which only the folder's owner can reach.
 */
import type { Socket } from 'node:net';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { dumpDatabase } from '../backup/dump';
import type { Context } from '../context';
import { connectToHolder } from '../db/folderLock';
import { createLog } from '../log';
import { OperatorError } from '../operatorError';
import type { Settings } from '../settings';
import { grantAdmin } from '../studios/grantAdmin';
import { openStorage } from './storage';

type Job =
  | { kind: 'dump' }
  | { kind: 'grantAdmin'; email: string; studio: string | undefined };

type Answer = { result: string } | { failure: string };

function perform(
  ctx: Pick<Context, 'db' | 'now' | 'settings'>,
  job: Job
): Promise<string> {
  return job.kind === 'dump'
    ? dumpDatabase(ctx.db, ctx.settings)
    : grantAdmin(ctx, job.email, job.studio);
}

async function answer(ctx: Context, line: string): Promise<Answer> {
  try {
    return { result: await perform(ctx, JSON.parse(line) as Job) };
  } catch (err) {
    if (err instanceof OperatorError) return { failure: err.message };
    ctx.log.error({ err }, "An operator's command failed");
    return { failure: "It failed; the server's log says why." };
  }
}

export function takeJob(ctx: Context, socket: Socket): void {
  createInterface(socket)
    .on('error', () => socket.destroy())
    .once('line', (line) => {
      void answer(ctx, line).then((it) => socket.end(JSON.stringify(it)));
    });
  socket.on('error', () => socket.destroy());
}

async function sendJob(socket: Socket, job: Job): Promise<string> {
  socket.write(`${JSON.stringify(job)}\n`);
  const json = await text(socket).catch(() => '');
  if (!json) {
    throw new OperatorError(
      'DATA_DIR is held by a process that is starting, stopping or busy with another command. Try again.'
    );
  }
  const reply = JSON.parse(json) as Answer;
  if ('failure' in reply) throw new OperatorError(reply.failure);
  return reply.result;
}

export async function runJob(settings: Settings, job: Job): Promise<string> {
  if (!settings.databaseUrl) {
    const server = await connectToHolder(settings.dataDir);
    if (server) return sendJob(server, job);
  }
  const { db, close } = await openStorage(settings, createLog('warn'));
  return perform({ db, settings, now: Date.now }, job).finally(close);
}
