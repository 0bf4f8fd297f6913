import { collection, getDocs, limit, query, where } from 'firebase/firestore/lite';

import { COLLECTIONS } from '@/domain/collections';
import { publicStoreSchema, type PublicStore } from '@/domain/listing';

import type { ServiceContext } from '../serviceContext';

/** Resolves to null when no store in good standing has `slug`. */
export async function fetchStoreBySlug(
  { publicClient, connectivity }: ServiceContext,
  slug: string,
): Promise<PublicStore | null> {
  const storeQuery = query(
    collection(publicClient.firestore, COLLECTIONS.publicStores),
    where('slug', '==', slug.toLowerCase()),
    limit(1),
  );
  const [document] = (await connectivity.runRequest(() => getDocs(storeQuery))).docs;
  return document ? publicStoreSchema.parse(document.data()) : null;
}
