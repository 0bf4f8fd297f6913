import { getCountries } from 'libphonenumber-js/max';

import { COUNTRIES, findCountry } from './country';
import { CURRENCY_CODES } from './currency';

test('findCountry returns the names, currency and time zone', () => {
  expect(findCountry('MA')).toEqual({
    code: 'MA',
    names: { en: 'Morocco', fr: 'Maroc' },
    currency: 'MAD',
    time_zone: 'Africa/Casablanca',
  });
});

test('findCountry returns undefined for an unknown code', () => {
  expect(findCountry('ZZ')).toBeUndefined();
});

test('COUNTRIES covers every telephone region except three remote islands', () => {
  expect(getCountries().filter((code) => !findCountry(code))).toEqual(['AC', 'IO', 'TA']);
});

test('the currency table holds exactly the currencies of COUNTRIES', () => {
  expect(new Set(COUNTRIES.map((country) => country.currency))).toEqual(new Set(CURRENCY_CODES));
});
