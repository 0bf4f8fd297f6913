/** A normalised word. `stem` is a prefix of `text`, and is equal for singular and plural. */
export interface Word {
  text: string;
  stem: string;
}

/** A query word of at least this many letters also matches the longer words that it starts. */
export const MIN_PREFIX_LENGTH = 3;

// Letters that Unicode normalisation does not decompose.
const LETTER_REPLACEMENTS: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ɛ: 'e',
  ǝ: 'e',
  ə: 'e',
  ɔ: 'o',
  ɓ: 'b',
  ɗ: 'd',
  ɖ: 'd',
  ƙ: 'k',
  ŋ: 'n',
  ɲ: 'ny',
  ƴ: 'y',
  ɣ: 'g',
  ɩ: 'i',
  ɨ: 'i',
  ʉ: 'u',
  ʊ: 'u',
  ʋ: 'v',
  ة: 'ه',
  ى: 'ي',
  ـ: '',
};
const REPLACED_LETTER_PATTERN = new RegExp(Object.keys(LETTER_REPLACEMENTS).join('|'), 'g');

// A decimal comma does not follow a model number: "1,5L" is one number and "M6,8GB" is two.
const TOKEN_PATTERN = /\p{L}+|\d+\.\d{1,2}(?!\d)|\b\d+,\d{1,2}(?!\d)|\d+/gu;

const FILLER_WORDS = new Set(
  `a an and at by for from in of on the to with
   au aux avec d de des du en et l la le les ou par pour sur un une
   في من مع و`.split(/\s+/),
);

// What buyers type around the name of a product.
const INTENT_PATTERN =
  /\b((pas|moins) chere?s?|(bon |meilleur )?prix|je (cherche|veux)|cherche|acheter|cheap(est)?|affordable|(best )?prices?|buy|i (want|need)|looking for|near me)\b/g;

// Next to one of these words, "the" is the French "thé" and not the English article.
const TEA_NEIGHBOURS = new Set(
  'a au aux de du en bio citron gingembre glace lipton menthe minceur noir sachet vert'.split(' '),
);

const LABELLED_WORDS = new Set(['classe', 'size', 'taille', 'type', 'vitamin', 'vitamine']);

/** Lowers the case of `text`, and removes its accents, ligatures, elisions and apostrophes. */
export function foldText(text: string): string {
  return (
    text
      .replace(/[’‘ʼ`´]/g, "'")
      .replace(/[™®©]/g, ' ')
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\p{M}\p{Cf}]/gu, '')
      .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
      // Both ranges of Arabic-Indic digits start at a multiple of 16.
      .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/(\d)[ .,](?=000(?!\d))/g, '$1')
      .replace(/\b[dl]'(?=[a-z])|'s\b/g, ' ')
      .replace(/([a-z])'(?=[a-z])/g, '$1')
  );
}

function splitFoldedText(foldedText: string): string[] {
  return (foldedText.match(TOKEN_PATTERN) ?? []).map((token) => token.replace(',', '.'));
}

/** Splits `text` into folded runs of letters or digits. */
export function splitTokens(text: string): string[] {
  return splitFoldedText(foldText(text));
}

export function isNumeric(text: string): boolean {
  return /^\d/.test(text);
}

export function removePluralSuffix(text: string): string {
  return text.length > 3 && /([^s]s|[aeo]ux)$/.test(text) ? text.slice(0, -1) : text;
}

export function createWord(token: string): Word {
  // Spelling "battery" as "batteri" makes it a prefix of "batteries".
  const text = token.replace(/([^aeiou])y/g, '$1i').replace(/^ال(?=..)/, '');
  const singular = removePluralSuffix(text);
  // English "-es" plurals: "watches", "boxes", "tomatoes".
  const stem = singular.length > 3 ? singular.replace(/([ioxz]|[cs]h|ss)e$/, '$1') : singular;
  return { text, stem };
}

export function isFillerToken(token: string, index: number, tokens: string[]): boolean {
  const [previous = '', next = ''] = [tokens[index - 1], tokens[index + 1]];
  if (token === 'the') return !TEA_NEIGHBOURS.has(previous) && !TEA_NEIGHBOURS.has(next);
  // A single letter can be a model, a unit or a grade: "A15", "5 L", "vitamine D".
  const isLabel = isNumeric(token === 'l' ? previous : next) || LABELLED_WORDS.has(previous);
  return FILLER_WORDS.has(token) && !(token.length === 1 && isLabel);
}

/** `splitSignificantTokens` for the word tables, which are folded whole to load faster. */
export function splitFoldedPhrase(foldedText: string): string[] {
  const tokens = splitFoldedText(foldedText);
  const significantTokens = tokens.filter((token, index) => !isFillerToken(token, index, tokens));
  return significantTokens.length > 0 ? significantTokens : tokens;
}

/** Returns the tokens of `text` without its filler words, unless it has no other word. */
export function splitSignificantTokens(text: string): string[] {
  return splitFoldedPhrase(foldText(text));
}

export function extractSignificantWords(text: string): Word[] {
  return splitSignificantTokens(text).map(createWord);
}

/** The significant tokens of `queryText`, without "pas cher" or "buy" unless it has no others. */
export function splitQueryTokens(queryText: string): string[] {
  const tokens = splitFoldedPhrase(foldText(queryText).replace(INTENT_PATTERN, ' '));
  return tokens.length > 0 ? tokens : splitSignificantTokens(queryText);
}

/** Splits an item name, adding the words that normalisation would lose. */
export function splitNameTokens(name: string): string[] {
  return splitTokens(
    name
      .replace(/(\d) ?("|''|”|″)/g, '$1 inch ')
      // "To", the French for TB, is also an English filler word.
      .replace(/\d(to|TO| ?To)\b/g, '$& tb')
      // Without its accent "thé" is the English article, so "tea" cannot have it as a synonym.
      .replace(/\bth(é|e\u0301)s?(?![a-z])/gi, '$& tea'),
  );
}

/** Returns every word by which `name` can be found. */
export function extractNameWords(name: string): Word[] {
  return splitNameTokens(name).map(createWord);
}
