import { screen } from '@testing-library/react-native';

import { COLLECTIONS } from '@/domain/collections';
import { itemSchema, type Item } from '@/domain/item';
import type { Store } from '@/domain/store';

import { getAdminClient } from './admin';
import { createAppPhone } from './appPhone';
import { seedItem, seedStore } from './fixtures';
import { fill, press } from './userActions';
import { waitUntil } from './waitUntil';

type SellerOptions = Parameters<typeof createAppPhone>[0] & { items?: Partial<Item>[] };

/** Seeds a store with `items`, and launches its seller's phone at `path`. */
export async function launchSeller(path: string, { items = [], ...options }: SellerOptions = {}) {
  const { seller, store, city } = await seedStore();
  const seededItems = await Promise.all(items.map((fields) => seedItem(store, fields)));
  const phone = await createAppPhone({ city, sellerId: seller.id, ...options });
  await phone.launch(path);
  return { phone, seller, store, city, items: seededItems };
}

/** Fills the open item form with one gallery photo, a price and a name. */
export async function fillItemForm(name: string, price = '5000'): Promise<void> {
  await press('Gallery');
  await screen.findByText('1 of 5 photos');
  await fill('Price', price);
  await fill('Name', name);
}

export async function readStoredItems(store: Store): Promise<Item[]> {
  const items = getAdminClient().firestore.collection(COLLECTIONS.items);
  const { docs } = await items.where('store_id', '==', store.id).get();
  return docs.map((snapshot) => itemSchema.parse(snapshot.data()));
}

/** Waits until the server holds an item of `store` with `expectedFields`, and returns it. */
export function waitForStoredItem(store: Store, expectedFields: Partial<Item>): Promise<Item> {
  return waitUntil(async () => {
    const items = await readStoredItems(store);
    const matcher = expect.objectContaining(expectedFields);
    expect(items).toContainEqual(matcher);
    return items.find((item) => matcher.asymmetricMatch(item)) ?? null;
  });
}
