import { randomUUID } from 'node:crypto';

import { listingSchema } from '@/domain/listing';
import { handleItemWritten } from '@/functions/src/triggers/itemWritten';
import { handleStoreWritten } from '@/functions/src/triggers/storeWritten';

import { seedItem, seedStore } from '../support/fixtures';
import { createServerWithListing, createTestServer } from './testServer';

jest.mock('firebase-functions/logger');

async function getUpdateTime(server, path) {
  return (await server.firestore.doc(path).get()).updateTime;
}

test('a listing holds exactly the public fields', async () => {
  const { server, store, item } = await createServerWithListing();
  const listing = await server.readDocument(`listings/${item.id}`);
  expect(listingSchema.parse(listing)).toEqual(listing);
  expect(listing).toMatchObject({
    name: item.name,
    price_minor: 10_000,
    photo_urls: item.photo_urls,
    city_name: store.city_name,
    store: { name: store.name, whatsapp: store.whatsapp },
  });
});

test('a search entry is its listing plus the search keys', async () => {
  const { server, item } = await createServerWithListing();
  expect(await server.readDocument(`search_entries/${item.id}`)).toEqual({
    ...(await server.readDocument(`listings/${item.id}`)),
    search_keys: expect.arrayContaining(['robe']),
  });
});

test.each([
  ['the chosen one', { name: 'iPhone 13', category: 'other' }, 'other'],
  ['inferred from the name', { name: 'iPhone 13' }, 'phones'],
  ["the business type's default", { name: 'Xyzzy' }, 'food'],
])('the category is %s', async (_description, fields, category) => {
  const server = createTestServer();
  const store = await server.publishStore({ business_type: 'bakery' });
  const item = await server.publishItem(store, fields);
  expect(await server.readDocument(`listings/${item.id}`)).toMatchObject({ category });
});

test.each([
  ['sold out', { status: 'sold_out', stock: 0 }],
  ['a draft', { status: 'draft' }],
  ['waiting for its photo', { status: 'pending_upload' }],
  ['deleted', { deleted_at: 1 }],
  ['in another currency', { currency: 'NGN' }],
  ['invalid', { name: '' }],
])('an item that becomes %s leaves search and the counts', async (_description, fields) => {
  const { server, store, item } = await createServerWithListing();
  await server.updateItem(item, fields);
  expect(await server.readCollection('listings')).toEqual([]);
  expect(await server.readCollection('search_entries')).toEqual([]);
  expect(await server.readDocument(`cities/${store.city_id}`)).toMatchObject({ item_count: 0 });
});

test("only the store's own uploads are published", async () => {
  const { server, store, item } = await createServerWithListing();
  const [ownUrl] = item.photo_urls;
  const otherItem = await server.publishItem(await server.publishStore());
  await server.updateItem(item, {
    photo_urls: [
      'https://photos.example/tracker.jpg',
      ownUrl.replace(server.context.settings.publicBaseUrl, 'https://photos.example'),
      `${server.context.settings.publicBaseUrl}/m/${store.id}/${randomUUID()}.jpg`,
      otherItem.photo_urls[0],
      ownUrl,
    ],
  });
  expect(await server.readDocument(`listings/${item.id}`)).toMatchObject({ photo_urls: [ownUrl] });
});

test('an item without an uploaded photo is not listed', async () => {
  const { server, item } = await createServerWithListing();
  await server.updateItem(item, { photo_urls: ['https://photos.example/a.jpg'] });
  expect(await server.readCollection('listings')).toEqual([]);
});

test('a sale that leaves stock starts no transaction', async () => {
  const { server, item } = await createServerWithListing();
  const runTransaction = jest.spyOn(server.firestore, 'runTransaction');
  await server.updateItem(item, { stock: 4 });
  expect(runTransaction).not.toHaveBeenCalled();
});

test('a repeated event writes nothing', async () => {
  const { server, item } = await createServerWithListing();
  const rename = await server.editAsSeller(`items/${item.id}`, { name: 'Robe bazin' });
  await handleItemWritten(server.context, rename);
  const updateTime = await getUpdateTime(server, `listings/${item.id}`);
  await handleItemWritten(server.context, rename);
  expect(await getUpdateTime(server, `listings/${item.id}`)).toEqual(updateTime);
});

