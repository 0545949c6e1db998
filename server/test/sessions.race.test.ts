import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { releaseSessionsOf } from '../src/sessions/release';
import { planned, studioWithClasses } from './support/classes';
import { cleanUp, scratchFolder } from './support/cleanup';
import { POSTGRES_URL } from './support/database';
import { type Member, startTestServer } from './support/server';
import { openSocket } from './support/socket';

/** Sets things up and looks at results. The racing is done by two real processes. */
const server = await startTestServer();

async function startProcess() {
  const { rows } = await server.db.execute<{ name: string }>(
    sql`select current_database() as name`
  );
  const database = Object.assign(new URL(POSTGRES_URL!), {
    pathname: rows[0]!.name,
  });
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'server/src/cli/main.ts', 'serve'],
    {
      env: {
        PORT: '0',
        HOST: '127.0.0.1',
        DATABASE_URL: database.href,
        DATA_DIR: await scratchFolder(),
        SMTP_URL: 'smtp://127.0.0.1:1',
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    }
  );
  const exited = once(child, 'exit');
  cleanUp(() => (child.kill(), exited));
  let output = '';
  const address = new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (text) => {
      const found = /http:\/\/127\.0\.0\.1:\d+(?=\/app)/.exec((output += text));
      if (found) resolve(found[0]);
    });
    void exited.then(() => reject(new Error(output)));
  });
  await address;
  return { listen: () => address };
}

const [one, other] = await Promise.all([startProcess(), startProcess()]);
const newGym = () => studioWithClasses(server, new Date().toISOString());
const several = <T>(count: number, make: (index: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

/** Sends to the two processes in turn, and gives the refusal's code or "ok". */
async function race(turn: number, who: Member, request: string, body = {}) {
  const [method, path] = request.split(' ');
  const address = await (turn % 2 ? one : other).listen();
  const reply = await fetch(`${address}/studios/${who.studioId}${path}`, {
    method,
    headers: {
      authorization: `Bearer ${who.token}`,
      'content-type': 'application/json',
    },
    body: JSON.stringify(body),
  });
  const text = await reply.text();
  return reply.ok ? 'ok' : (JSON.parse(text).code as string);
}

test('of forty who join at once, ten get the ten places', async () => {
  const gym = await newGym();
  const members = await several(40, () => gym.join());
  const { id } = await gym.startNow({ capacity: 10 });
  const answers = await several(40, (turn) =>
    race(turn, members[turn]!, `POST /sessions/${id}/join`)
  );

  expect(answers.filter((answer) => answer === 'ok')).toHaveLength(10);
  expect(answers.filter((answer) => answer === 'session_full')).toHaveLength(
    30
  );
  expect(await gym.calendar()).toMatchObject([{ taken: 10 }]);
});

test('someone who joins six sessions at once is in one', async () => {
  const gym = await newGym();
  const sessions = await several(6, () => gym.startNow());
  await several(24, (turn) =>
    race(turn, gym.member, `POST /sessions/${sessions[turn % 6]!.id}/join`)
  );
  expect((await gym.calendar()).filter(({ own }) => own?.joined)).toHaveLength(
    1
  );
});

test('ends, marks, plans and removals at once pay once and never deadlock', async () => {
  const gym = await newGym();
  const members = await several(8, () => gym.join());
  const leavers = await several(4, () => gym.join('Kim', 'trainer'));
  const sessions = await several(3, () => gym.startNow());
  for (const session of sessions)
    await several(8, (index) => gym.mark(session, members[index]!));

  const answers = await Promise.all([
    several(12, (turn) =>
      race(turn, gym.trainer, `POST /sessions/${sessions[turn % 3]!.id}/end`)
    ),
    several(24, (turn) =>
      race(
        turn,
        gym.admin,
        `PUT /sessions/${sessions[turn % 3]!.id}/attendance/${members[turn % 8]!.membershipId}`,
        { present: true }
      )
    ),
    several(4, (turn) =>
      race(turn, gym.admin, 'POST /sessions', {
        title: 'Core',
        spontaneous: true,
        plan: [planned('Plank')],
      })
    ),
    several(4, (turn) =>
      server.db
        .transaction((tx) => releaseSessionsOf(tx, leavers[turn]!.membershipId))
        .then(() => 'ok')
    ),
  ]);
  expect(new Set(answers.flat())).toEqual(new Set(['ok']));
  for (const member of members) {
    expect(await gym.balanceOf(member)).toMatchObject({
      xp: 3 * 40 + 5,
      hearts: 3,
    });
  }
});

test('events cross processes, also those sent while LISTEN was down', async () => {
  const gym = await newGym();
  const plan = [planned('Plank')];
  const { id: sessionId } = await gym.startNow({ plan });
  const [panel, phone] = [
    await openSocket(one, gym.trainer),
    await openSocket(other, gym.member),
  ];
  await panel.enter(sessionId, 'session.state');
  await phone.enter(sessionId);
  await panel.next(
    'participants',
    ({ participants }) => participants.length === 1
  );
  panel.send({ type: 'exercise.set', sessionId, exerciseId: plan[0]!.id });
  expect((await phone.next('exercise')).exercise?.name).toBe('Plank');

  const { rows } = await server.db.execute(sql`
    select pg_terminate_backend(pid, 1000) from pg_stat_activity
    where datname = current_database() and (query like 'listen %' or query = 'select 1')`);
  expect(rows).toHaveLength(3);
  panel.send({ type: 'timer.start', sessionId });
  await phone.next('timer', ({ running }) => running);
});
