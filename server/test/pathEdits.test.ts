import { randomUUID } from 'node:crypto';

import { deletePath } from '@gym/core/paths/api';
import { describe, expect, test } from 'vitest';

import { startTestServer } from './support/server';
import {
  aGate,
  anExercise,
  aPath,
  aRun,
  aStage,
  trainingIn,
} from './support/training';

const server = await startTestServer();

async function setUp() {
  const studio = await server.newStudio();
  const remove = (pathId: string) =>
    server.api(studio.admin, deletePath, {
      params: { ...studio.params, pathId },
    });
  return { ...trainingIn(server, studio), studio, remove };
}

describe('saving', () => {
  test('members see published paths only, with the first stage available', async () => {
    const { save, statuses } = await setUp();
    await save(aPath([aStage()], { published: false }));
    await save(aPath([aStage(), aStage(), aGate()]));
    expect(await statuses()).toEqual(['available', 'locked', 'locked']);
  });

  test('each save is a revision, and a replaced or deleted one is stale', async () => {
    const { save, remove } = await setUp();
    const first = await save();
    const second = await save({ ...first, title: 'Renamed' });
    expect([first.revision, second.revision]).toEqual([1, 2]);
    await expect(save(first)).rejects.toMatchObject({
      status: 409,
      code: 'stale_revision',
    });
    await remove(first.id);
    await expect(save(second)).rejects.toMatchObject({
      code: 'stale_revision',
    });
    await expect(remove(first.id)).rejects.toMatchObject({ code: 'not_found' });
  });

  const twin = aStage();
  test.each([
    ['no stage', []],
    ['a stage without exercises', [aStage({ exercises: [] })]],
    ['a gate first', [aGate(), aStage()]],
    ['an id twice', [twin, twin]],
    [
      'a 4 s timer',
      [aStage({ exercises: [anExercise({ mode: 'timed', workSec: 4 })] })],
    ],
    [
      'a timer without a length',
      [aStage({ exercises: [anExercise({ mode: 'timed' })] })],
    ],
    [
      'an unknown video',
      [aStage({ exercises: [anExercise({ videoKey: randomUUID() })] })],
    ],
    ['a NUL in a title', [aStage({ title: 'a\0b' })]],
  ])('a published path with %s is refused', async (_, stages) => {
    const { save } = await setUp();
    await expect(save(aPath(stages))).rejects.toMatchObject({
      status: 400,
      code: 'invalid_input',
    });
  });

  test('an empty draft is saved', async () => {
    const { save } = await setUp();
    expect(await save(aPath([], { published: false }))).toMatchObject({
      revision: 1,
      stages: [],
    });
  });

  test("another path's ids and another studio's path are off limits", async () => {
    const { save, home } = await setUp();
    const other = await setUp();
    const path = await save();
    await expect(save(aPath(path.stages))).rejects.toMatchObject({
      code: 'invalid_input',
    });
    await expect(other.save(path)).rejects.toMatchObject({ code: 'not_found' });
    await expect(other.remove(path.id)).rejects.toMatchObject({
      code: 'not_found',
    });
    expect((await other.play(path, 0)).results[0]!.code).toBe('not_found');
    expect((await home()).paths).toMatchObject([path]);
  });
});

describe('work under way', () => {
  test('C is replaced by D after A and B: finishing C completes the stage', async () => {
    const { save, send, home } = await setUp();
    const path = await save();
    const [a, b, c] = aRun(path, 0, server.clock.now());
    await send([a!, b!]);
    const [first, second] = path.stages;
    const exercises = [
      ...first!.exercises.slice(0, 2),
      anExercise({ name: 'D' }),
    ];
    const edited = await save({
      ...path,
      stages: [{ ...first!, exercises }, second!],
    });

    expect((await home()).openRuns[0]!.exercises).toEqual(first!.exercises);
    const { membership } = await send([{ ...c!, revision: edited.revision }]);
    expect(membership).toMatchObject({ xp: 85, stars: 1 });
  });

  test('queued work outlives unpublishing and deletion', async () => {
    const { save, remove, play } = await setUp();
    const path = await save();
    await save({ ...path, published: false });
    expect((await play(path, 0)).membership.xp).toBe(85);
    await remove(path.id);
    expect((await play(path, 1)).membership.xp).toBe(165);
  });

  test('a draft, or a revision replaced before joining, pays nothing', async () => {
    const { save, play, studio } = await setUp();
    const draft = await save(aPath(undefined, { published: false }));
    expect((await play(draft, 0)).results[0]!.code).toBe('not_found');
    const old = await save();
    await save(old);
    expect((await play(old, 0, await studio.join())).results[0]!.code).toBe(
      'not_found'
    );
  });
});

describe('what was available stays so', () => {
  test('when a stage is put before it, even if the member never looked', async () => {
    const { save, statuses, studio } = await setUp();
    const path = await save();
    await save({ ...path, stages: [aStage(), ...path.stages] });
    expect(await statuses()).toEqual(['available', 'available', 'locked']);
    expect(await statuses(await studio.join())).toEqual([
      'available',
      'locked',
      'locked',
    ]);
  });

  test("when a gate's level is lowered and raised again", async () => {
    const { save, play, statuses } = await setUp();
    const [stage, gate] = [aStage(), aGate({ minLevel: 9 })];
    const path = await save(aPath([stage, gate]));
    await play(path, 0);
    const eased = await save({
      ...path,
      stages: [stage, { ...gate, minLevel: 1 }],
    });
    await save({ ...eased, stages: [stage, gate] });
    expect(await statuses()).toEqual(['completed', 'available']);
  });
});
