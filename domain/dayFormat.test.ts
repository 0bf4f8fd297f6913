import { formatBusinessDay } from './dayFormat';

test.each([
  ['en', 'full', '2 March 2027'],
  ['fr', 'full', '2 mars 2027'],
  ['en', 'weekday', 'Tue'],
  ['fr', 'weekdayDayMonth', 'mardi 2 mars'],
])('formatBusinessDay in %s with style %s returns "%s"', (language, style, expected) => {
  expect(formatBusinessDay('2027-03-02', language, style)).toBe(expected);
});
