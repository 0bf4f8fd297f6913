import { collection, getDocs, limit, orderBy, query, where } from 'firebase/firestore/lite';

import { cityDocumentSchema, type CityDocument } from '@/domain/city';
import { COLLECTIONS } from '@/domain/collections';

import type { ServiceContext } from '../serviceContext';

const MAX_CITY_COUNT = 100;

/** Fetches the cities of a country that have a listing, those with the most items first. */
export async function fetchCities(
  { publicClient, connectivity }: ServiceContext,
  countryCode: string,
): Promise<CityDocument[]> {
  const cityQuery = query(
    collection(publicClient.firestore, COLLECTIONS.cities),
    where('country_code', '==', countryCode),
    // A city name that a seller typed is shown only while it has a listing.
    where('item_count', '>', 0),
    orderBy('item_count', 'desc'),
    limit(MAX_CITY_COUNT),
  );
  const snapshot = await connectivity.runRequest(() => getDocs(cityQuery));
  return snapshot.docs.map((document) => cityDocumentSchema.parse(document.data()));
}
