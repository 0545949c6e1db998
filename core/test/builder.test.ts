import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { LOCALES } from '../src/api/fields';
import {
  copyOfPath,
  draftOf,
  isSavedAs,
  moved,
  withNamesOf,
  withRenamedMovement,
} from '../src/builder/draft';
import { outlineOf, proposedGate } from '../src/builder/outline';
import { STARTER_KEYS } from '../src/builder/starters/catalogue';
import {
  STARTER_MOVEMENT_KEYS,
  STARTER_TEXTS,
  starterMovement,
  starterPath,
} from '../src/builder/starters/starters';
import { newMovement } from '../src/library/schemas';
import { movementKey } from '../src/paths/movements';
import { partIdsOf, pathInput } from '../src/paths/schemas';
import { DEFAULT_REWARD_CONFIG } from '../src/rewards/config';
import { levelOf } from '../src/rewards/levels';
import { aGate, anExercise, aPath, aStage } from './support/paths';

describe('starter paths', () => {
  test.each(LOCALES)('can be published as they are in %s', (locale) => {
    for (const key of STARTER_KEYS) {
      const path = pathInput.parse({
        ...starterPath(key, locale, randomUUID),
        published: true,
      });
      expect(path.stages.map(({ title }) => title)).toEqual(
        STARTER_TEXTS[locale].paths[key].entries
      );
    }
    const names = STARTER_MOVEMENT_KEYS.map((key) =>
      movementKey(newMovement.parse(starterMovement(key, locale)).name)
    );
    expect(new Set(names).size).toBe(names.length);
  });

  test.each(STARTER_KEYS)(
    '%s has short stages, and gates that playing it opens',
    (key) => {
      const outline = outlineOf(
        starterPath(key, 'en', randomUUID).stages,
        DEFAULT_REWARD_CONFIG
      );
      const gates = outline.filter(({ entry }) => entry.kind === 'gate');

      expect(gates.map(({ xpBefore }) => levelOf(xpBefore))).toEqual(
        gates.map(({ entry }) => entry.minLevel)
      );
      expect(Math.max(...outline.map(({ minutes }) => minutes))).toBeLessThan(
        25
      );
    }
  );
});

describe('a draft', () => {
  test('carries no video key, which belongs to the library', () => {
    const exercises = [anExercise({ videoKey: randomUUID() })];
    expect(
      JSON.stringify(draftOf(aPath([aStage({ exercises })])))
    ).not.toContain('videoKey');
  });

  test('is copied with new ids, unpublished, under a title that fits', () => {
    const path = aPath([aStage(), aGate()], { revision: 4 });
    const copy = pathInput.parse(
      copyOfPath(path, `a${'💪'.repeat(80)}`, randomUUID)
    );

    expect(copy).toMatchObject({ revision: 0, published: false });
    expect(new Set([...partIdsOf(path), ...partIdsOf(copy)]).size).toBe(10);
  });

  test('follows a renamed library entry', () => {
    const { stages } = withRenamedMovement(
      aPath([aStage()]),
      'squat',
      'Air squat'
    );
    expect(stages[0]!.exercises.map(({ name }) => name)).toEqual([
      'Air squat',
      'Push-up',
      'Lunge',
    ]);
  });

  test('takes the names of the saved path, and knows when it is that path', () => {
    const draft = aPath([aStage()], { title: ' Legs ' });
    const saved = {
      ...withRenamedMovement(draft, 'Squat', 'Air squat'),
      title: 'Legs',
      revision: 1,
    };

    expect(isSavedAs(draft, saved)).toBe(false);
    expect(isSavedAs(withNamesOf(draft, saved), saved)).toBe(true);
  });

  test('moves an entry, and stops at both ends', () => {
    const order = (from: number, to: number) =>
      moved([...'abc'], from, to).join('');
    expect([order(0, 1), order(2, 0), order(0, -1), order(1, 9)]).toEqual([
      'bac',
      'cab',
      'abc',
      'acb',
    ]);
  });
});

test('the outline leaves a mistyped exercise out of the length', () => {
  const exercises = [
    anExercise({ reps: 40 }),
    anExercise({ sets: 1e9 }),
    anExercise({ sets: NaN }),
  ];
  expect(
    outlineOf([aStage({ exercises })], DEFAULT_REWARD_CONFIG)[0]!.minutes
  ).toBe(2);
});

test("the outline prices entries by the studio's settings, and a new gate by the outline", () => {
  const entries = [
    aStage(),
    aGate({ minLevel: 50 }),
    aStage(),
    aGate({ minLevel: 50, exercises: [anExercise()] }),
  ];
  const outline = outlineOf(entries, {
    ...DEFAULT_REWARD_CONFIG,
    xpPerStage: 100,
  });

  expect(
    outline.map(({ number, xp, xpBefore }) => [number, xp, xpBefore])
  ).toEqual([
    [1, 130, 0],
    [1, 0, 130],
    [2, 130, 130],
    [2, 110, 260],
  ]);
  expect(proposedGate(outline)).toMatchObject({
    minLevel: 3,
    unlockCostStars: 3,
  });
});
