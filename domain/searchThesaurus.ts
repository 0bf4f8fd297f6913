import { SYNONYM_RULES } from './searchSynonyms';
import { createWord, foldText, splitFoldedPhrase, type Word } from './searchWords';

/** A word or a phrase of the synonym table. */
export interface Expression {
  words: Word[];
  /** True when the expression matches only as spelled, and not in singular or plural. */
  isExact: boolean;
}

export interface ThesaurusEntry {
  source: Expression;
  synonyms: Expression[];
}

let entriesByFirstStem: Map<string, ThesaurusEntry[]> | undefined;

function parseExpressions(foldedList: string): Expression[] {
  return foldedList
    .split(',')
    .map((text) => ({
      words: splitFoldedPhrase(text).map(createWord),
      isExact: text.includes('='),
    }))
    .filter(({ words }) => words.length > 0);
}

function buildIndex(): Map<string, ThesaurusEntry[]> {
  const index = new Map<string, ThesaurusEntry[]>();
  for (const rule of SYNONYM_RULES) {
    const [equivalentList = '', narrowerList = ''] = foldText(rule).split('>');
    const equivalents = parseExpressions(equivalentList);
    const synonyms = [...equivalents, ...parseExpressions(narrowerList)];
    for (const source of equivalents) {
      const firstStem = source.words[0]?.stem ?? '';
      index.set(firstStem, [...(index.get(firstStem) ?? []), { source, synonyms }]);
    }
  }
  return index;
}

/** Built on first use, to keep it out of the app's start-up. */
function getIndex(): Map<string, ThesaurusEntry[]> {
  return (entriesByFirstStem ??= buildIndex());
}

/**
 * True when `word`, or its singular, is an expression of the table on its own, and so has a known
 * meaning. Equal stems are not enough: "fri" has the stem of "fries", and is the start of "frigo".
 */
export function isThesaurusWord({ text, stem }: Word): boolean {
  return (getIndex().get(stem) ?? []).some(
    ({ source: { words } }) => words.length === 1 && text.startsWith(words[0]?.text ?? ''),
  );
}

function isSameWord(expression: Expression, expected: Word, actual: Word): boolean {
  return expression.isExact ? expected.text === actual.text : expected.stem === actual.stem;
}

/** Returns the entries whose source occurs in `words`, in any word order. */
export function findThesaurusEntries(words: Word[]): ThesaurusEntry[] {
  return words
    .flatMap(({ stem }) => getIndex().get(stem) ?? [])
    .filter(({ source }) =>
      source.words.every((expected) => words.some((word) => isSameWord(source, expected, word))),
    );
}
