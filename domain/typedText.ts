/** Soft hyphens, zero-width characters and direction marks, which arrive with pasted text. */
const INVISIBLE_CHARACTERS = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Arabic-Indic, Persian, N'Ko, Devanagari, Bengali, Thai, Burmese, Khmer and full-width zeros. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xe50, 0x1040, 0x17e0, 0xff10];

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Removes invisible characters, converts digits to ASCII, and collapses and trims whitespace. */
export function normalizeTypedText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\u0660-\uff19]/g, convertToAsciiDigit)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Lower-cases `text` and removes its combining accents. */
export function foldCaseAndAccents(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}
