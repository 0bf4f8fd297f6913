import type { ParseResult } from './parseResult';
import { normalizeTypedText } from './typedText';

/** Collapses the whitespace of a one-line text. Invisible characters do not count as content. */
export function parseRequiredLine(
  text: string,
  minLength: number,
  maxLength: number,
): ParseResult<string, 'too_short' | 'too_long'> {
  if ([...normalizeTypedText(text)].length < minLength) return { errorCode: 'too_short' };
  const value = text.replace(/\s+/g, ' ').trim();
  return value.length > maxLength ? { errorCode: 'too_long' } : { value };
}

/** Trims `text` and keeps its line breaks. A blank text is null. */
export function parseOptionalText(
  text: string,
  maxLength: number,
): ParseResult<string | null, 'too_long'> {
  const value = text.trim();
  return value.length > maxLength ? { errorCode: 'too_long' } : { value: value || null };
}

type ParsedFields<Results> = {
  [Name in keyof Results]: Extract<Results[Name], { value: unknown }>['value'];
};
type FieldErrorCodes<Results> = {
  [Name in keyof Results]?: Extract<Results[Name], { errorCode: string }>['errorCode'];
};

/** Returns the value of every field, or the error code of each invalid field. */
export function combineFields<Results extends Record<string, ParseResult<unknown>>>(
  results: Results,
): { value: ParsedFields<Results> } | { errorCodes: FieldErrorCodes<Results> } {
  const value: Record<string, unknown> = {};
  const errorCodes: Record<string, string> = {};
  for (const [name, result] of Object.entries(results)) {
    if ('value' in result) value[name] = result.value;
    else errorCodes[name] = result.errorCode;
  }
  return Object.keys(errorCodes).length > 0
    ? { errorCodes: errorCodes as FieldErrorCodes<Results> }
    : { value: value as ParsedFields<Results> };
}

/** Returns the fields of `edited` that differ from `original`, comparing lists by content. */
export function selectChangedFields<Fields extends object>(
  original: Fields,
  edited: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(edited).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(original[name as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

export function hasChangedFields<Fields extends object>(original: Fields, edited: Fields): boolean {
  return Object.keys(selectChangedFields(original, edited)).length > 0;
}
