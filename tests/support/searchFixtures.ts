import type { Firestore } from 'firebase-admin/firestore';

import { listingSchema, type Listing, type PublicStore } from '@/domain/listing';
import { buildSearchKeys, buildStoreSearchKeys } from '@/domain/searchKeys';
import { COLLECTIONS } from '@/functions/src/collections';

let recordCount = 0;

export function buildPublicStore(fields: Partial<PublicStore> = {}): PublicStore {
  recordCount += 1;
  return {
    id: `store-${recordCount}`,
    name: 'Chez Awa',
    slug: `store-${recordCount}`,
    business_type: 'shop',
    district: null,
    whatsapp: '+2250700000001',
    logo_url: null,
    city_id: 'abidjan',
    city_name: 'Abidjan',
    country_code: 'CI',
    description: null,
    item_count: 0,
    categories: [],
    ...fields,
  };
}

/** Unless `fields` says otherwise, each listing is newer than the last and has its own store. */
export function buildListing(fields: Partial<Listing> = {}): Listing {
  const store = buildPublicStore();
  return {
    id: `item-${recordCount}`,
    name: 'Robe wax',
    price_minor: 5000,
    previous_price_minor: null,
    price_updated_at: 0,
    currency: 'XOF',
    category: 'other',
    description: null,
    photo_urls: [],
    listed_at: recordCount,
    city_id: store.city_id,
    city_name: store.city_name,
    store: listingSchema.shape.store.parse(store),
    ...fields,
  };
}

/** Writes search entries and public stores directly, without items, photos or triggers. */
export async function writeSearchRecords(
  firestore: Firestore,
  { listings = [], stores = [] }: { listings?: Listing[]; stores?: PublicStore[] },
): Promise<void> {
  const batch = firestore.batch();
  for (const listing of listings) {
    const reference = firestore.collection(COLLECTIONS.searchEntries).doc(listing.id);
    batch.set(reference, { ...listing, search_keys: buildSearchKeys(listing) });
  }
  for (const store of stores) {
    const reference = firestore.collection(COLLECTIONS.publicStores).doc(store.id);
    batch.set(reference, { ...store, search_keys: buildStoreSearchKeys(store) });
  }
  await batch.commit();
}
