import type { Listing, StoreSummary } from './listing';
import { parseQuery, type QueryTerm, type WordPattern } from './searchQuery';
import { isCommonStem } from './searchSelectivity';
import { MIN_PREFIX_LENGTH, extractNameWords, isNumeric } from './searchWords';
import type { BusinessType, Category } from './taxonomy';

/** Every entry has this key, so a search without text uses the same indexes as one with text. */
const UNIVERSAL_KEY = '*';
const MAX_KEY_LENGTH = 12;
/** Firestore's limit on the values of `array-contains-any`, less one for a category key. */
const MAX_QUERY_KEY_COUNT = 29;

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

function getPairComponent(text: string): string {
  return text.slice(0, isNumeric(text) ? MAX_KEY_LENGTH : MIN_PREFIX_LENGTH);
}

function getPairKey(firstComponent: string, secondComponent: string): string {
  return [firstComponent, secondComponent].sort().join('+');
}

function listPairs<Value>(values: Value[]): [Value, Value][] {
  return values.flatMap((first, index) =>
    values.slice(index + 1).map((second): [Value, Value] => [first, second]),
  );
}

function listPrefixKeys(text: string): string[] {
  const longestKey = text.slice(0, MAX_KEY_LENGTH);
  if (isNumeric(text) || text.length < MIN_PREFIX_LENGTH) return [longestKey];
  return Array.from({ length: longestKey.length - MIN_PREFIX_LENGTH + 1 }, (_value, index) =>
    longestKey.slice(0, MIN_PREFIX_LENGTH + index),
  );
}

function buildTextKeys(text: string): string[] {
  const words = extractNameWords(text).map((word) => word.text);
  const components = [...new Set(words.map(getPairComponent))];
  const pairKeys = listPairs(components).map((pair) => getPairKey(...pair));
  return [...new Set([...words.flatMap(listPrefixKeys), ...pairKeys])];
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
  const stems = [...patterns]
    .sort((first, second) => estimateRarity(second) - estimateRarity(first))
    .map(({ stem }) => stem);
  const [rarestStem = UNIVERSAL_KEY] = stems;
  const firstComponent = getPairComponent(rarestStem);
  const secondComponent = stems.map(getPairComponent).find((other) => other !== firstComponent);
  return secondComponent === undefined
    ? rarestStem.slice(0, MAX_KEY_LENGTH)
    : getPairKey(firstComponent, secondComponent);
}

function listTermKeys(terms: QueryTerm[]): string[] {
  const combinations = terms.reduce<WordPattern[][]>(
    (partials, { alternatives }) =>
      partials.flatMap((partial) => alternatives.map((patterns) => [...partial, ...patterns])),
    [[]],
  );
  return [...new Set(combinations.map(selectKey))];
}

function estimateTermRarity({ alternatives: [typedPatterns = []] }: QueryTerm): number {
  return Math.max(...typedPatterns.map(estimateRarity));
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
  if (terms.length === 0 && queryText.trim() !== '') return [];
  for (const selectedTerms of [...listPairs(terms), ...terms.map((term) => [term])]) {
    const keys = listTermKeys(selectedTerms);
    if (keys.length <= MAX_QUERY_KEY_COUNT) return keys;
  }
  return [UNIVERSAL_KEY];
}
