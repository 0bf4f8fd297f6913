import { matchesTerm, parseQuery } from './searchQuery';
import { extractNameWords, type Word } from './searchWords';

function compileQuery(queryText: string, minPrefixLength?: number) {
  const terms = parseQuery(queryText, minPrefixLength);
  // A blank query matches every name. A query of symbols alone matches none.
  const isSatisfiable = terms.length > 0 || queryText.trim() === '';
  return (nameWords: Word[]) =>
    isSatisfiable && terms.every((term) => matchesTerm(term, nameWords));
}

/** Returns `matchesQuery` for one query, which is parsed once. */
export function createQueryMatcher(queryText: string): (itemName: string) => boolean {
  const matchesWords = compileQuery(queryText);
  return (itemName) => matchesWords(extractNameWords(itemName));
}

/**
 * The one definition of a match: each word of `queryText`, or a synonym of it, is a word of
 * `itemName`. A query word of three letters or more may also be the start of a word.
 */
export function matchesQuery(itemName: string, queryText: string): boolean {
  return createQueryMatcher(queryText)(itemName);
}

/** `matchesQuery` without prefixes, for a query made of complete words. */
export function matchesWholeWords(itemName: string, queryText: string): boolean {
  return compileQuery(queryText, Infinity)(extractNameWords(itemName));
}

/**
 * Returns a function that filters `records` by name on every keystroke. Names are split once,
 * on the first query. It keeps all that `matchesQuery` accepts, and also treats one or two
 * letters as the start of a word, so that the list is not empty while a word is being typed.
 */
export function createTypeaheadFilter<NamedRecord extends { name: string }>(
  records: readonly NamedRecord[],
): (queryText: string) => NamedRecord[] {
  let wordsByIndex: Word[][] | undefined;
  return (queryText) => {
    if (queryText.trim() === '') return [...records];
    const nameWords = (wordsByIndex ??= records.map(({ name }) => extractNameWords(name)));
    const matchesWords = compileQuery(queryText, 1);
    return records.filter((_record, index) => matchesWords(nameWords[index] ?? []));
  };
}
