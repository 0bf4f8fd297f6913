import fc from 'fast-check';

import { matchesQuery } from '@/domain/search';
import { SEARCH_SORTS } from '@/domain/searchRequest';
import { createIsolatedProject } from '@/tests/support/admin';
import { buildListing, writeSearchRecords } from '@/tests/support/searchFixtures';

import { searchListings } from './searchListings';

const { firestore } = createIsolatedProject();

// Synonyms, and words that share their first three letters, so that keys select non-matches.
const PRODUCTS = ['Robe', 'Robes', 'Dress', 'Robinet', 'Frigo', 'Réfrigérateur', 'iPhone', 'TV'];
const QUALIFIERS = ['mariage', 'marron', 'wedding', 'de', '13', '128Go', 'rouge', 'red'];
const CATEGORIES = ['fashion', 'appliances'];
// Few distinct values, so that pages end inside runs of equal prices and times.
const PRICES = [1000, 2500, 5000, 9000];

const name = fc
  .tuple(fc.constantFrom(...PRODUCTS), fc.subarray(QUALIFIERS, { maxLength: 5 }))
  .map(([product, qualifiers]) => [product, ...qualifiers].join(' '));

const catalogue = fc
  .sample(
    fc.record({
      name,
      category: fc.constantFrom(...CATEGORIES),
      price_minor: fc.constantFrom(...PRICES),
      listed_at: fc.integer({ min: 1, max: 6 }),
      city_id: fc.constantFrom('abidjan', 'abidjan', 'abidjan', 'lagos'),
    }),
    { seed: 4, numRuns: 240, unbiased: true },
  )
  .map((fields) => buildListing(fields));

const queryText = fc
  .shuffledSubarray([...PRODUCTS, ...QUALIFIERS, 'rob', 'mar', 'fridge', 'gb'], { maxLength: 2 })
  .map((words) => words.join(' '));

const SORT_VALUES = {
  newest: (listing) => -listing.listed_at,
  price_ascending: (listing) => listing.price_minor,
  price_descending: (listing) => -listing.price_minor,
};

async function readAllPages(criteria) {
  const listings = [];
  let cursor = null;
  do {
    const page = await searchListings(firestore, { ...criteria, cursor });
    // A correction is offered only when the typed text has no match.
    if (page.correctedText !== null) return [];
    listings.push(...page.listings);
    cursor = page.cursor;
  } while (cursor !== null);
  return listings;
}

function filterCatalogue({ text, category, minPriceMinor, maxPriceMinor }) {
  return catalogue.filter(
    (listing) =>
      listing.city_id === 'abidjan' &&
      matchesQuery(listing.name, text) &&
      listing.category === (category ?? listing.category) &&
      listing.price_minor >= (minPriceMinor ?? 0) &&
      listing.price_minor <= (maxPriceMinor ?? Infinity),
  );
}

const listSortedIds = (listings) => listings.map(({ id }) => id).sort();

beforeAll(() => writeSearchRecords(firestore, { listings: catalogue }));

describe.each(SEARCH_SORTS)('sorted by %s', (sort) => {
  test.each([
    { category: null, minPriceMinor: null, maxPriceMinor: null },
    { category: null, minPriceMinor: 2500, maxPriceMinor: null },
    { category: null, minPriceMinor: null, maxPriceMinor: 5000 },
    { category: null, minPriceMinor: 2500, maxPriceMinor: 5000 },
    { category: 'fashion', minPriceMinor: null, maxPriceMinor: null },
    { category: 'fashion', minPriceMinor: 2500, maxPriceMinor: null },
    { category: 'fashion', minPriceMinor: null, maxPriceMinor: 5000 },
    { category: 'fashion', minPriceMinor: 2500, maxPriceMinor: 5000 },
  ])('paging equals filtering the catalogue with matchesQuery, for %j', async (filters) => {
    await fc.assert(
      fc.asyncProperty(queryText, async (text) => {
        const criteria = { cityId: 'abidjan', text, sort, ...filters };
        const listings = await readAllPages(criteria);
        const sortValues = listings.map(SORT_VALUES[sort]);

        expect(listSortedIds(listings)).toEqual(listSortedIds(filterCatalogue(criteria)));
        expect(sortValues).toEqual([...sortValues].sort((a, b) => a - b));
      }),
      { seed: 4, numRuns: 7, examples: [[''], ['robe'], ['robe mariage']] },
    );
  });
});
