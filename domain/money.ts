import { findMultiplier } from './amountMultiplier';
import { getCurrency } from './currency';
import { isCurrencyMarker } from './currencyMarker';
import { parseDecimalNumber, parseIntegerDigits } from './decimalNumber';
import { MAX_AMOUNT_MINOR } from './limits';
import type { ParseResult } from './parseResult';
import { normalizeTypedText } from './typedText';

export type AmountErrorCode =
  | 'empty'
  | 'not_a_number'
  | 'unexpected_text'
  | 'multiple_amounts'
  | 'unclear_separators'
  | 'negative'
  | 'zero'
  | 'decimals_not_allowed'
  | 'too_many_decimals'
  | 'too_large';

type AmountResult = ParseResult<number, AmountErrorCode>;

const NO_BREAK_SPACE = '\u00a0';
const MAX_AMOUNT_TEXT_LENGTH = 100;

/** Captures the text before the first digit, the digits with their separators, and the rest. */
const AMOUNT_PATTERN = /^(\D*)(\d(?:[\d .,]*\d)?)(.*)$/;

/** Captures an integer, a word or sign, and the digits that follow it: "8DT900", "1.500$00". */
const INFIX_MARKER_PATTERN = /^(\d(?:[\d .,]*\d)?)([a-z$£€]+)(\d+)$/i;

