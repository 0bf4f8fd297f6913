import { findProductPhrase } from '@/domain/category';
import type { Listing } from '@/domain/listing';
import { createQueryMatcher, matchesWholeWords } from '@/domain/search';
import type { SimilarListingsRequest } from '@/domain/searchRequest';
import { isNumeric, MIN_PREFIX_LENGTH, splitSignificantTokens } from '@/domain/searchWords';

import { selectListingKeys } from './findListings';
import type { ListingFilter, SearchIndex } from './searchIndex';

const MAX_RESULT_COUNT = 8;
const SUFFICIENT_RESULT_COUNT = 3;
const BATCH_SIZE = 10;
const MAX_BATCH_COUNT_PER_QUERY = 4;
const MAX_QUALIFIER_COUNT = 3;
/** Beyond this ratio a price belongs to another kind of item, such as a part or a whole carton. */
const MAX_PRICE_RATIO = 5;

/**
 * Selects by the first number and the word before it, when there is one. The keys of "samsung
 * galaxy a 15" would select the whole range, whose cheapest models fill a batch.
 */
function selectModelKeys(productTokens: string[], qualifiers: string[]): string[] {
  const numberIndex = qualifiers.findIndex(isNumeric);
  if (numberIndex < 0) return selectListingKeys([...productTokens, ...qualifiers].join(' '));
  const words = qualifiers.slice(0, numberIndex).filter((word) => word.length >= MIN_PREFIX_LENGTH);
  return selectListingKeys(`${words.at(-1) ?? productTokens.join(' ')} ${qualifiers[numberIndex]}`);
}

/** Returns queries for `name` from the narrowest to the product alone: "tv samsung 43" … "tv". */
function listWideningQueries(name: string, productPhrase: string | null) {
  const tokens = splitSignificantTokens(name);
  const productTokens = productPhrase?.split(' ') ?? tokens.slice(0, 1);
  const qualifiers = tokens
    .filter((token) => !productTokens.includes(token))
    .slice(0, MAX_QUALIFIER_COUNT);
  if (productTokens.length === 0) return [];
  return Array.from({ length: qualifiers.length + 1 }, (_value, removedCount) => {
    const keptQualifiers = qualifiers.slice(0, qualifiers.length - removedCount);
    return {
      text: [...productTokens, ...keptQualifiers].join(' '),
      keys: selectModelKeys(productTokens, keptQualifiers),
    };
  });
}

/** Reads one batch, and more only while too few are candidates, as when the own store fills it. */
async function readCandidates(
  index: SearchIndex,
  filter: ListingFilter,
  keys: string[],
  isCandidate: (listing: Listing) => boolean,
): Promise<Listing[]> {
  const candidates: Listing[] = [];
  let batch: Listing[] = [];
  for (let batchCount = 0; batchCount < MAX_BATCH_COUNT_PER_QUERY; batchCount++) {
    const after = batch.at(-1) ?? null;
    batch = await index.readListings(filter, { keys, after, limit: BATCH_SIZE });
    candidates.push(...batch.filter(isCandidate));
    if (batch.length < BATCH_SIZE || candidates.length >= SUFFICIENT_RESULT_COUNT) break;
  }
  return candidates;
}

/** Finds the closest listings of the city's other stores, cheapest first. */
export async function findSimilarListings(
  index: SearchIndex,
  { cityId, storeId, name, category, priceMinor }: SimilarListingsRequest,
): Promise<Listing[]> {
  const productPhrase = findProductPhrase(name);
  // "Coque iPhone 13" matches the query "iphone 13", but it is another product.
  const isSameProduct = (listing: Listing) =>
    productPhrase === null
      ? listing.category === category
      : matchesWholeWords(findProductPhrase(listing.name) ?? listing.name, productPhrase);

  const isCandidate = (listing: Listing) => listing.store.id !== storeId && isSameProduct(listing);
  const filter: ListingFilter = {
    scope: { cityId },
    sort: 'price_ascending',
    minPriceMinor: Math.floor(priceMinor / MAX_PRICE_RATIO),
    maxPriceMinor: priceMinor * MAX_PRICE_RATIO,
  };

  // What a narrow query has read often satisfies a wider one, which then needs no read.
  const candidatesByKeys = new Map<string, Listing[]>();
  const resultsById = new Map<string, Listing>();
  function addMatches(text: string): void {
    const matchesName = createQueryMatcher(text);
    for (const listing of [...candidatesByKeys.values()].flat()) {
      if (matchesName(listing.name)) resultsById.set(listing.id, listing);
    }
  }

  for (const { text, keys } of listWideningQueries(name, productPhrase)) {
    addMatches(text);
    if (keys.length === 0) continue;
    if (resultsById.size < SUFFICIENT_RESULT_COUNT && !candidatesByKeys.has(keys.join())) {
      candidatesByKeys.set(keys.join(), await readCandidates(index, filter, keys, isCandidate));
      addMatches(text);
    }
    if (resultsById.size >= SUFFICIENT_RESULT_COUNT) break;
  }
  return [...resultsById.values()]
    .slice(0, MAX_RESULT_COUNT)
    .sort((first, second) => first.price_minor - second.price_minor);
}
