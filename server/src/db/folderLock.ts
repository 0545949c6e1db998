/*
 * Two processes on one embedded database would lose data without a word.
 *
 * The lock is a listening Unix socket, so the kernel releases it however its
 * holder dies. A process first listens on a socket of its own and only then
 * looks for others that answer: of two that start together at least one sees
 * the other, so they never both go on.
 */
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { OperatorError } from '../operatorError';

const HOLDER_GONE = ['ECONNREFUSED', 'ECONNRESET', 'ENOENT'];

export interface FolderLock {
  /** The lock's socket also carries the operator's commands to its holder. */
  onConnection: (handle: (socket: Socket) => void) => void;
  release: () => Promise<void>;
}

/** A socket's path may have about 100 bytes, so go through a short link. */
async function inSocketFolder<T>(
  dataDir: string,
  work: (folder: string) => Promise<T>
): Promise<T> {
  await mkdir(join(dataDir, 'run'), { recursive: true, mode: 0o700 });
  const scratch = await mkdtemp(join(tmpdir(), 'gym-'));
  try {
    await symlink(join(dataDir, 'run'), join(scratch, 'run'));
    return await work(join(scratch, 'run'));
  } finally {
    await rm(scratch, { recursive: true });
  }
}

async function findHolder(
  folder: string,
  ownName?: string
): Promise<Socket | undefined> {
  for (const name of await readdir(folder)) {
    if (name === ownName) continue;
    const socket = connect(join(folder, name));
    try {
      await once(socket, 'connect');
      return socket;
    } catch (error) {
      const { code = '' } = error as NodeJS.ErrnoException;
      if (!HOLDER_GONE.includes(code)) throw error;
      if (ownName) await rm(join(folder, name), { force: true });
    }
  }
  return undefined;
}

export function connectToHolder(dataDir: string): Promise<Socket | undefined> {
  return inSocketFolder(dataDir, findHolder);
}

export function lockFolder(dataDir: string): Promise<FolderLock> {
  return inSocketFolder(dataDir, async (folder) => {
    const name = `${randomBytes(4).toString('hex')}.sock`;
    let handle = (socket: Socket): void => void socket.destroy();
    const server = createServer((socket) => handle(socket)).unref();
    await once(server.listen(join(folder, name)), 'listening');

    const release = async (): Promise<void> => {
      server.close();
      await rm(join(dataDir, 'run', name), { force: true });
    };
    const holder = await findHolder(folder, name);
    if (holder) {
      holder.destroy();
      await release();
      throw new OperatorError(
        `DATA_DIR ${dataDir} is in use by another process. Stop that one first.`
      );
    }
    return { onConnection: (next) => (handle = next), release };
  });
}
