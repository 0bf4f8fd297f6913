import { MAX_NAME_LENGTH } from './limits';
import type { ParseResult } from './parseResult';
import { foldCaseAndAccents, normalizeTypedText } from './typedText';

export type CityNameErrorCode = 'empty' | 'invalid_name' | 'too_long';

/** Letters that Unicode decomposition leaves unchanged, with what a plain keyboard types. */
const LETTER_REPLACEMENTS: Readonly<Record<string, string>> = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ħ: 'h',
  ɛ: 'e',
  ɔ: 'o',
};

const PUNCTUATION_PATTERN = /[ .,()/'`´‘’ʻʼ\-\u2010-\u2015]/g;

/** ASCII and Latin-1 symbols, general symbols, variation selectors and emoji. */
const SYMBOL_PATTERN = /[^0-9a-z\u00c0-\u1fff\u2d30-\ud7ff\uf900-\ufdff\ufe70-\ufefc]/;

/**
 * Returns the key under which spellings of one name are equal, whatever their case, accents,
 * spaces and punctuation. City ids are derived from it, so its output must never change.
 */
export function normalizeCityName(name: string): string {
  return foldCaseAndAccents(normalizeTypedText(name))
    .replace(/^st(e?)[ .-]/, 'saint$1')
    .replace(/[æœßøłđðıħɛɔ]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(PUNCTUATION_PATTERN, '');
}

/** Tidies a typed name, and capitalises it when it was typed in a single case. */
export function formatCityName(text: string): string {
  const name = normalizeTypedText(text).normalize('NFC');
  if (name !== name.toLowerCase() && name !== name.toUpperCase()) return name;
  return name.toLowerCase().replace(/(^|[ -])[a-zà-þ]/g, (initial) => initial.toUpperCase());
}

export function parseCityName(text: string): ParseResult<string, CityNameErrorCode> {
  const name = formatCityName(text);
  if (name === '') return { errorCode: 'empty' };
  if (name.length > MAX_NAME_LENGTH) return { errorCode: 'too_long' };
  const key = normalizeCityName(name);
  if (SYMBOL_PATTERN.test(key) || !/\D/.test(key)) return { errorCode: 'invalid_name' };
  return { value: name };
}
