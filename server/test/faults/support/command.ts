import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join, resolve } from 'node:path';

import { cleanUp, scratchFolder } from '../../support/cleanup';
import { emptyPostgres } from '../../support/database';
import { startMailServer } from '../../support/mailServer';

const CLI = resolve(import.meta.dirname, '../../../../dist/cli.js');

export const DATABASES = ['embedded', 'PostgreSQL'] as const;
export const ROUNDS = Number(process.env.FAULT_ROUNDS ?? 20);

type Env = Record<string, string | undefined>;

/** Starts the built command. `through` is a program that goes on to exec it. */
export function launch(args: string[], env: Env, through: string[] = []) {
  const [program, ...rest] = [...through, process.execPath, CLI, ...args];
  const child = spawn(program, rest, {
    env: { PATH: process.env.PATH, PORT: '0', ...env },
  });
  let output = '';
  child.stdout.on('data', (text) => (output += text));
  child.stderr.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([status]) => ({ status, output }));
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  cleanUp(() => stop('SIGKILL'));
  return { child, ended, stop, output: () => output };
}

export const runCommand = (args: string[], env: Env) => launch(args, env).ended;

export async function startServer(...how: Parameters<typeof launch>) {
  const server = launch(...how);
  const url = await new Promise<string>((listening, failed) => {
    server.child.stdout.on('data', () => {
      const found = /running at (\S+)\/app\//.exec(server.output());
      if (found) listening(found[1]);
    });
    server.ended.then(({ output }) => failed(new Error(output)));
  });
  return { ...server, url };
}

/** The settings of a new installation, with a mail server of its own. */
export async function newInstallation(
  database: (typeof DATABASES)[number],
  more: Env = {}
) {
  const mail = await startMailServer();
  const env = {
    DATA_DIR: join(await scratchFolder(), 'data'),
    DATABASE_URL: database === 'embedded' ? undefined : await emptyPostgres(),
    SMTP_URL: mail.url,
    RATE_LIMIT_PER_MIN: '1000000',
    ...more,
  };
  const site = {
    env,
    mail,
    /** The latest server's address. */
    url: '',
    async serve(through?: string[]) {
      const server = await startServer(['serve'], env, through);
      site.url = server.url;
      return server;
    },
  };
  return site;
}

export type Installation = Awaited<ReturnType<typeof newInstallation>>;
