import { findProductPhrase } from '@/domain/category';
import type { Listing } from '@/domain/listing';
import { matchesWholeWords } from '@/domain/search';
import type { SimilarListingsRequest } from '@/domain/searchRequest';
import { splitSignificantTokens } from '@/domain/searchWords';

import { findListings } from './findListings';
import type { SearchIndex } from './searchIndex';

const MAX_RESULT_COUNT = 8;
const SUFFICIENT_RESULT_COUNT = 3;
const MAX_READ_COUNT_PER_QUERY = 40;
const MAX_QUALIFIER_COUNT = 3;
/** Beyond this ratio a price belongs to another kind of item, such as a part or a whole carton. */
const MAX_PRICE_RATIO = 5;

/** Returns queries for `name` from the narrowest to the product alone: "tv samsung 43" … "tv". */
function listWideningQueries(name: string, productPhrase: string | null): string[] {
  const tokens = splitSignificantTokens(name);
  const productTokens = productPhrase?.split(' ') ?? tokens.slice(0, 1);
  const qualifiers = tokens
    .filter((token) => !productTokens.includes(token))
    .slice(0, MAX_QUALIFIER_COUNT);
  if (productTokens.length === 0) return [];
  return Array.from({ length: qualifiers.length + 1 }, (_value, removedCount) =>
    [...productTokens, ...qualifiers.slice(0, qualifiers.length - removedCount)].join(' '),
  );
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

  const results: Listing[] = [];
  for (const text of listWideningQueries(name, productPhrase)) {
    const { matches } = await findListings(index, {
      scope: { cityId },
      text,
      sort: 'price_ascending',
      minPriceMinor: Math.floor(priceMinor / MAX_PRICE_RATIO),
      maxPriceMinor: priceMinor * MAX_PRICE_RATIO,
      after: null,
      pageSize: MAX_RESULT_COUNT - results.length,
      maxReadCount: MAX_READ_COUNT_PER_QUERY,
      isEligible: (listing) =>
        listing.store.id !== storeId &&
        !results.some(({ id }) => id === listing.id) &&
        isSameProduct(listing),
    });
    results.push(...matches);
    if (results.length >= SUFFICIENT_RESULT_COUNT) break;
  }
  return results.sort((first, second) => first.price_minor - second.price_minor);
}
