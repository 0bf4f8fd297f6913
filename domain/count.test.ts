import { parseCount } from './count';

test.each([
  ['0', 0],
  [' 12 ', 12],
  ['1 000', 1000],
  ['1.000', 1000],
  ['١٢', 12],
])('parseCount reads %j', (text, expected) => {
  expect(parseCount(text, 1000)).toEqual({ value: expected });
});

test.each([
  ['', 'empty'],
  ['2,5', 'not_a_whole_number'],
  ['-1', 'not_a_whole_number'],
  ['1e3', 'not_a_whole_number'],
  ['1001', 'too_large'],
])('parseCount rejects %j as %s', (text, errorCode) => {
  expect(parseCount(text, 1000)).toEqual({ errorCode });
});
