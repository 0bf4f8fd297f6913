import fc from 'fast-check';
import mobileExamples from 'libphonenumber-js/examples.mobile.json';
import { getCountries, getExampleNumber } from 'libphonenumber-js/max';

import {
  formatPhoneNumber,
  getCallingCode,
  getPhoneCountryCode,
  normalizePhoneNumber,
  parseUnverifiedPhoneNumber,
} from './phone';

describe('normalizePhoneNumber', () => {
  test.each([
    ['07 01 23 45 67', 'CI', '+2250701234567'],
    ['0803-123-4567', 'NG', '+2348031234567'],
    ['06 612 34 56', 'CG', '+242066123456'],
    ['01 97 12 34 56', 'BJ', '+2290197123456'],
    ['011 15 2345 6789', 'AR', '+5491123456789'],
    ['77.123.45.67', 'SN', '+221771234567'],
    ['07/01/23/45/67', 'CI', '+2250701234567'],
  ])('reads the national number %j in %s', (text, countryCode, expected) => {
    expect(normalizePhoneNumber(text, countryCode)).toEqual({ value: expected });
  });

  test.each([
    '+234 0803 123 4567',
    '00234 803 123 4567',
    '009 234 803 123 4567',
    '2348031234567',
    '(+234) 803 123 4567',
    '+234 (0) 803 123 4567',
    '\u202a+234\u00a0803\u2011123\u20114567\u202c',
    '٠٨٠٣١٢٣٤٥٦٧',
    'tel:+2348031234567',
    'WhatsApp: 0803 123 4567,',
    '++2348031234567',
    'https://wa.me/2348031234567',
    'https://wa.me/2348031234567?text=Hello',
    'https://api.whatsapp.com/send?phone=2348031234567',
  ])('reads %j in Nigeria', (text) => {
    expect(normalizePhoneNumber(text, 'NG')).toEqual({ value: '+2348031234567' });
  });

  test.each([
    ['+221 077 123 45 67', '+221771234567'],
    ['+237 (0) 699 12 34 56', '+237699123456'],
  ])('drops the zero after the calling code of %j', (text, expected) => {
    expect(normalizePhoneNumber(text, 'CI')).toEqual({ value: expected });
  });

  test.each(['KE', ''])('reads an international number when countryCode is %j', (countryCode) => {
    expect(normalizePhoneNumber('00225 07 01 23 45 67', countryCode)).toEqual({
      value: '+2250701234567',
    });
  });

  test.each([
    ['  ', 'CI', 'empty'],
    ['07 12 34 56', 'CI', 'now_ten_digits'],
    ['+225 07 12 34 56', 'NG', 'now_ten_digits'],
    ['97 12 34 56', 'BJ', 'now_ten_digits'],
    ['07 01', 'CI', 'too_short'],
    ['07 01 23 45 67 8', 'CI', 'too_long'],
    ['+226 07 12 34 56 7', 'BF', 'too_long'],
    ['0803 123 456', 'NG', 'too_short'],
    ['99 01 23 45 67', 'CI', 'invalid_number'],
    ['O7 O1 23 45 67', 'CI', 'invalid_characters'],
    ['0701234567 / 0501234567', 'CI', 'multiple_numbers'],
    ['+999 123 456 789', 'CI', 'unknown_calling_code'],
    ['0701234567', '', 'unknown_calling_code'],
  ])('rejects %j in %j as %s', (text, countryCode, errorCode) => {
    expect(normalizePhoneNumber(text, countryCode)).toEqual({ errorCode });
  });

  test("reads every country's mobile number in national and displayed form", () => {
    for (const countryCode of getCountries()) {
      const example = getExampleNumber(countryCode, mobileExamples);
      for (const text of [example.formatNational(), formatPhoneNumber(example.number)]) {
        expect(normalizePhoneNumber(text, countryCode)).toEqual({ value: example.number });
      }
    }
  });

  test('returns an error or E.164 for any text', () => {
    const textArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.stringMatching(/^(\+|00|0)?[\d ]{6,16}$/),
    );
    fc.assert(
      fc.property(textArbitrary, fc.constantFrom(...getCountries()), (text, countryCode) => {
        const result = normalizePhoneNumber(text, countryCode);
        return 'errorCode' in result || /^\+[1-9]\d{6,14}$/.test(result.value);
      }),
      { numRuns: 1000 },
    );
  });
});

describe('parseUnverifiedPhoneNumber', () => {
  test.each([
    ['07 12 34 56', 'CI', '+22507123456'],
    ['+52 1 55 1234 5678', 'MX', '+5215512345678'],
    ['0055 11 8765-4321', 'BR', '+551187654321'],
  ])('keeps the old form of %j in %s', (text, countryCode, expected) => {
    expect(parseUnverifiedPhoneNumber(text, countryCode)).toBe(expected);
  });

  test.each(['', '07', '+0123456789', '+1234567890123456', '+225 07 AB'])('rejects %j', (text) => {
    expect(parseUnverifiedPhoneNumber(text, 'CI')).toBeNull();
  });
});

test.each([
  ['+2250701234567', '+225 07 01 23 45 67'],
  ['+22507123456', '+225 07 12 34 56'],
  ['+2348031234567', '+234 803 123 4567'],
])('formatPhoneNumber displays %s as %s', (phoneNumber, expected) => {
  expect(formatPhoneNumber(phoneNumber)).toBe(expected);
});

test("getCallingCode returns a country's code with its plus sign", () => {
  expect(getCallingCode('CI')).toBe('+225');
});

test('getPhoneCountryCode distinguishes countries that share a calling code', () => {
  expect(getPhoneCountryCode('+18762101234')).toBe('JM');
});
