import { parseTypedNumber } from '@gym/core/api/typedNumber';
import { expect, test } from 'vitest';

test.each([
  ['65,5', 65.5],
  ['65.5', 65.5],
  [' 65,5 ', 65.5],
  ['1 000', 1000],
  ['0,125', 0.125],
  ['−3', -3],
  ['', null],
  ['6,5,5', NaN],
  ['1.000', NaN],
  ['1e3', NaN],
])('"%s" typed as a number is %s', (typed, value) => {
  expect(parseTypedNumber(typed)).toBe(value);
});
