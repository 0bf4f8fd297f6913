import fc from 'fast-check';

import { CURRENCY_CODES } from './currency';
import { MAX_AMOUNT_MINOR } from './limits';
import { formatAmount, formatAmountInput, formatCount, parseAmount } from './money';

const currencyArbitrary = fc.constantFrom(...CURRENCY_CODES);
const amountArbitrary = fc.integer({ min: 1, max: MAX_AMOUNT_MINOR });

describe('parseAmount', () => {
  test.each([
    ['XOF', 5000],
    ['NGN', 500000],
    ['TND', 5000000],
    ['MGA', 5000],
  ])('scales 5000 by the exponent of %s', (currency, expected) => {
    expect(parseAmount('5000', currency)).toEqual({ value: expected });
  });

  test.each([
    ['15.000', 'XOF', 15000],
    ['15,000', 'XOF', 15000],
    ['15\u202f000', 'XOF', 15000],
    ['15\u00a0000', 'XOF', 15000],
    ['15, 000', 'XOF', 15000],
    ['2 500 000 000', 'XOF', 2500000000],
    ['1.250.000', 'XOF', 1250000],
    ['25,000', 'IQD', 25000],
    ['600,000.00', 'NGN', 60000000],
    ['1.234,56', 'EUR', 123456],
    ["1'250.50", 'CHF', 125050],
    ["$1'500.000", 'COP', 1500000],
    ['1´500.000', 'COP', 1500000],
    ['1,00,000', 'INR', 10000000],
    ['1 469,000', 'TND', 1469000],
  ])('reads the group separators of %j in %s', (text, currency, expected) => {
    expect(parseAmount(text, currency)).toEqual({ value: expected });
  });

  test.each([
    ['58,99', 'KES', 5899],
    ['19.99', 'USD', 1999],
    ['1999.0', 'KES', 199900],
    ['.5', 'USD', 50],
    ['500.', 'XOF', 500],
    ['5000,00', 'XOF', 5000],
    ['8,900DT', 'TND', 8900],
    ['0.250', 'KWD', 250],
    ['8DT900', 'TND', 8900],
    ['1.500$00', 'CVE', 150000],
    ['$15.990.-', 'CLP', 15990],
  ])('reads the fraction of %j in %s', (text, currency, expected) => {
    expect(parseAmount(text, currency)).toEqual({ value: expected });
  });

  test.each([
    ['15 000CFA', 'XOF', 15000],
    ['15\u202f000 F Cfa', 'XOF', 15000],
    ['7,600 FCFA', 'XOF', 7600],
    ['500 frs', 'XAF', 500],
    ['₦ 600,000', 'NGN', 60000000],
    ['N5,000', 'NGN', 500000],
    ['#5000', 'NGN', 500000],
    ['Ksh.500/=', 'KES', 50000],
    ['UGX 20,000/-', 'UGX', 20000],
    ['GH¢ 20.50', 'GHS', 2050],
    ['3 000 Dhs', 'MAD', 300000],
    ['K150', 'ZMW', 15000],
    ['Prix : 5000 F/CFA TTC', 'XOF', 5000],
    ['25 000 francs congolais', 'CDF', 2500000],
    ['5,000 Naira only', 'NGN', 500000],
    ['1500/', 'KES', 150000],
    ['1200 ብር', 'ETB', 120000],
    ['500 أوقية', 'MRU', 50000],
    ['Gs. 150.000', 'PYG', 150000],
    ['25 soles', 'PEN', 2500],
    ['350 د.م.', 'MAD', 35000],
  ])('ignores the currency marker of %j in %s', (text, currency, expected) => {
    expect(parseAmount(text, currency)).toEqual({ value: expected });
  });

  test.each([
    ['15k', 'XOF', 15000],
    ['₦2.5K', 'NGN', 250000],
    ['1,5 million FCFA', 'XOF', 1500000],
    ['15 mille', 'XOF', 15000],
    ['1.2m', 'NGN', 120000000],
    ['1 million de francs', 'XOF', 1000000],
    ['50 mil', 'COP', 50000],
    ['R$ 1,2 milhão', 'BRL', 120000000],
  ])('applies the multiplier of %j in %s', (text, currency, expected) => {
    expect(parseAmount(text, currency)).toEqual({ value: expected });
  });

  test.each(['١٥٠٠٠', '۱۵۰۰۰', '١٥٬٠٠٠', '１５０００', '\u202a15 000\u202c', '\u200f15000\n'])(
    'reads the digits of %j',
    (text) => {
      expect(parseAmount(text, 'XOF')).toEqual({ value: 15000 });
    },
  );

  test.each([
    ['', 'XOF', 'empty'],
    [' \u200e ', 'XOF', 'empty'],
    ['abc', 'XOF', 'not_a_number'],
    ['Prix sur demande', 'XOF', 'not_a_number'],
    ['1,500 - 2,000', 'XOF', 'multiple_amounts'],
    ['₦ 7,999 - ₦ 9,400', 'NGN', 'multiple_amounts'],
    ['2 x 500', 'XOF', 'multiple_amounts'],
    ['1e5', 'XOF', 'multiple_amounts'],
    ['2k5', 'XOF', 'multiple_amounts'],
    ['2k50', 'ZMW', 'multiple_amounts'],
    ['8DT9', 'TND', 'multiple_amounts'],
    ['500.- 600', 'XOF', 'multiple_amounts'],
    ['-5', 'XOF', 'negative'],
    ['₦−500', 'NGN', 'negative'],
    ['0', 'XOF', 'zero'],
    ['0.00', 'NGN', 'zero'],
    ['12,5', 'XOF', 'decimals_not_allowed'],
    ['0,500', 'XOF', 'decimals_not_allowed'],
    ['12.3456', 'KES', 'too_many_decimals'],
    ['1500 2000', 'XOF', 'unclear_separators'],
    ['1,50,0', 'NGN', 'unclear_separators'],
    ['1500.000', 'XOF', 'unclear_separators'],
    ['1,500k', 'XOF', 'unclear_separators'],
    ['N2,500.00k', 'NGN', 'unclear_separators'],
    ['1,469,000', 'TND', 'unclear_separators'],
    ['$.50', 'USD', 'unclear_separators'],
    ['5 kg', 'XOF', 'unexpected_text'],
    ['50%', 'XOF', 'unexpected_text'],
    ['50¢', 'USD', 'unexpected_text'],
    ['15K', 'ZMW', 'unexpected_text'],
    ['2.5mil', 'NGN', 'unexpected_text'],
    ['500m', 'TND', 'unexpected_text'],
    ['1000000000001', 'XOF', 'too_large'],
    ['10 000 000 000.01', 'NGN', 'too_large'],
    ['9'.repeat(200), 'XOF', 'too_large'],
  ])('rejects %j in %s as %s', (text, currency, errorCode) => {
    expect(parseAmount(text, currency)).toEqual({ errorCode });
  });

  test('accepts the maximum amount', () => {
    expect(parseAmount('1 000 000 000 000', 'XOF')).toEqual({ value: MAX_AMOUNT_MINOR });
  });

  test.each([formatAmount, formatAmountInput])('inverts %p in every currency', (format) => {
    for (const currency of CURRENCY_CODES) {
      const property = fc.property(amountArbitrary, (amountMinor) => {
        expect(parseAmount(format(amountMinor, currency), currency)).toEqual({
          value: amountMinor,
        });
      });
      fc.assert(property, { numRuns: 30, examples: [[1], [1000], [100_000], [1_000_000]] });
    }
  });

  test('returns an error or an integer within the limits for any text', () => {
    const textArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(...'0159 .,kF-') }),
    );
    fc.assert(
      fc.property(textArbitrary, currencyArbitrary, (text, currency) => {
        const result = parseAmount(text, currency);
        if ('errorCode' in result) return true;
        const { value } = result;
        return Number.isInteger(value) && value > 0 && value <= MAX_AMOUNT_MINOR;
      }),
      { numRuns: 2000 },
    );
  });
});

describe('formatAmount', () => {
  test.each([
    [12500, 'XOF', '12 500 F'],
    [60000000, 'NGN', '₦600 000'],
    [5899, 'KES', 'KSh 58.99'],
    [5, 'USD', '$0.05'],
    [8900, 'TND', '8,900 DT'],
    [0, 'XOF', '0 F'],
    [-150000, 'NGN', '-₦1 500'],
  ])('formats %d %s as %s with no-break spaces', (amountMinor, currency, expected) => {
    expect(formatAmount(amountMinor, currency)).toBe(expected.replaceAll(' ', '\u00a0'));
  });

  test('keeps every digit of a bigint above 2^53', () => {
    expect(formatAmount(10n ** 18n + 1n, 'XOF').replace(/\D/g, '')).toBe('1000000000000000001');
  });

  test('rejects a fractional amountMinor', () => {
    expect(() => formatAmount(0.5, 'XOF')).toThrow('received 0.5');
  });

  test('rejects an unknown currency', () => {
    expect(() => formatAmount(1, 'ZZZ')).toThrow('received "ZZZ"');
  });
});

test('formatCount groups digits with a no-break space', () => {
  expect(formatCount(2418)).toBe('2\u00a0418');
});
