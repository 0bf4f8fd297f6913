import { parseIntegerDigits } from './decimalNumber';
import type { ParseResult } from './parseResult';
import { normalizeTypedText } from './typedText';

export type CountErrorCode = 'empty' | 'not_a_whole_number' | 'too_large';

/** Parses a typed stock level or quantity, from 0 to `maxCount`. */
export function parseCount(text: string, maxCount: number): ParseResult<number, CountErrorCode> {
  const digits = parseIntegerDigits(normalizeTypedText(text));
  if (digits === null) return { errorCode: 'not_a_whole_number' };
  if (digits === '') return { errorCode: 'empty' };
  return Number(digits) > maxCount ? { errorCode: 'too_large' } : { value: Number(digits) };
}
