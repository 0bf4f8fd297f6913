import type { DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { createCity, type City } from '@/domain/city';
import { parseCityName } from '@/domain/cityName';
import { findCountry } from '@/domain/country';
import { itemSchema } from '@/domain/item';
import { storeSchema } from '@/domain/store';

import { getDocumentReference } from '../collections';
import { isActiveSeller } from '../sellers';

/** The item fields on which a listing depends. `stock` is absent, so a sale costs no read. */
export const sourceItemSchema = itemSchema.pick({
  store_id: true,
  name: true,
  price_minor: true,
  currency: true,
  category: true,
  description: true,
  photo_urls: true,
  status: true,
  moderation_status: true,
  deleted_at: true,
  listed_at: true,
});
export type SourceItem = z.infer<typeof sourceItemSchema> & { id: string };

/** The store fields on which the public documents depend. */
export const sourceStoreSchema = storeSchema.pick({
  owner_id: true,
  name: true,
  slug: true,
  business_type: true,
  city_id: true,
  city_name: true,
  country_code: true,
  currency: true,
  district: true,
  whatsapp: true,
  logo_url: true,
  description: true,
  deleted_at: true,
});
type SourceStore = z.infer<typeof sourceStoreSchema>;
export type PublishableStore = SourceStore & { id: string; city: City };

/** An invalid document is logged and left unpublished; throwing would retry the trigger for a day. */
function parseSnapshot<Data>(schema: z.ZodType<Data>, snapshot: DocumentSnapshot) {
  if (!snapshot.exists) return null;
  const result = schema.safeParse(snapshot.data());
  if (result.success) return { ...result.data, id: snapshot.id };
  logger.error(`${snapshot.ref.path} is invalid:\n${z.prettifyError(result.error)}`);
  return null;
}

/** Returns the item unless its own fields keep it out of the marketplace. */
export function parseListableItem(snapshot: DocumentSnapshot): SourceItem | null {
  const item = parseSnapshot(sourceItemSchema, snapshot);
  const isListable =
    item?.status === 'active' && item.moderation_status === 'visible' && item.deleted_at === null;
  return isListable ? item : null;
}

/** Derives the city again, because the rules cannot verify the id and currency that a phone sent. */
function findVerifiedCity(store: SourceStore): City | null {
  if (!findCountry(store.country_code) || 'errorCode' in parseCityName(store.city_name))
    return null;
  const city = createCity(store.country_code, store.city_name);
  return city.id === store.city_id && city.currency === store.currency ? city : null;
}

/** Returns the store when it is not deleted, its seller is active and its city is genuine. */
export async function readPublishableStore(
  firestore: Firestore,
  transaction: Transaction,
  storeId: string,
): Promise<PublishableStore | null> {
  const snapshot = await transaction.get(getDocumentReference(firestore, 'stores', storeId));
  const store = parseSnapshot(sourceStoreSchema, snapshot);
  if (!store || store.deleted_at !== null) return null;

  const seller = await transaction.get(getDocumentReference(firestore, 'sellers', store.owner_id));
  if (!isActiveSeller(seller)) return null;

  const city = findVerifiedCity(store);
  if (!city) logger.error(`${snapshot.ref.path}: city_id or currency does not match city_name`);
  return city && { ...store, city };
}
