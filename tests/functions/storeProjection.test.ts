import { randomUUID } from 'node:crypto';

import { writePhoto } from '@/dev/demo/writeRecords';
import { createCity } from '@/domain/city';
import { publicStoreSchema } from '@/domain/listing';
import { handleSellerWritten } from '@/functions/src/triggers/sellerWritten';
import { handleStoreWritten } from '@/functions/src/triggers/storeWritten';

import { createJpeg } from '../support/fixtures';
import { createServerWithListing, createTestServer } from './testServer';

jest.mock('firebase-functions/logger');

const ABIDJAN = createCity('CI', 'Abidjan');
const BOUAKE = createCity('CI', 'Bouaké');

function moveStore(server, store, city) {
  return server.editAsSeller(`stores/${store.id}`, { city_id: city.id, city_name: city.name });
}

async function countDocuments(query) {
  return (await query.count().get()).data().count;
}

test('a public store holds exactly the public fields and its search keys', async () => {
  const server = createTestServer();
  const store = await server.publishStore();
  const publicStore = await server.readDocument(`public_stores/${store.id}`);
  expect(publicStore).toEqual({
    ...publicStoreSchema.parse(publicStore),
    search_keys: expect.arrayContaining(['awa']),
  });
});

test("the first store creates its city, under the city's own spelling and time zone", async () => {
  const server = createTestServer();
  await server.publishStore({ city: ABIDJAN, city_name: 'ABIDJAN ', time_zone: 'Asia/Tokyo' });
  expect(await server.readCollection('cities')).toEqual([{ ...ABIDJAN, item_count: 0 }]);
});

test.each([
  ['city id', { city_id: BOUAKE.id }],
  ['currency', { currency: 'NGN' }],
  ['country', { country_code: 'ZZ' }],
])('a store with a wrong %s is not published', async (_description, fields) => {
  const server = createTestServer();
  await server.publishStore({ city: ABIDJAN, ...fields });
  expect(await server.readCollection('public_stores')).toEqual([]);
  expect(await server.readCollection('cities')).toEqual([]);
});

test('an uploaded logo reaches the listings', async () => {
  const { server, store, item } = await createServerWithListing();
  const logo_url = await writePhoto(server.context, store, await createJpeg());
  const event = await server.editAsSeller(`stores/${store.id}`, { logo_url });
  await handleStoreWritten(server.context, event);
  expect(await server.readDocument(`listings/${item.id}`)).toMatchObject({ store: { logo_url } });
});

test('a logo that was not uploaded is not published', async () => {
  const server = createTestServer();
  const store = await server.publishStore({ logo_url: 'https://photos.example/logo.jpg' });
  expect((await server.readDocument(`public_stores/${store.id}`)).logo_url).toBeNull();
});

test('a new description reaches the public store', async () => {
  const { server, store } = await createServerWithListing();
  const event = await server.editAsSeller(`stores/${store.id}`, { description: 'Pagnes' });
  await handleStoreWritten(server.context, event);
  expect(await server.readDocument(`public_stores/${store.id}`)).toMatchObject({
    description: 'Pagnes',
    item_count: 1,
  });
});

test('two moves delivered in reverse order leave the count in the last city', async () => {
  const { server, store } = await createServerWithListing();
  const first = await moveStore(server, store, ABIDJAN);
  const second = await moveStore(server, store, BOUAKE);
  for (const event of [second, first]) await handleStoreWritten(server.context, event);
  const cities = await server.readCollection('cities');
  expect(cities.filter((city) => city.item_count > 0)).toEqual([{ ...BOUAKE, item_count: 1 }]);
});

describe('a store with 3 000 items', () => {
  const ITEM_COUNT = 3000;
  let server, store;

  beforeAll(async () => {
    let item;
    ({ server, store, item } = await createServerWithListing());
    const document = await server.readDocument(`items/${item.id}`);
    const batch = server.firestore.batch();
    for (let index = 1; index < ITEM_COUNT; index += 1) {
      const id = randomUUID();
      batch.set(server.firestore.doc(`items/${id}`), { ...document, id });
    }
    await batch.commit();
  });

  test('a rename reaches every listing', async () => {
    const event = await server.editAsSeller(`stores/${store.id}`, { name: 'Awa Couture' });
    await handleStoreWritten(server.context, event);
    const renamed = server.firestore
      .collection('listings')
      .where('store.name', '==', 'Awa Couture');
    expect(await countDocuments(renamed)).toBe(ITEM_COUNT);
  });

  test('a suspension removes every listing', async () => {
    const event = await server.editInConsole(`sellers/${store.owner_id}`, { suspended: true });
    await handleSellerWritten(server.context, event);
    expect(await countDocuments(server.firestore.collection('listings'))).toBe(0);
  });
});
