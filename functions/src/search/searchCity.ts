import { LISTING_PAGE_SIZE } from '@/domain/listing';
import {
  createVocabulary,
  getBuiltInVocabulary,
  listCorrections,
  listUnknownWords,
} from '@/domain/searchCorrection';
import { getPrefixKey } from '@/domain/searchKeys';
import type { SearchCriteria, SearchResponse } from '@/domain/searchRequest';
import { MIN_PREFIX_LENGTH, extractNameWords } from '@/domain/searchWords';

import { decodeCursor, encodeCursor, listingCursorSchema } from './cursor';
import { findListings } from './findListings';
import { NO_STORE_RESULTS, findStores } from './findStores';
import type { ListingPosition, SearchIndex } from './searchIndex';

const MAX_READ_COUNT = 500;
const MAX_READ_COUNT_PER_CORRECTION = 100;
const MAX_CORRECTIONS_PER_VOCABULARY = 4;
const VOCABULARY_SAMPLE_SIZE = 40;

interface PageOptions {
  after: ListingPosition | null;
  correctedText?: string;
  maxReadCount: number;
}

async function searchPage(
  index: SearchIndex,
  criteria: SearchCriteria,
  { after, correctedText, maxReadCount }: PageOptions,
): Promise<SearchResponse> {
  const { cityId, category, minPriceMinor, maxPriceMinor } = criteria;
  const text = correctedText ?? criteria.text;
  // Category and price describe items, so a filtered search has no store results.
  const includesStores = (after ?? category ?? minPriceMinor ?? maxPriceMinor) === null;
  const [{ matches, resumeAfter }, storeResults] = await Promise.all([
    findListings(index, {
      ...criteria,
      scope: { cityId },
      text,
      after,
      pageSize: LISTING_PAGE_SIZE,
      maxReadCount,
    }),
    includesStores ? findStores(index, { cityId, text, cursor: null }) : NO_STORE_RESULTS,
  ]);
  return {
    listings: matches,
    cursor: resumeAfter && encodeCursor(listingCursorSchema, { ...resumeAfter, correctedText }),
    ...storeResults,
    correctedText: correctedText ?? null,
  };
}

function hasResults({ listings, stores }: SearchResponse): boolean {
  return listings.length > 0 || stores.length > 0;
}

/** Reads names that start like the unknown words, for brands that no built-in table lists. */
async function readCityVocabulary(index: SearchIndex, { cityId, text }: SearchCriteria) {
  const keys = listUnknownWords(text)
    .flatMap(extractNameWords)
    .map((word) => getPrefixKey(word.text, MIN_PREFIX_LENGTH))
    .slice(0, 3);
  if (keys.length === 0) return createVocabulary([]);
  const batch = { keys, after: null, limit: VOCABULARY_SAMPLE_SIZE };
  const results = await Promise.all([
    index.readListings({ scope: { cityId }, sort: 'newest' }, batch),
    index.readStores(cityId, batch),
  ]);
  return createVocabulary(results.flat().map(({ name }) => name));
}

/** Returns the first page of the most likely correction that has results. */
async function searchCorrections(
  index: SearchIndex,
  criteria: SearchCriteria,
  corrections: string[],
): Promise<SearchResponse | null> {
  for (const correctedText of corrections.slice(0, MAX_CORRECTIONS_PER_VOCABULARY)) {
    const options = { after: null, correctedText, maxReadCount: MAX_READ_COUNT_PER_CORRECTION };
    const response = await searchPage(index, criteria, options);
    if (hasResults(response)) return response;
  }
  return null;
}

/** Searches a city's listings and stores. When nothing matches, it tries to correct the text. */
export async function searchCity(
  index: SearchIndex,
  criteria: SearchCriteria,
  cursor: string | null,
): Promise<SearchResponse> {
  const after = cursor === null ? null : decodeCursor(listingCursorSchema, cursor);
  const response = await searchPage(index, criteria, {
    after,
    correctedText: after?.correctedText,
    maxReadCount: MAX_READ_COUNT,
  });
  if (after || response.cursor || hasResults(response)) return response;

  const builtInCorrections = listCorrections(criteria.text, getBuiltInVocabulary());
  const correctedResponse = await searchCorrections(index, criteria, builtInCorrections);
  if (correctedResponse) return correctedResponse;

  const cityCorrections = listCorrections(criteria.text, await readCityVocabulary(index, criteria));
  return (await searchCorrections(index, criteria, cityCorrections)) ?? response;
}
