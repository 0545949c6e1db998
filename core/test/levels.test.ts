import { expect, test } from 'vitest';

import {
  levelOf,
  levelProgress,
  rankOf,
  xpForLevel,
} from '../src/rewards/levels';

test('level 2 needs 100 XP and level 3 needs 300', () => {
  expect([0, 99, 100, 299, 300].map(levelOf)).toEqual([1, 1, 2, 2, 3]);
  expect(levelProgress(150)).toEqual({
    level: 2,
    xpIntoLevel: 50,
    xpToNext: 150,
    fraction: 0.25,
  });
});

test('every level begins exactly at its threshold', () => {
  const levels = Array.from({ length: 20_000 }, (_, n) => n + 2);
  const wrong = levels.filter(
    (level) =>
      levelOf(xpForLevel(level)) !== level ||
      levelOf(xpForLevel(level) - 1) !== level - 1
  );
  expect(wrong).toEqual([]);
});

test('a rank covers five levels, and the last all that follow', () => {
  expect([1, 5, 6, 10, 11, 99].map(rankOf)).toEqual([
    'rookie',
    'rookie',
    'mover',
    'mover',
    'athlete',
    'legend',
  ]);
});
