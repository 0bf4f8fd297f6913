import { distance } from 'fastest-levenshtein';

import { CATEGORY_LEXICONS } from './categoryLexicon';
import { MAX_SEARCH_TEXT_LENGTH } from './limits';
import { CATEGORY_NAME_TEXT } from './searchCategoryNames';
import { DESCRIPTORS } from './searchDescriptors';
import { SYNONYM_RULES } from './searchSynonyms';
import {
  createWord,
  isFillerToken,
  isNumeric,
  removePluralSuffix,
  splitQueryTokens,
  splitTokens,
} from './searchWords';

const LETTER_RUN_PATTERN = /[\p{L}\p{M}]+/gu;
// These words tell a house for sale from one to let, but the names of other goods omit them.
const FOR_SALE_PATTERN = /\s+([aà] vendre|en vente|for sale)\b/i;
const MIN_CORRECTED_LENGTH = 3;
const MIN_LENGTH_FOR_TWO_EDITS = 7;
const MAX_CORRECTED_WORD_COUNT = 3;
const MAX_CANDIDATES_PER_WORD = 4;

interface VocabularyWord {
  /** The word as shown to the user, with its accents. */
  spelling: string;
  token: string;
  occurrenceCount: number;
}

/** Correctly spelled words, by stem. "Battery" and "batterie" share one. */
export type Vocabulary = Map<string, VocabularyWord[]>;

function getToken(spelling: string): string {
  return splitTokens(spelling).join('');
}

export function createVocabulary(texts: string[]): Vocabulary {
  const vocabulary: Vocabulary = new Map();
  for (const spelling of texts.join(' ').toLowerCase().match(LETTER_RUN_PATTERN) ?? []) {
    const token = getToken(spelling);
    const { stem } = createWord(token);
    const words = vocabulary.get(stem) ?? [];
    const singular = removePluralSuffix(token);
    const word = words.find((other) => removePluralSuffix(other.token) === singular);
    if (word) word.occurrenceCount += 1;
    else vocabulary.set(stem, [...words, { spelling, token, occurrenceCount: 1 }]);
  }
  return vocabulary;
}

let builtInVocabulary: Vocabulary | undefined;

/** Every word of the built-in tables: goods, brands, trades and descriptors. */
export function getBuiltInVocabulary(): Vocabulary {
  return (builtInVocabulary ??= createVocabulary([
    ...SYNONYM_RULES,
    ...Object.values(CATEGORY_LEXICONS).flatMap((lexicon) => Object.values(lexicon)),
    CATEGORY_NAME_TEXT,
    DESCRIPTORS,
  ]));
}

function isAdjacentSwap(first: string, second: string): boolean {
  const index = [...first].findIndex((letter, letterIndex) => letter !== second[letterIndex]);
  const swapped = first.slice(0, index) + first.charAt(index + 1) + first.charAt(index);
  return swapped + first.slice(index + 2) === second;
}

/** The edit distance to the singular or plural of `expected`. A swap, or f for ph, is one edit. */
function countEdits(typed: string, expected: string): number {
  const singular = removePluralSuffix(expected);
  const countEditsTo = (form: string) => {
    if (typed === form.replace('ph', 'f')) return 1;
    const editCount = distance(typed, form);
    if (editCount === 2 && isAdjacentSwap(typed, form)) return 1;
    // A swap or an omission is likelier than one particular wrong letter.
    return typed.length < form.length ? editCount : editCount + 0.1;
  };
  // The listed form wins a tie, because the other one may not be a word.
  return Math.min(
    countEditsTo(expected),
    countEditsTo(singular === expected ? `${expected}s` : singular) + 0.25,
  );
}

/** Splits two words typed without the space between them. */
function listSplits(token: string, vocabulary: Vocabulary): string[] {
  return [...token].flatMap((_letter, index) => {
    const parts = [token.slice(0, index), token.slice(index)];
    const spellings = parts.map(
      (part) => vocabulary.get(createWord(part).stem)?.[0]?.spelling ?? '',
    );
    return spellings.every((spelling) => spelling.length >= 2) ? [spellings.join(' ')] : [];
  });
}

function listCandidates(token: string, vocabulary: Vocabulary): string[] {
  const maxEditCount = token.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  const nearWords = [...vocabulary.values()]
    .flat()
    .filter((word) => Math.abs(word.token.length - token.length) <= maxEditCount + 1)
    .map((word) => ({ ...word, editCount: countEdits(token, word.token) }))
    .filter((word) => word.token.length > 2 && Math.floor(word.editCount) <= maxEditCount)
    .sort(
      (first, second) =>
        first.editCount - second.editCount ||
        Number(second.token[0] === token[0]) - Number(first.token[0] === token[0]) ||
        second.occurrenceCount - first.occurrenceCount,
    );
  return [
    ...nearWords.filter(({ editCount }) => editCount < 2).map(({ spelling }) => spelling),
    ...listSplits(token, vocabulary),
    ...nearWords.filter(({ editCount }) => editCount >= 2).map(({ spelling }) => spelling),
  ].slice(0, MAX_CANDIDATES_PER_WORD);
}

function isKnownToken(token: string): boolean {
  return isFillerToken(token, 0, [token]) || getBuiltInVocabulary().has(createWord(token).stem);
}

/** Returns the longest token of `queryText` that neither is nor starts a built-in word. */
export function findRareToken(queryText: string): string | undefined {
  const startsKnownWord = (token: string) =>
    [...getBuiltInVocabulary().values()].flat().some((word) => word.token.startsWith(token));
  return splitQueryTokens(queryText)
    .filter((token) => token.length > MIN_CORRECTED_LENGTH && !isNumeric(token))
    .sort((first, second) => second.length - first.length)
    .find((token) => !isKnownToken(token) && !startsKnownWord(token));
}

/** Returns the words of `queryText`, as typed, that may be misspelled. */
export function listUnknownWords(queryText: string): string[] {
  const searchedTokens = splitQueryTokens(queryText);
  return [...new Set(queryText.match(LETTER_RUN_PATTERN))].filter((typedWord) => {
    const token = getToken(typedWord);
    const isSearched = searchedTokens.includes(token);
    return isSearched && token.length >= MIN_CORRECTED_LENGTH && !isKnownToken(token);
  });
}

/**
 * Returns spellings of `queryText` with unknown words replaced from `vocabulary`, most likely
 * first. Numbers and known words are never changed: "iphone 12" is not a typo of "iphone 13".
 */
export function listCorrections(queryText: string, vocabulary: Vocabulary): string[] {
  let corrections = [{ text: queryText, cost: 0 }];
  for (const typedWord of listUnknownWords(queryText).slice(0, MAX_CORRECTED_WORD_COUNT)) {
    // An unknown word can be a correctly spelled brand, so keeping it is the second choice.
    const choices = listCandidates(getToken(typedWord), vocabulary);
    choices.splice(1, 0, typedWord);
    corrections = corrections.flatMap(({ text, cost }) =>
      choices.map((choice, rank) => ({
        text: text.replace(LETTER_RUN_PATTERN, (run) => (run === typedWord ? choice : run)),
        cost: cost + rank,
      })),
    );
  }
  return corrections
    .sort((first, second) => first.cost - second.cost)
    .map(({ text }) => text.replace(FOR_SALE_PATTERN, ''))
    .filter((text) => text !== queryText && text.length <= MAX_SEARCH_TEXT_LENGTH);
}
