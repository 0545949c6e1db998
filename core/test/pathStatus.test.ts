import { expect, test } from 'vitest';

import {
  buyableGate,
  type Climber,
  entryStates,
  withStageStatus,
} from '../src/paths/status';
import { aGate, aPath, aStage } from './support/paths';

const path = aPath([
  aStage(),
  aStage(),
  aGate({ minLevel: 3, unlockCostStars: 3 }),
  aStage(),
  aGate({ unlockCostHearts: 1 }),
]);

function climber(
  xp: number,
  reached: Record<number, 'available' | 'completed'>
): Climber {
  return Object.entries(reached).reduce<Climber>(
    (sum, [index, status]) =>
      withStageStatus(sum, path.id, path.stages[+index]!.id, status),
    { xp, progress: {} }
  );
}

const statuses = (who: Climber) =>
  entryStates(path, who).map(({ status }) => status);

test('a gate says what it waits for, and opens at its level', () => {
  const done = { 0: 'completed', 1: 'completed' } as const;
  expect(entryStates(path, climber(150, done))[2]).toMatchObject({
    status: 'locked',
    entriesMissing: 0,
    xpMissing: 150,
  });
  expect(entryStates(path, climber(300, {}))[2]).toMatchObject({
    status: 'locked',
    entriesMissing: 2,
    xpMissing: 0,
  });
  expect(statuses(climber(300, done))[2]).toBe('available');
});

test('stages left behind a bought gate stay in order, and later gates need them', () => {
  expect(statuses(climber(0, { 2: 'completed', 3: 'completed' }))).toEqual([
    'available',
    'locked',
    'completed',
    'completed',
    'locked',
  ]);
});

test('only the first locked gate can be bought, and only with a cost', () => {
  expect(buyableGate(entryStates(path, climber(0, {})))).toBe(path.stages[2]);
  expect(buyableGate(entryStates(path, climber(0, { 2: 'available' })))).toBe(
    path.stages[4]
  );
  const toEarn = aPath([aStage(), aGate(), aGate({ unlockCostStars: 1 })]);
  expect(buyableGate(entryStates(toEarn, climber(0, {})))).toBeUndefined();
});
