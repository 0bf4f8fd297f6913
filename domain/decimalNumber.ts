import type { ParseResult } from './parseResult';

interface DecimalDigits {
  integerDigits: string;
  fractionDigits: string;
}

/** Groups of three, or Indian groups of two before the last, joined by one repeated separator. */
const GROUPED_INTEGER_PATTERN =
  /^[1-9]\d{0,2}([ .,])\d{3}(\1\d{3})*$|^[1-9]\d?([ .,])(\d{2}\3)+\d{3}$/;

/** Returns the digits of a plain or correctly grouped integer, and null for any other text. */
export function parseIntegerDigits(text: string): string | null {
  const isInteger = /^\d*$/.test(text) || GROUPED_INTEGER_PATTERN.test(text);
  return isInteger ? text.replace(/\D/g, '') : null;
}

/**
 * Splits digits joined by spaces, dots and commas at the decimal separator. The last dot or comma
 * in "8,900" is a decimal separator when `exponent` is 3, and a group separator otherwise.
 */
export function parseDecimalNumber(
  text: string,
  exponent: number,
): ParseResult<DecimalDigits, 'unclear_separators'> {
  const integerDigits = parseIntegerDigits(text);
  const endsWithFraction = exponent === 3 && /[.,]\d{3}$/.test(text);
  if (integerDigits !== null && !endsWithFraction) {
    return { value: { integerDigits, fractionDigits: '' } };
  }

  const [, integerText = '', separator, fractionDigits = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const digitsBeforeSeparator = parseIntegerDigits(integerText);
  if (!separator || digitsBeforeSeparator === null) return { errorCode: 'unclear_separators' };
  // A separator that also groups the integer part cannot start a fraction: "1,500,00".
  if (fractionDigits && integerText.includes(separator)) return { errorCode: 'unclear_separators' };
  return { value: { integerDigits: digitsBeforeSeparator, fractionDigits } };
}
