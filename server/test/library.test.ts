import { randomUUID } from 'node:crypto';

import {
  addMovements,
  lookUpMovements,
  searchMovements,
  updateMovement,
} from '@gym/core/library/api';
import type { MovementDetails, NewMovement } from '@gym/core/library/schemas';
import { expect, test } from 'vitest';

import { startTestServer } from './support/server';
import { anExercise, aPath, aStage, trainingIn } from './support/training';

const server = await startTestServer();

async function aLibrary() {
  const studio = await server.newStudio();
  const { params, admin, trainer } = studio;
  const search = (query: { search?: string; cursor?: string }) =>
    server.api(trainer, searchMovements, { params, query });
  return {
    ...studio,
    ...trainingIn(server, studio),
    search,
    names: async (text: string) =>
      (await search({ search: text })).movements.map(({ name }) => name),
    add: async (...movements: NewMovement[]) =>
      (await server.api(admin, addMovements, { params, body: { movements } }))
        .movements,
    update: (movementId: string, body: Partial<MovementDetails>, who = admin) =>
      server.api(who, updateMovement, {
        params: { ...params, movementId },
        body,
      }),
  };
}

test('search ignores case, accents, hyphens and word order, and takes wildcards as text', async () => {
  const { add, names } = await aLibrary();
  await add(
    ...['Push-up', 'Élévation latérale', 'Plank', '100% sprint'].map(
      (name) => ({ name })
    )
  );

  expect(await names('')).toEqual([
    '100% sprint',
    'Élévation latérale',
    'Plank',
    'Push-up',
  ]);
  expect(await names(' LATERALE elev ')).toEqual(['Élévation latérale']);
  expect(await names('push up')).toEqual(['Push-up']);
  expect(await names('%')).toEqual(['100% sprint']);
  expect(await names('_')).toEqual([]);
});

test('a long library comes in pages, each entry once', async () => {
  const { add, search } = await aLibrary();
  const drills = Array.from({ length: 130 }, (_, n) => ({
    name: `Drill ${n}`,
  }));
  await add(...drills.slice(0, 100));
  await add(...drills.slice(100));

  const first = await search({});
  const second = await search({ cursor: first.nextCursor! });

  expect([first.movements.length, second.nextCursor]).toEqual([100, null]);
  expect(
    [...first.movements, ...second.movements].map(({ name }) => name).sort()
  ).toEqual(drills.map(({ name }) => name).sort());
});

test("adding an entry again fills its blanks and keeps the studio's own words", async () => {
  const { add, params, trainer } = await aLibrary();
  const [squat] = await add({ name: 'Squat', instructions: 'Our way' });

  await add(
    { name: 'squat' },
    { name: ' SQUAT', instructions: 'Another way', unit: 'reps' }
  );

  const body = { names: ['sQuat ', 'Unknown'] };
  expect(await server.api(trainer, lookUpMovements, { params, body })).toEqual({
    movements: [{ ...squat, unit: 'reps' }],
  });
});

test('a change to an entry reaches every use of it, without a new revision', async () => {
  const { save, update, home } = await aLibrary();
  const rowing = () => aStage({ exercises: [anExercise({ name: 'Row' })] });
  const path = await save(aPath([rowing(), rowing()]));
  const details = {
    name: '500 m row',
    instructions: 'Legs first',
    unit: 'sec',
    lowerIsBetter: true,
  } as const;
  const { movementId } = path.stages[0]!.exercises[0]!;
  await home();

  await update(movementId, details);

  expect((await home()).paths).toMatchObject([
    {
      revision: 1,
      stages: [{ exercises: [details] }, { exercises: [details] }],
    },
  ]);
  expect(
    (await update(movementId, { instructions: ' ' })).movement
  ).toMatchObject({ ...details, instructions: null });
});

test("renaming onto another entry's name is refused, and correcting the case is not", async () => {
  const { save, update, names, home } = await aLibrary();
  const path = await save(aPath([aStage()]));
  const { movementId } = path.stages[0]!.exercises[0]!;

  await expect(update(movementId, { name: ' lunge' })).rejects.toMatchObject({
    status: 409,
    code: 'name_taken',
  });
  await update(movementId, { name: 'SQUAT' });

  expect(await names('')).toEqual(['Lunge', 'Push-up', 'SQUAT']);
  expect((await home()).paths[0]!.stages[0]!.exercises[0]!.name).toBe('SQUAT');
});

test("only staff read the library, only admins change it, and only their studio's", async () => {
  const ours = await aLibrary();
  const theirs = await aLibrary();
  const { id } = (await ours.add({ name: 'Squat' }))[0]!;

  await expect(
    server.api(ours.member, searchMovements, { params: ours.params, query: {} })
  ).rejects.toMatchObject({ status: 403 });
  await expect(
    ours.update(id, { unit: 'kg' }, ours.trainer)
  ).rejects.toMatchObject({ status: 403 });
  await expect(theirs.update(id, { unit: 'kg' })).rejects.toMatchObject({
    status: 404,
  });
  await expect(
    ours.update(id, { videoKey: randomUUID() })
  ).rejects.toMatchObject({ status: 400 });
  expect(await theirs.names('')).toEqual([]);
});