function normalizeAmountText(text: string): string {
  return normalizeTypedText(text)
    .replace(/[\u060c\u066b\uff0c]/g, ',') // Arabic comma and decimal separator, full-width comma
    .replace(/(\d)['’´`](?=\d{3}([.,])\d{3})/, '$1$2') // The millions of "1'500.000"
    .replace(/(\d)['’\u066c](?=\d)/g, '$1 ') // Swiss and Arabic group separators
    .replace(/(\d[.,]) (?=\d{3}\b)/g, '$1') // The space that a keyboard adds after punctuation
    .replace(/(\d)[.,]-+(?=\D*$)/, '$1') // The dash that stands for no cents in "5000.-"
    .replace(/^[.,](?=\d)/, '0.'); // ".50" becomes "0.50"
}

/** Rewrites "8DT900" as "8.900" when the digits after the marker are exactly the minor units. */
function replaceInfixMarker(text: string, currency: string): string {
  const [, integerText = '', marker = '', fractionDigits] = INFIX_MARKER_PATTERN.exec(text) ?? [];
  const integerDigits = parseIntegerDigits(integerText);
  const isDecimalSeparator =
    fractionDigits?.length === getCurrency(currency).exponent &&
    isCurrencyMarker(marker, currency) &&
    !findMultiplier(marker, currency);
  return integerDigits && isDecimalSeparator ? `${integerDigits}.${fractionDigits}` : text;
}

function convertToMinorUnits(
  numberText: string,
  exponent: number,
  powerOfTen: number,
): AmountResult {
  // "1,500k" reads equally well as 1 500 and as 1 500 000.
  if (powerOfTen > 0 && /[.,]\d{3}$/.test(numberText)) return { errorCode: 'unclear_separators' };
  // The "k" of "N2,500.00k" stands for kobo.
  if (powerOfTen === 3 && /[.,]\d0$|[ .,]\d{3}[.,]/.test(numberText)) {
    return { errorCode: 'unclear_separators' };
  }
  const parsed = parseDecimalNumber(numberText, exponent);
  if ('errorCode' in parsed) return parsed;

  const { integerDigits, fractionDigits } = parsed.value;
  const scale = exponent + powerOfTen;
  if (/[1-9]/.test(fractionDigits.slice(scale))) {
    return { errorCode: exponent === 0 ? 'decimals_not_allowed' : 'too_many_decimals' };
  }
  // The zeros of "1500.000" are more likely a mistyped group than a fraction.
  if (fractionDigits.length > Math.max(scale, 2)) return { errorCode: 'unclear_separators' };

  const amountMinor = BigInt(integerDigits + fractionDigits.padEnd(scale, '0').slice(0, scale));
  if (amountMinor > MAX_AMOUNT_MINOR) return { errorCode: 'too_large' };
  return amountMinor > 0 ? { value: Number(amountMinor) } : { errorCode: 'zero' };
}

/** Parses a typed amount into minor units, by the exponent of `currency` and not by language. */
export function parseAmount(text: string, currency: string): AmountResult {
  const amountText = normalizeAmountText(text);
  if (amountText === '') return { errorCode: 'empty' };
  if (!/\d/.test(amountText)) return { errorCode: 'not_a_number' };
  if (amountText.length > MAX_AMOUNT_TEXT_LENGTH) return { errorCode: 'too_large' };

  const [, prefix = '', numberText = '', suffix = ''] =
    AMOUNT_PATTERN.exec(replaceInfixMarker(amountText, currency)) ?? [];
  if (/\d/.test(suffix)) return { errorCode: 'multiple_amounts' };
  if (/[-\u2010-\u2015\u2212]/.test(prefix)) return { errorCode: 'negative' };
  // A separator that does not end an abbreviation ("Ksh.500") could start a fraction: "KSh .50".
  if (/(^|[^a-z/\u0600-\u06ff])[.,]+ ?$/i.test(prefix)) return { errorCode: 'unclear_separators' };

  const multiplier = findMultiplier(suffix, currency);
  // Where "K" or "M" is the currency's symbol, "15K" is either 15 or 15 000.
  if (multiplier && isCurrencyMarker(suffix, currency)) return { errorCode: 'unexpected_text' };
  const marker = multiplier ? suffix.replace(multiplier.pattern, '') : suffix;
  if (!isCurrencyMarker(prefix, currency) || !isCurrencyMarker(marker, currency)) {
    return { errorCode: 'unexpected_text' };
  }
  const { exponent } = getCurrency(currency);
  return convertToMinorUnits(numberText, exponent, multiplier?.powerOfTen ?? 0);
}

function groupDigits(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
}

/** Formats an integer with grouped digits: "2 418". */
export function formatCount(count: number): string {
  return groupDigits(String(count));
}

/** Formats an amount without its symbol, as an amount field shows it. A zero fraction is hidden. */
export function formatAmountInput(amountMinor: number | bigint, currency: string): string {
  if (typeof amountMinor === 'number' && !Number.isSafeInteger(amountMinor)) {
    throw new RangeError(`amountMinor must be a safe integer, received ${amountMinor}`);
  }
  const { exponent, decimalSeparator } = getCurrency(currency);
  const digits = String(amountMinor)
    .replace('-', '')
    .padStart(exponent + 1, '0');
  const fractionIndex = digits.length - exponent;
  const fractionDigits = digits.slice(fractionIndex);
  const fraction = /[1-9]/.test(fractionDigits) ? decimalSeparator + fractionDigits : '';
  return (amountMinor < 0 ? '-' : '') + groupDigits(digits.slice(0, fractionIndex)) + fraction;
}

/** Formats an amount with its symbol: "12 500 F", "₦600 000", "KSh 58.99". It never wraps. */
export function formatAmount(amountMinor: number | bigint, currency: string): string {
  const { symbol, symbolPosition } = getCurrency(currency);
  const number = formatAmountInput(amountMinor, currency);
  if (symbolPosition === 'suffix') return number + NO_BREAK_SPACE + symbol;
  const prefix = /[a-z.]$/i.test(symbol) && symbol.length > 1 ? symbol + NO_BREAK_SPACE : symbol;
  return amountMinor < 0 ? `-${prefix}${number.slice(1)}` : prefix + number;
}

/** Formats an amount in major units as machines read it: "12500", "58.99". */
export function formatDecimalAmount(amountMinor: number, currency: string): string {
  return formatAmountInput(amountMinor, currency).replace(/\s/g, '').replace(',', '.');
}
