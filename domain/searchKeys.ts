import type { Listing, StoreSummary } from './listing';
import { parseQuery, type QueryTerm, type WordPattern } from './searchQuery';
import { isCommonStem } from './searchSelectivity';
import { MIN_PREFIX_LENGTH, extractNameWords, isNumeric, type Word } from './searchWords';
import type { BusinessType, Category } from './taxonomy';

/** Every entry has this key, so a search without text uses the same indexes as one with text. */
const UNIVERSAL_KEY = '*';
const MAX_KEY_LENGTH = 12;
/**
 * Firestore allows 100 filters and sort orders, and repeats a query's filters for each value of
 * `array-contains-any`. Five filters and three orders leave 19 values, one for a category key.
 */
const MAX_QUERY_KEY_COUNT = 18;

/** The synonym table holds the other names of each trade. */
const TRADE_NAMES: Record<BusinessType, string> = {
  shop: 'shop boutique',
  grocery: 'grocery épicerie',
  tailor: 'tailor tailleur couturier',
  restaurant: 'restaurant',
  street_food: 'street food cuisine de rue',
  bakery: 'bakery boulangerie',
  salon: 'hair beauty salon coiffure beauté',
  pharmacy: 'pharmacy pharmacie',
  hardware: 'hardware quincaillerie',
  workshop: 'workshop atelier',
  mechanic: 'mechanic mécanicien',
  carpenter: 'carpenter menuisier',
  gas_station: 'gas station service',
  real_estate: 'real estate agency agence immobilière',
  other: '',
};

type SearchableStore = Pick<StoreSummary, 'name' | 'business_type' | 'district'>;

/** The text that a query must match to find `store`. */
export function getStoreSearchText(store: SearchableStore): string {
  return `${store.name} / ${TRADE_NAMES[store.business_type]} / ${store.district ?? ''}`;
}

export function getCategoryKey(category: Category): string {
  return `#${category}`;
}

/** Surrogates are masked, because Firestore rejects a string that ends in half a pair. */
export function getPrefixKey(text: string, length = MAX_KEY_LENGTH): string {
  return text.slice(0, length).replace(/[\uD800-\uDFFF]/g, '_');
}

function getPairComponent(text: string): string {
  return getPrefixKey(text, isNumeric(text) ? MAX_KEY_LENGTH : MIN_PREFIX_LENGTH);
}

function getPairKey(firstComponent: string, secondComponent: string): string {
  return [firstComponent, secondComponent].sort().join('+');
}

function listPairs<Value>(values: Value[]): [Value, Value][] {
  return values.flatMap((first, index) =>
    values.slice(index + 1).map((second): [Value, Value] => [first, second]),
  );
}

function getWholeWordKey(stem: string): string {
  return `=${getPrefixKey(stem)}`;
}

function listPrefixKeys({ text }: Word): string[] {
  if (isNumeric(text) || text.length < MIN_PREFIX_LENGTH) return [];
  const longestKey = getPrefixKey(text);
  return Array.from({ length: longestKey.length - MIN_PREFIX_LENGTH + 1 }, (_value, index) =>
    longestKey.slice(0, MIN_PREFIX_LENGTH + index),
  );
}

function buildTextKeys(text: string): string[] {
  const words = extractNameWords(text);
  const components = [...new Set(words.map(({ stem }) => getPairComponent(stem)))];
  const wordKeys = words.flatMap((word) => [getWholeWordKey(word.stem), ...listPrefixKeys(word)]);
  const pairKeys = listPairs(components).map((pair) => getPairKey(...pair));
  return [...new Set([...wordKeys, ...pairKeys])];
}

/** The `search_keys` of a `search_entries` document. */
export function buildSearchKeys(listing: Pick<Listing, 'name' | 'category'>): string[] {
  return [UNIVERSAL_KEY, getCategoryKey(listing.category), ...buildTextKeys(listing.name)];
}

/** The `search_keys` of a `public_stores` document. */
export function buildStoreSearchKeys(store: SearchableStore): string[] {
  return buildTextKeys(getStoreSearchText(store));
}

/** Estimates how few names contain a word. Only the order of the values has a meaning. */
function estimateRarity({ stem }: WordPattern): number {
  if (isNumeric(stem)) return Math.min(stem.length, 4) + 1;
  return isCommonStem(stem) ? 2 : Math.min(stem.length + 1, 6);
}

/** Returns one key that every name satisfying all of `patterns` has. */
function selectKey(patterns: WordPattern[]): string {
  const [rarestPattern, ...otherPatterns] = [...patterns].sort(
    (first, second) => estimateRarity(second) - estimateRarity(first),
  );
  if (!rarestPattern) return UNIVERSAL_KEY;
  const firstComponent = getPairComponent(rarestPattern.stem);
  const secondComponent = otherPatterns
    .map(({ stem }) => getPairComponent(stem))
    .find((component) => component !== firstComponent);
  if (secondComponent !== undefined) return getPairKey(firstComponent, secondComponent);
  return rarestPattern.prefix
    ? getPrefixKey(rarestPattern.stem)
    : getWholeWordKey(rarestPattern.stem);
}

/**
 * Returns keys for each alternative of `term`. The first `pairedCount` alternatives are paired
 * with every alternative of `pairedTerm`, which takes more keys and reads fewer entries.
 */
function listTermKeys(term: QueryTerm, pairedTerm: QueryTerm | undefined, pairedCount: number) {
  const keys = term.alternatives.flatMap((patterns, index) =>
    pairedTerm && index < pairedCount
      ? pairedTerm.alternatives.map((pairedPatterns) => selectKey([...patterns, ...pairedPatterns]))
      : selectKey(patterns),
  );
  return [...new Set(keys)];
}

/** Everyday words have the most synonyms, so each alternative makes a term less rare. */
function estimateTermRarity({ alternatives }: QueryTerm): number {
  const [typedPatterns = []] = alternatives;
  return Math.max(...typedPatterns.map(estimateRarity)) - Math.min(alternatives.length / 2, 2.5);
}

/**
 * Returns the values for one `array-contains-any` on `search_keys`. Every name that matches
 * `queryText` has at least one of them; some names that have one do not match. A query of
 * symbols alone has no keys.
 */
export function selectQueryKeys(queryText: string): string[] {
  const terms = parseQuery(queryText).sort(
    (first, second) => estimateTermRarity(second) - estimateTermRarity(first),
  );
  const [term, ...otherTerms] = terms;
  if (!term) return queryText.trim() === '' ? [UNIVERSAL_KEY] : [];

  // A commoner term with few synonyms selects better than a rarer one whose pairs do not all fit.
  for (let pairedCount = term.alternatives.length; pairedCount > 0; pairedCount--) {
    for (const pairedTerm of otherTerms) {
      const keys = listTermKeys(term, pairedTerm, pairedCount);
      if (keys.length <= MAX_QUERY_KEY_COUNT) return keys;
    }
  }
  const keys = listTermKeys(term, undefined, 0);
  return keys.length <= MAX_QUERY_KEY_COUNT ? keys : [UNIVERSAL_KEY];
}