test('events in reverse order leave the newest name', async () => {
  const { server, item } = await createServerWithListing();
  const first = await server.editAsSeller(`items/${item.id}`, { name: 'Robe bazin' });
  const second = await server.editAsSeller(`items/${item.id}`, { name: 'Robe kente' });
  for (const event of [second, first]) await handleItemWritten(server.context, event);
  expect(await server.readDocument(`listings/${item.id}`)).toMatchObject({ name: 'Robe kente' });
});

test('a late event does not list a deleted item again', async () => {
  const { server, item } = await createServerWithListing();
  const rename = await server.editAsSeller(`items/${item.id}`, { name: 'Robe bazin' });
  await server.updateItem(item, { deleted_at: Date.now() });
  await handleItemWritten(server.context, rename);
  expect(await server.readCollection('listings')).toEqual([]);
});

test('republishing does not move listed_at', async () => {
  const { server, item } = await createServerWithListing();
  const { listed_at } = await server.readDocument(`listings/${item.id}`);
  await server.updateItem(item, { status: 'sold_out' });
  await server.updateItem(item, { status: 'active', name: 'Robe bazin' });
  expect(await server.readDocument(`listings/${item.id}`)).toMatchObject({ listed_at });
});

test('a listing keeps its previous price after a drop, through other edits', async () => {
  const { server, item } = await createServerWithListing();
  await server.updateItem(item, { price_minor: 8000 });
  await server.updateItem(item, { name: 'Robe bazin' });
  expect(await server.readDocument(`listings/${item.id}`)).toMatchObject({
    price_minor: 8000,
    previous_price_minor: 10_000,
  });
});

test('a rise clears the previous price', async () => {
  const { server, item } = await createServerWithListing();
  await server.updateItem(item, { price_minor: 8000 });
  await server.updateItem(item, { price_minor: 9000 });
  expect((await server.readDocument(`listings/${item.id}`)).previous_price_minor).toBeNull();
});

test('the store and its city count their listings', async () => {
  const server = createTestServer();
  const store = await server.publishStore();
  for (const category of ['shoes', 'phones', 'shoes'])
    await server.publishItem(store, { category });
  await server.publishItem(store, { category: 'food', status: 'draft' });
  expect(await server.readDocument(`public_stores/${store.id}`)).toMatchObject({
    item_count: 3,
    categories: ['phones', 'shoes'],
  });
  expect(await server.readDocument(`cities/${store.city_id}`)).toMatchObject({ item_count: 3 });
});

test("a city's count stops at 10 000", async () => {
  const { server, store, item } = await createServerWithListing();
  const batch = server.firestore.batch();
  for (let index = 0; index < 10_050; index += 1) {
    batch.set(server.firestore.doc(`listings/${index}`), { city_id: store.city_id });
  }
  await batch.commit();
  await server.updateItem(item, { status: 'draft' });
  expect((await server.readDocument(`cities/${store.city_id}`)).item_count).toBe(10_000);
});

test('concurrent publications are all counted', async () => {
  const server = createTestServer();
  const store = await server.publishStore();
  const { photo_urls } = await server.publishItem(store);
  await Promise.all(Array.from({ length: 8 }, () => server.publishItem(store, { photo_urls })));
  expect(await server.readDocument(`cities/${store.city_id}`)).toMatchObject({ item_count: 9 });
});

test("an item is counted when its event precedes its store's", async () => {
  const server = createTestServer();
  const { projectId, context } = server;
  const { store } = await seedStore({ projectId });
  const item = await seedItem(store, { projectId });
  await handleItemWritten(context, await server.getCreationEvent(`items/${item.id}`));
  await handleStoreWritten(context, await server.getCreationEvent(`stores/${store.id}`));
  expect(await server.readDocument(`cities/${store.city_id}`)).toMatchObject({ item_count: 1 });
});
