import { randomUUID } from 'node:crypto';

import { createCity } from '@/domain/city';
import { COLLECTIONS } from '@/domain/collections';
import type { Item } from '@/domain/item';

import { renderPicture } from '../../demo/renderPicture';
import {
  updateRecord,
  writeItem,
  writePhoto,
  writeSeller,
  writeStore,
} from '../../demo/writeRecords';
import { createDevServerContext } from '../../functions/createDevServerContext';
import { waitUntil } from '../../scripts/waitUntil';
import { LONG_STORE_NAME } from './sellerFixtures';

/** A store outside the demo's cities, so that its edits show in no other scenario. */
export async function seedEditableStore() {
  const context = createDevServerContext();
  const seller = { id: randomUUID(), phone: '+2250700000099' };
  await writeSeller(context, seller);
  const store = await writeStore(context, seller, createCity('CI', 'Yamoussoukro'), {
    name: LONG_STORE_NAME,
    slug: `kouassi-${seller.id}`,
    district: 'Quartier Millionnaire, derrière la Fondation',
  });

  function waitForListedPrice(item: Item, priceMinor: number | undefined) {
    const reference = context.firestore.collection(COLLECTIONS.listings).doc(item.id);
    return waitUntil(async () => (await reference.get()).get('price_minor') === priceMinor);
  }

  return {
    store,
    async addItem(name: string, priceMinor: number, emojiName: string) {
      const photoUrl = await writePhoto(context, store, await renderPicture(emojiName, 1));
      const fields = { name, price_minor: priceMinor, photo_urls: [photoUrl] };
      const item = await writeItem(context, store, fields);
      await waitForListedPrice(item, priceMinor);
      return item;
    },
    /** `changes` either sets a price or removes the listing. */
    async editItem(item: Item, changes: Partial<Item>) {
      await updateRecord(context, item, changes);
      await waitForListedPrice(item, changes.price_minor);
    },
  };
}
