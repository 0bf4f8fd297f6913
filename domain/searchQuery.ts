import { findThesaurusEntries, type Expression, type ThesaurusEntry } from './searchThesaurus';
import {
  MIN_PREFIX_LENGTH,
  extractSignificantWords,
  isNumeric,
  removePluralSuffix,
  type Word,
} from './searchWords';

/** A condition on one word of a name. Every word that satisfies it starts with `stem`. */
export interface WordPattern {
  stem: string;
  /** Also accept any word that starts with this text. */
  prefix?: string;
  /** Accept this spelling only. */
  exactText?: string;
}

/** One concept of a query. It matches a name that satisfies every pattern of one alternative. */
export interface QueryTerm {
  alternatives: WordPattern[][];
}

function createTypedPattern({ text, stem }: Word, minPrefixLength: number): WordPattern {
  if (isNumeric(text) || text.length < minPrefixLength) return { stem };
  // A 3-letter singular is too short to be a prefix: "bois" must not find "boîte".
  const singular = removePluralSuffix(text);
  return { stem, prefix: singular.length > MIN_PREFIX_LENGTH ? singular : text };
}

function createSynonymPatterns({ words, isExact }: Expression): WordPattern[] {
  return words.map(({ text, stem }) => (isExact ? { stem, exactText: text } : { stem }));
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
export function parseQuery(queryText: string, minPrefixLength = MIN_PREFIX_LENGTH): QueryTerm[] {
  const terms: QueryTerm[] = [];
  let remainingWords = extractSignificantWords(queryText);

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
      .map((word) => createTypedPattern(word, minPrefixLength));
    terms.push({ alternatives: [typedPatterns, ...synonyms.map(createSynonymPatterns)] });
    remainingWords = remainingWords.filter((word) => !isInTerm(word));
  }
  return terms;
}

function matchesPattern({ stem, prefix, exactText }: WordPattern, word: Word): boolean {
  if (exactText !== undefined) return word.text === exactText;
  return word.stem === stem || (prefix !== undefined && word.text.startsWith(prefix));
}

export function matchesTerm({ alternatives }: QueryTerm, nameWords: Word[]): boolean {
  return alternatives.some((patterns) =>
    patterns.every((pattern) => nameWords.some((word) => matchesPattern(pattern, word))),
  );
}
