import type { NameWord } from './searchIdioms';
import {
  findThesaurusEntries,
  isThesaurusWord,
  type Expression,
  type ThesaurusEntry,
} from './searchThesaurus';
import {
  MIN_PREFIX_LENGTH,
  createWord,
  isNumeric,
  removePluralSuffix,
  splitQueryTokens,
  type Word,
} from './searchWords';

/** A condition on one word of a name. Every word that satisfies it starts with `stem`. */
export interface WordPattern {
  stem: string;
  /** Also accept any word that starts with this text. */
  prefix?: string;
  /** Accept this spelling only. */
  exactText?: string;
  /** Reject an idiomatic word. */
  isLiteral?: boolean;
}

/** Which query words also match the longer words that they start. */
export type PrefixMode = 'none' | 'submitted' | 'typeahead';

const MIN_PREFIX_LENGTHS = { none: Infinity, submitted: MIN_PREFIX_LENGTH, typeahead: 1 };

/** One concept of a query. It matches a name that satisfies every pattern of one alternative. */
export interface QueryTerm {
  alternatives: WordPattern[][];
}

function createTypedPattern(word: Word, prefixMode: PrefixMode): WordPattern {
  const { text, stem } = word;
  if (isNumeric(text) || text.length < MIN_PREFIX_LENGTHS[prefixMode]) return { stem };
  // A submitted word with a known meaning is complete: "fan" is not the start of "Fanta".
  if (prefixMode === 'submitted' && isThesaurusWord(word)) return { stem };
  // A 3-letter singular is too short to be a prefix: "bois" must not find "boîte".
  const singular = removePluralSuffix(text);
  return {
    stem,
    prefix: singular.length > MIN_PREFIX_LENGTH ? singular : text,
  };
}

function createSynonymPatterns({ words, isExact }: Expression): WordPattern[] {
  return words.map(({ text, stem }) => ({
    stem,
    exactText: isExact ? text : undefined,
    isLiteral: words.length === 1,
  }));
}

function getSourceId({ source }: ThesaurusEntry): string {
  return source.words
    .map(({ stem }) => stem)
    .sort()
    .join(' ');
}

/**
 * Longest source first, then an exact spelling ("shorts" is not "short"), then alphabetical,
 * so that the query's word order has no effect.
 */
function compareEntries(first: ThesaurusEntry, second: ThesaurusEntry): number {
  const [firstId, secondId] = [getSourceId(first), getSourceId(second)];
  return (
    second.source.words.length - first.source.words.length ||
    Number(second.source.isExact) - Number(first.source.isExact) ||
    Number(firstId > secondId) - Number(firstId < secondId)
  );
}

/** Groups the words of `queryText` into terms, and adds each term's synonyms. */
export function parseQuery(queryText: string, prefixMode: PrefixMode = 'submitted'): QueryTerm[] {
  const terms: QueryTerm[] = [];
  let remainingWords = splitQueryTokens(queryText).map(createWord);

  while (remainingWords.length > 0) {
    const entries = findThesaurusEntries(remainingWords).sort(compareEntries);
    const [longestEntry] = entries;
    const sourceWords = longestEntry?.source.words ?? remainingWords.slice(0, 1);
    const isInTerm = (word: Word) => sourceWords.some(({ stem }) => stem === word.stem);
    const synonyms = entries
      .filter((entry) => longestEntry && compareEntries(entry, longestEntry) === 0)
      .flatMap((entry) => entry.synonyms);

    const typedPatterns = remainingWords
      .filter(isInTerm)
      .map((word) => createTypedPattern(word, prefixMode));
    terms.push({ alternatives: [typedPatterns, ...synonyms.map(createSynonymPatterns)] });
    remainingWords = remainingWords.filter((word) => !isInTerm(word));
  }
  return terms;
}

function matchesPattern(pattern: WordPattern, word: NameWord): boolean {
  const { stem, prefix, exactText } = pattern;
  if (pattern.isLiteral && word.isIdiomatic) return false;
  if (exactText !== undefined) return word.text === exactText;
  return word.stem === stem || (prefix !== undefined && word.text.startsWith(prefix));
}

export function matchesTerm({ alternatives }: QueryTerm, nameWords: NameWord[]): boolean {
  return alternatives.some((patterns) =>
    patterns.every((pattern) => nameWords.some((word) => matchesPattern(pattern, word))),
  );
}
