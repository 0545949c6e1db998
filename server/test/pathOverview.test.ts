import { randomUUID } from 'node:crypto';

import {
  getPath,
  getPathReach,
  listPaths,
  orderPaths,
} from '@gym/core/builder/api';
import {
  starterMovements,
  starterPath,
} from '@gym/core/builder/starters/starters';
import { addMovements } from '@gym/core/library/api';
import { deletePath } from '@gym/core/paths/api';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { memberships } from '../src/studios/tables';
import { startTestServer } from './support/server';
import { aGate, aPath, aRun, aStage, trainingIn } from './support/training';

const server = await startTestServer();

async function aStudio() {
  const studio = await server.newStudio();
  const { params, trainer } = studio;
  return {
    ...studio,
    ...trainingIn(server, studio),
    list: async () => (await server.api(trainer, listPaths, { params })).paths,
    at: ({ id }: { id: string }) => ({ params: { ...params, pathId: id } }),
  };
}

test('staff see drafts; members and other studios do not, and deleted paths are gone', async () => {
  const { save, list, at, admin, trainer, member } = await aStudio();
  const other = await aStudio();
  const draft = await save(
    aPath([aStage(), aGate(), aStage()], { published: false })
  );

  expect(await list()).toEqual([
    {
      id: draft.id,
      revision: 1,
      title: 'Path',
      published: false,
      stageCount: 2,
      gateCount: 1,
      memberCount: 0,
    },
  ]);
  expect(await server.api(trainer, getPath, at(draft))).toEqual({
    path: draft,
  });
  await expect(server.api(member, getPath, at(draft))).rejects.toMatchObject({
    status: 403,
  });
  await expect(
    server.api(other.admin, getPathReach, other.at(draft))
  ).rejects.toMatchObject({ status: 404 });

  await server.api(admin, deletePath, at(draft));
  expect(await list()).toEqual([]);
  await expect(server.api(admin, getPath, at(draft))).rejects.toMatchObject({
    status: 404,
  });
});

test('a path counts those who trained on it, and its chart how far they came', async () => {
  const { save, list, at, admin, join, play, send, home } = await aStudio();
  const path = await save(aPath([aStage(), aStage(), aGate({ minLevel: 9 })]));
  await save();
  const [far, midway, looker, removed] = [
    await join('Far'),
    await join('Midway'),
    await join('Looker'),
    await join('Removed'),
  ];
  await play(path, 0, far);
  await play(path, 1, far);
  await play(path, 1, far);
  await send(aRun(path, 0, server.clock.now()).slice(0, 1), midway);
  await home(looker);
  await play(path, 0, removed);
  await server.db
    .update(memberships)
    .set({ active: false })
    .where(eq(memberships.id, removed.membershipId));

  expect((await list()).map(({ memberCount }) => memberCount)).toEqual([2, 0]);
  expect(
    (await server.api(admin, getPathReach, at(path))).entries
  ).toMatchObject([
    { kind: 'stage', reached: 3, finished: 1 },
    { kind: 'stage', reached: 1, finished: 1 },
    { kind: 'gate', reached: 0, finished: 0 },
  ]);
});

test('a new order reaches Home; paths not named, and new ones, come last', async () => {
  const { save, list, home, admin, params } = await aStudio();
  const titled = (title: string) => save(aPath([aStage()], { title }));
  const [a, , c] = [await titled('A'), await titled('B'), await titled('C')];
  await home();

  await server.api(admin, orderPaths, {
    params,
    body: { pathIds: [c.id, randomUUID(), a.id] },
  });
  expect((await home()).paths.map(({ title }) => title)).toEqual([
    'C',
    'A',
    'B',
  ]);

  await titled('D');
  await save(c);
  expect((await list()).map(({ title }) => title)).toEqual([
    'C',
    'A',
    'B',
    'D',
  ]);
});

test('a starter path arrives with its instructions and units', async () => {
  const { save, admin, params } = await aStudio();
  const movements = starterMovements('foundations', 'fr');
  await server.api(admin, addMovements, { params, body: { movements } });

  const path = await save(starterPath('foundations', 'fr', randomUUID));

  const exercises = path.stages.flatMap((stage) => stage.exercises);
  expect(exercises.filter((each) => !each.instructions)).toEqual([]);
  expect(exercises.find(({ name }) => name === 'Planche')?.unit).toBe('sec');
});
