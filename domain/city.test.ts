import fc from 'fast-check';

import { getBusinessDay } from './businessDay';
import { createCity, getBundledCities } from './city';
import { parseCityName } from './cityName';
import { COUNTRIES } from './country';

const ALL_CITIES = COUNTRIES.flatMap((country) => getBundledCities(country.code));

describe('createCity', () => {
  test('derives the released id of a city', () => {
    expect(createCity('CI', 'Abidjan')).toEqual({
      id: 'c4be289a-5a84-574f-aafc-0f01db29c5ba',
      country_code: 'CI',
      name: 'Abidjan',
      currency: 'XOF',
      time_zone: 'Africa/Abidjan',
    });
  });

  test.each([
    ['CI', 'abidjan ', 'Abidjan'],
    ['CI', 'ABIDJAN', 'Abidjan'],
    ['CI', 'san pedro', 'San-Pédro'],
    ['CI', 'Bouake\u0301', 'Bouaké'],
    ['TD', 'Ndjaména', "N'Djamena"],
    ['SN', 'St. Louis', 'Saint-Louis'],
    ['EG', 'le caire', 'Cairo'],
    ['DZ', 'Algiers', 'Alger'],
    ['MA', 'الدار البيضاء', 'Casablanca'],
  ])('resolves %s %j to the bundled %s', (countryCode, typedName, name) => {
    const expected = getBundledCities(countryCode).find((city) => city.name === name);
    expect(createCity(countryCode, typedName)).toEqual(expected);
  });

  test("uses a bundled city's own time zone", () => {
    expect(createCity('CD', 'goma').time_zone).toBe('Africa/Lubumbashi');
  });

  test('capitalises a name that is not bundled', () => {
    expect(createCity('CI', ' grand-lahou ').name).toBe('Grand-Lahou');
  });

  test('distinguishes equal names in two countries', () => {
    expect(createCity('KE', 'Busia').id).not.toBe(createCity('UG', 'Busia').id);
  });

  test('returns the same city for its own name', () => {
    const nameArbitrary = fc.string({ unit: fc.constantFrom(..."aStéÉßİı .-'ب") });
    fc.assert(
      fc.property(nameArbitrary, (typedName) => {
        const city = createCity('CI', typedName);
        expect(createCity('CI', city.name).id).toBe(city.id);
      }),
      { numRuns: 1000 },
    );
  });

  test('rejects an unknown countryCode', () => {
    expect(() => createCity('ZZ', 'Abidjan')).toThrow('received "ZZ"');
  });
});

describe('getBundledCities', () => {
  test('lists the largest cities first', () => {
    const names = getBundledCities('KE').map((city) => city.name);
    expect(names.slice(0, 2)).toEqual(['Nairobi', 'Mombasa']);
  });

  test.each([
    ['CI', 'Abobo'],
    ['CD', 'Masina'],
    ['GN', 'Camayenne'],
    ['NG', 'Ikeja'],
  ])('omits the district %s %s', (countryCode, district) => {
    expect(getBundledCities(countryCode).map((city) => city.name)).not.toContain(district);
  });

  test('has a city in every country', () => {
    expect(COUNTRIES.filter(({ code }) => getBundledCities(code).length === 0)).toEqual([]);
  });

  test('has no duplicate id', () => {
    expect(new Set(ALL_CITIES.map((city) => city.id)).size).toBe(ALL_CITIES.length);
  });

  test('agrees with createCity on every city', () => {
    expect(ALL_CITIES.map((city) => createCity(city.country_code, city.name))).toEqual(ALL_CITIES);
  });

  test('has only names that parseCityName accepts', () => {
    expect(ALL_CITIES.filter((city) => 'errorCode' in parseCityName(city.name))).toEqual([]);
  });

  test('has only valid time zones', () => {
    for (const city of ALL_CITIES) expect(() => getBusinessDay(0, city.time_zone)).not.toThrow();
  });
});

test.each([
  [' \u200e', 'empty'],
  ['12345', 'invalid_name'],
  ['...', 'invalid_name'],
  ['Abidjan 🌴', 'invalid_name'],
  ['<b>Man</b>', 'invalid_name'],
  ['a'.repeat(81), 'too_long'],
])('parseCityName rejects %j as %s', (text, errorCode) => {
  expect(parseCityName(text)).toEqual({ errorCode });
});
