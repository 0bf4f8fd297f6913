import { randomUUID } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import type { City } from '@/domain/city';
import { COLLECTIONS } from '@/domain/collections';
import { DEFAULT_LOW_STOCK_THRESHOLD, itemInputSchema, itemSchema, type Item } from '@/domain/item';
import { buildMediaPath } from '@/domain/links';
import { storeInputSchema, storeSchema, type Store } from '@/domain/store';
import type { ServerContext } from '@/functions/src/dependencies';
import { encodePhoto } from '@/functions/src/media/encodePhoto';
import { savePhoto } from '@/functions/src/media/mediaStorage';
import type { SellerAccount } from '@/services/seller/sellerState';

// Writes the documents that a seller's phone and `verifyCode` would, for the demo and the tests.
// The triggers then derive the public ones.

const SERVER_ONLY_ITEM_FIELDS = ['moderation_status', 'moderation_reason', 'listed_at'] as const;

export async function writeSeller({ firestore, auth }: ServerContext, seller: SellerAccount) {
  await auth.createUser({ uid: seller.id });
  await firestore
    .collection(COLLECTIONS.sellers)
    .doc(seller.id)
    .set({ phone: seller.phone, suspended: false, created_at: Date.now() });
}

export async function writeStore(
  { firestore }: ServerContext,
  seller: SellerAccount,
  city: City,
  fields: Partial<Store> & Pick<Store, 'name' | 'slug'>,
): Promise<Store> {
  const createdAt = fields.created_at ?? Date.now();
  const store = storeSchema.parse({
    id: randomUUID(),
    owner_id: seller.id,
    business_type: 'shop',
    city_id: city.id,
    city_name: city.name,
    country_code: city.country_code,
    time_zone: city.time_zone,
    currency: city.currency,
    district: null,
    whatsapp: seller.phone,
    logo_url: null,
    description: null,
    terms_accepted_at: createdAt,
    created_at: createdAt,
    updated_at: createdAt,
    field_updated_at: {},
    ...fields,
  });
  const { deleted_at: _deletedAt, ...document } = store;
  await firestore
    .batch()
    .set(firestore.collection(COLLECTIONS.storeOwners).doc(seller.id), { store_id: store.id })
    .set(firestore.collection(COLLECTIONS.storeSlugs).doc(store.slug), {
      store_id: store.id,
      owner_id: seller.id,
    })
    .set(firestore.collection(COLLECTIONS.stores).doc(store.id), {
      ...document,
      synced_at: FieldValue.serverTimestamp(),
    })
    .commit();
  return store;
}

/** Stores `jpegBytes` as the media function does, and resolves to the photo's URL. */
export async function writePhoto(context: ServerContext, store: Store, jpegBytes: Buffer) {
  const mediaPath = buildMediaPath(store.id, randomUUID());
  return savePhoto(context, store.owner_id, mediaPath, await encodePhoto(jpegBytes));
}

export async function writeItem(
  { firestore }: ServerContext,
  store: Store,
  fields: Partial<Item> & Pick<Item, 'name' | 'price_minor' | 'photo_urls'>,
): Promise<Item> {
  const createdAt = fields.created_at ?? Date.now();
  const item = itemSchema.parse({
    id: randomUUID(),
    store_id: store.id,
    owner_id: store.owner_id,
    currency: store.currency,
    category: null,
    description: null,
    barcode: null,
    stock: null,
    low_stock_threshold: DEFAULT_LOW_STOCK_THRESHOLD,
    status: 'active',
    created_at: createdAt,
    updated_at: createdAt,
    field_updated_at: {},
    deleted_at: null,
    review_requested_at: null,
    ...fields,
  });
  const document: Partial<Item> = { ...item };
  for (const name of SERVER_ONLY_ITEM_FIELDS) {
    if (fields[name] === undefined) delete document[name];
  }
  await firestore
    .collection(COLLECTIONS.items)
    .doc(item.id)
    .set({ ...document, synced_at: FieldValue.serverTimestamp() });
  return item;
}

/** Changes a store or an item as its seller's phone does, with the time of each changed field. */
export async function updateRecord(
  { firestore }: ServerContext,
  record: Store | Item,
  changes: Partial<Store> | Partial<Item>,
): Promise<void> {
  const nowMs = Date.now();
  const fieldTimes = Object.fromEntries(
    Object.keys(changes)
      .filter((name) => name in itemInputSchema.shape || name in storeInputSchema.shape)
      .map((name) => [`field_updated_at.${name}`, nowMs]),
  );
  await firestore
    .collection('store_id' in record ? COLLECTIONS.items : COLLECTIONS.stores)
    .doc(record.id)
    .update({
      ...changes,
      ...fieldTimes,
      updated_at: nowMs,
      synced_at: FieldValue.serverTimestamp(),
    });
}
