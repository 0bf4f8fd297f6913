import fc from 'fast-check';

import {
  addDays,
  countDaysBetween,
  getBusinessDay,
  getLocalTime,
  getMsUntilNextBusinessDay,
} from './businessDay';
import { HOUR_MS } from './duration';

test.each([
  ['2027-03-01T21:30:00Z', 'Africa/Nairobi', '2027-03-02'],
  ['2027-03-01T20:59:59.999Z', 'Africa/Nairobi', '2027-03-01'],
  ['2027-03-01T23:30:00Z', 'Africa/Abidjan', '2027-03-01'],
  ['2027-01-01T02:00:00Z', 'America/Sao_Paulo', '2026-12-31'],
  ['2027-03-01T18:15:00Z', 'Asia/Kathmandu', '2027-03-02'],
])('getBusinessDay counts %s in %s on %s', (time, timeZone, expected) => {
  expect(getBusinessDay(Date.parse(time), timeZone)).toBe(expected);
});

test('getLocalTime writes the hour after midnight as 00', () => {
  expect(getLocalTime(Date.parse('2027-03-01T21:30:00Z'), 'Africa/Nairobi')).toBe('00:30');
});

test.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-03', -6, '2026-12-28'],
])('addDays moves %s by %d days to %s', (day, dayCount, expected) => {
  expect(addDays(day, dayCount)).toBe(expected);
});

test('countDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(fc.integer({ min: -5000, max: 5000 }), (dayCount) => {
      expect(countDaysBetween('2027-03-01', addDays('2027-03-01', dayCount))).toBe(dayCount);
    }),
  );
});

test('getMsUntilNextBusinessDay spans the 25 hours of a day that ends daylight saving', () => {
  const midnightMs = Date.parse('2027-10-31T00:00:00+02:00');
  expect(getMsUntilNextBusinessDay(midnightMs, 'Europe/Paris')).toBe(25 * HOUR_MS);
});

test('getMsUntilNextBusinessDay ends on the first millisecond of the next day', () => {
  const timeArbitrary = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2030, 0) });
  const zoneArbitrary = fc.constantFrom('Africa/Cairo', 'Africa/Casablanca', 'Asia/Kathmandu');
  fc.assert(
    fc.property(timeArbitrary, zoneArbitrary, (nowMs, timeZone) => {
      const today = getBusinessDay(nowMs, timeZone);
      const endMs = nowMs + getMsUntilNextBusinessDay(nowMs, timeZone);
      const days = [endMs - 1, endMs].map((timeMs) => getBusinessDay(timeMs, timeZone));
      expect(days).toEqual([today, addDays(today, 1)]);
    }),
  );
});
