import { formatDuration, parseDuration } from '@gym/core/workout/duration';
import { parseValue, stepValue } from '@gym/core/workout/values';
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
  ['65,5', 'kg', { value: 65.5 }],
  ['65.5', 'kg', { value: 65.5 }],
  [' 65,5 ', 'kg', { value: 65.5 }],
  ['6,5,5', 'kg', { problem: 'not_a_number' }],
  ['', 'kg', { value: null }],
  ['1,000', 'kg', { problem: 'not_a_number' }],
  ['-5', 'kg', { problem: 'not_a_number' }],
  ['100001', 'kg', { problem: 'too_large' }],
  ['7,5', 'reps', { problem: 'not_whole' }],
  ['1:30', 'sec', { value: 90 }],
] as const)('reads the value %j in %s as %j', (typed, unit, result) => {
  expect(parseValue(typed, unit)).toEqual(result);
});

it('steps values without float dust or going below zero', () => {
  expect(stepValue(40, 'kg', 1)).toBe(42.5);
  expect(stepValue(2.6, 'kg', -1)).toBe(0.1);
  expect(stepValue(null, 'reps', -1)).toBe(0);
});
