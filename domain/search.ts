import { markIdioms, type NameWord } from './searchIdioms';
import { matchesTerm, parseQuery, type PrefixMode } from './searchQuery';
import { extractNameWords } from './searchWords';

function analyzeName(name: string): NameWord[] {
  return markIdioms(extractNameWords(name));
}

function compileQuery(queryText: string, prefixMode: PrefixMode) {
  const terms = parseQuery(queryText, prefixMode);
  // A blank query matches every name. A query of symbols alone matches none.
  const isSatisfiable = terms.length > 0 || queryText.trim() === '';
  return (nameWords: NameWord[]) =>
    isSatisfiable && terms.every((term) => matchesTerm(term, nameWords));
}

/** Returns `matchesQuery` for one query, which is parsed once. */
export function createQueryMatcher(queryText: string): (itemName: string) => boolean {
  const matchesWords = compileQuery(queryText, 'submitted');
  return (itemName) => matchesWords(analyzeName(itemName));
}

/**
 * The one definition of a match: each word of `queryText`, or a synonym of it, is a word of
 * `itemName`. A query word of three letters or more may also be the start of a word,
 * unless the synonym table lists it.
 */
export function matchesQuery(itemName: string, queryText: string): boolean {
  return createQueryMatcher(queryText)(itemName);
}

/** `matchesQuery` without prefixes, for a query made of complete words. */
export function matchesWholeWords(itemName: string, queryText: string): boolean {
  return compileQuery(queryText, 'none')(analyzeName(itemName));
}

// Records are immutable, so a sale or an edit splits only the names of the records it replaces.
const nameWordsByRecord = new WeakMap<object, NameWord[]>();

function getNameWords(record: { name: string }): NameWord[] {
  const nameWords = nameWordsByRecord.get(record) ?? analyzeName(record.name);
  nameWordsByRecord.set(record, nameWords);
  return nameWords;
}

/**
 * Filters `records` by name on each keystroke. It keeps all that `matchesQuery` accepts, and also
 * treats any query word as the start of a word, so that the list is not empty while a word is
 * being typed.
 */
export function filterByTypedText<NamedRecord extends { name: string }>(
  records: readonly NamedRecord[],
  queryText: string,
): NamedRecord[] {
  if (queryText.trim() === '') return [...records];
  const matchesWords = compileQuery(queryText, 'typeahead');
  return records.filter((record) => matchesWords(getNameWords(record)));
}
