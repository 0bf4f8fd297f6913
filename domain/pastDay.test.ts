import { parsePastDay } from './pastDay';

const TODAY = '2027-01-10';

test.each(['05/12/2026', '5.12.26', '5,12,2026', ' 5 - 12 - 2026 ', '05122026', '051226'])(
  'parsePastDay reads "%s" with the day first',
  (text) => {
    expect(parsePastDay(text, TODAY)).toEqual({ value: '2026-12-05' });
  },
);

test.each([
  ['10.1', '2027-01-10'],
  ['11.1', '2026-01-11'],
  ['1512', '2026-12-15'],
])('parsePastDay gives "%s" its latest past year', (text, expectedDay) => {
  expect(parsePastDay(text, TODAY)).toEqual({ value: expectedDay });
});

test('parsePastDay reads a blank text as today', () => {
  expect(parsePastDay(' ', TODAY)).toEqual({ value: TODAY });
});

test.each(['31/02/2026', '12/25/2026', '0/1', '5', '5/12/1026', '5/12/202', 'yesterday'])(
  'parsePastDay rejects "%s" as invalid',
  (text) => {
    expect(parsePastDay(text, TODAY)).toEqual({ errorCode: 'invalid_day' });
  },
);

test('parsePastDay rejects a day after today', () => {
  expect(parsePastDay('11/01/2027', TODAY)).toEqual({ errorCode: 'future_day' });
});
