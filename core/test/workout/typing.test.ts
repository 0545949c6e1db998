import { formatDuration, parseDuration } from '@gym/core/workout/duration';
import { parseValue, problemOf, stepValue } from '@gym/core/workout/values';
import { expect, it } from 'vitest';

it.each([
  ['90', 90],
  ['1:30', 90],
  [' 1 : 30 ', 90],
  [':45', 45],
  ['60:00', 3600],
  ['1:5', null],
  ['1:75', null],
  ['1,5', null],
  ['1 30', null],
  ['', null],
])('reads the duration %j as %j', (typed, seconds) => {
  expect(parseDuration(typed)).toBe(seconds);
});

it('writes durations as a stopwatch does', () => {
  expect([5, 90, 3600].map(formatDuration)).toEqual(['0:05', '1:30', '60:00']);
});

it.each([
  ['65,5', 'kg', 65.5],
  ['65.5', 'kg', 65.5],
  [' 65,5 ', 'kg', 65.5],
  ['6,5,5', 'kg', 'notANumber'],
  ['', 'kg', null],
  ['1,000', 'kg', 'notANumber'],
  ['-5', 'kg', 'outOfRange'],
  ['100001', 'kg', 'outOfRange'],
  ['7,5', 'reps', 'notWhole'],
  ['1:30', 'sec', 90],
] as const)('reads the value %j in %s as %j', (typed, unit, result) => {
  const value = parseValue(typed, unit);
  expect(problemOf(value, unit) ?? value).toBe(result);
});

it('steps values without float dust or going below zero', () => {
  expect(stepValue(40, 'kg', 1)).toBe(42.5);
  expect(stepValue(2.6, 'kg', -1)).toBe(0.1);
  expect(stepValue(null, 'reps', -1)).toBe(0);
});
