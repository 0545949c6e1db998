import { execFile, execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import * as fs from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

// Debian and Ubuntu keep the server's programs off the PATH.
const DEBIAN = '/usr/lib/postgresql';

function findPrograms() {
  const versions = fs.existsSync(DEBIAN) ? fs.readdirSync(DEBIAN) : [];
  const folder = [
    ...process.env.PATH.split(delimiter),
    ...versions.map((version) => join(DEBIAN, version, 'bin')),
  ].find((candidate) => fs.existsSync(join(candidate, 'initdb')));
  if (folder) return folder;
  throw new Error('PostgreSQL 15 or later is needed: initdb was not found.');
}

/** PostgreSQL refuses to run as root. */
function unprivilegedOwner() {
  if (process.getuid() !== 0) return {};
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** A throwaway PostgreSQL on a private loopback port. */
export async function startPostgres() {
  const programs = findPrograms();
  const owner = unprivilegedOwner();
  const folder = fs.mkdtempSync(join(tmpdir(), 'gym-postgres-'));
  const password = randomBytes(12).toString('hex');
  fs.writeFileSync(join(folder, 'password'), password);
  if (owner.uid) fs.chownSync(folder, owner.uid, owner.gid);
  const call = (program, args) =>
    promisify(execFile)(join(programs, program), ['-D', 'data', ...args], {
      ...owner,
      cwd: folder,
    });

  await call('initdb', [
    ...['--username=gym', '--pwfile=password', '--auth=scram-sha-256'],
    ...['--encoding=UTF8', '--locale=C.UTF-8', '--no-sync'],
  ]);
  const port = await freePort();
  const options = `-h 127.0.0.1 -p ${port} -k '' -N 200`;
  const start = () => call('pg_ctl', ['start', '-l', 'log', '-o', options]);
  const stop = (mode) => call('pg_ctl', ['stop', '-m', mode]);
  await start();

  return {
    url: `postgres://gym:${password}@127.0.0.1:${port}/postgres`,
    start,
    /** `fast` is a clean shutdown; `immediate` is as good as a crash. */
    stop,
    async remove() {
      if (fs.existsSync(join(folder, 'data/postmaster.pid'))) {
        await stop('immediate');
      }
      fs.rmSync(folder, { recursive: true, force: true });
    },
  };
}
