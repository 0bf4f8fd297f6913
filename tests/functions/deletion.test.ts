import fc from 'fast-check';
import { WriteBatch } from 'firebase-admin/firestore';

import { createDevServerContext } from '@/dev/functions/createDevServerContext';
import { deleteAccount, deleteStore } from '@/functions/src/callable/deletion';
import { purgeStore } from '@/functions/src/deletion/purgeStore';
import { runMaintenance } from '@/functions/src/scheduled/maintenance';
import { findOrCreateSeller } from '@/functions/src/signIn/sellerAccounts';
import { handleItemWritten } from '@/functions/src/triggers/itemWritten';
import { handleReportCreated } from '@/functions/src/triggers/reportCreated';
import { handleStoreWritten } from '@/functions/src/triggers/storeWritten';

import { getAdminClient } from '../support/admin';
import { seedListedItem, seedStore } from '../support/fixtures';
import { waitUntil } from '../support/waitUntil';
import { buildCallableRequest, createServerWithListing } from './testServer';

/** A seller with at least one document in every collection that holds an account's data. */
async function createServerWithAccount() {
  const { server, store, item } = await createServerWithListing();
  const { context, firestore } = server;
  await server.saveFavourite('buyer', item);
  const drop = await server.editAsSeller(`items/${item.id}`, { price_minor: 8000 });
  await handleItemWritten(context, drop);
  const report = await server.createReport('buyer', item);
  await handleReportCreated(context, report);
  for (const name of ['sales', 'payments', 'customers', 'stock_adjustments']) {
    await firestore.collection(`stores/${store.id}/${name}`).add({ owner_id: store.owner_id });
  }
  await firestore.doc(`seller_clocks/${store.owner_id}`).set({ synced_at: new Date() });
  const request = buildCallableRequest(null, { sellerId: store.owner_id });
  return { server, context, store, item, request, drop, report };
}

async function expectOnlyReservedNames(server, store, item) {
  const isBuyerOrCity = (path) => /^(cities\/|favourites\/|rate_limits\/reports_)/.test(path);
  const paths = (await server.listAllPaths()).filter((path) => !isBuyerOrCity(path));
  const documents = await Promise.all(
    paths.map(async (path) => [path, await server.readDocument(path)]),
  );
  expect(Object.fromEntries(documents)).toEqual({
    [`store_slugs/${store.slug}`]: { store_id: store.id, owner_id: null },
    [`retired_ids/${store.id}`]: {},
    [`retired_ids/${item.id}`]: {},
  });
  expect(await server.readDocument(`cities/${store.city_id}`)).toMatchObject({ item_count: 0 });
}

afterEach(() => jest.restoreAllMocks());

describe('deleteStore', () => {
  test('takes the store out of search before it returns', async () => {
    const { server, context, request } = await createServerWithAccount();
    await deleteStore(context, request);
    for (const name of ['listings', 'search_entries', 'public_stores', 'store_owners']) {
      expect(await server.readCollection(name)).toEqual([]);
    }
  });

  test('keeps the account', async () => {
    const { server, context, request, store } = await createServerWithAccount();
    await deleteStore(context, request);
    await purgeStore(context.firestore, store.id);
    expect(await server.readCollection('sellers')).toHaveLength(1);
    await expect(context.auth.getUser(store.owner_id)).resolves.toBeDefined();
  });

  test("keeps another seller's data", async () => {
    const { server, context, request, store } = await createServerWithAccount();
    const otherItem = await server.publishItem(await server.publishStore());
    await deleteStore(context, request);
    await purgeStore(context.firestore, store.id);
    for (const name of ['items', 'media_files']) {
      expect(await server.readCollection(name)).toMatchObject([{ store_id: otherItem.store_id }]);
    }
    expect(await server.readCollection('listings')).toMatchObject([{ id: otherItem.id }]);
  });

  test('starts the deletion job through the store trigger', async () => {
    const { seller, store } = await seedStore();
    const item = await seedListedItem(store);
    await deleteStore(
      createDevServerContext(),
      buildCallableRequest(null, { sellerId: seller.id }),
    );
    const { firestore } = getAdminClient();
    await waitUntil(async () => !(await firestore.doc(`stores/${store.id}`).get()).exists);
    expect((await firestore.doc(`items/${item.id}`).get()).exists).toBe(false);
  });
});

describe('deleteAccount', () => {
  test('removes the sign-in record', async () => {
    const { context, request, store } = await createServerWithAccount();
    await deleteAccount(context, request);
    await expect(context.auth.getUser(store.owner_id)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('can be repeated, and leaves only the ownerless slug and the retired ids', async () => {
    const { server, context, request, store, item } = await createServerWithAccount();
    await deleteAccount(context, request);
    await deleteAccount(context, request);
    await purgeStore(context.firestore, store.id);
    await expectOnlyReservedNames(server, store, item);
  });

  test.each([1, 4, 5, 9, 12])(
    'is completed by maintenance when the job fails at commit %i',
    async (failingCommitNumber) => {
      const { server, context, request, store, item } = await createServerWithAccount();
      await deleteAccount(context, request);
      const { commit } = WriteBatch.prototype;
      let commitCount = 0;
      jest.spyOn(WriteBatch.prototype, 'commit').mockImplementation(function failOnce() {
        commitCount += 1;
        if (commitCount === failingCommitNumber) return Promise.reject(new Error('interrupted'));
        return commit.call(this);
      });
      await expect(purgeStore(context.firestore, store.id)).rejects.toThrow('interrupted');
      await runMaintenance(context, Date.now());
      await expectOnlyReservedNames(server, store, item);
    },
  );

  test('is not undone by late events', async () => {
    const { server, context, request, store, item, drop, report } = await createServerWithAccount();
    const rename = await server.editAsSeller(`stores/${store.id}`, { name: 'Awa Couture' });
    const hiding = await server.editInConsole(`items/${item.id}`, { moderation_status: 'hidden' });
    await deleteAccount(context, request);
    await purgeStore(context.firestore, store.id);
    await handleStoreWritten(context, rename);
    await handleItemWritten(context, drop);
    await handleItemWritten(context, hiding);
    await handleReportCreated(context, report);
    await expectOnlyReservedNames(server, store, item);
  });

  test('lets the number open a new account', async () => {
    const { context, request, store } = await createServerWithAccount();
    await deleteAccount(context, request);
    const seller = await findOrCreateSeller(context, store.whatsapp);
    expect(seller).toEqual({ id: expect.not.stringMatching(store.owner_id), isActive: true });
  });

  test('does not lift a suspension', async () => {
    const { server, context, request, store } = await createServerWithAccount();
    await server.editInConsole(`sellers/${store.owner_id}`, { suspended: true });
    await deleteAccount(context, request);
    expect(await findOrCreateSeller(context, store.whatsapp)).toMatchObject({ isActive: false });
  });
});

test("maintenance purges a store although another store's purge fails", async () => {
  const { server, context, request } = await createServerWithAccount();
  const otherStore = await server.publishStore();
  await deleteStore(context, request);
  await deleteStore(context, buildCallableRequest(null, { sellerId: otherStore.owner_id }));
  jest.spyOn(WriteBatch.prototype, 'commit').mockRejectedValueOnce(new Error('interrupted'));
  await expect(runMaintenance(context, Date.now())).rejects.toThrow('interrupted');
  expect(await server.readCollection('stores')).toHaveLength(1);
});

test('purgeStore leaves a store that is not marked as deleted', async () => {
  const { server, context, store } = await createServerWithAccount();
  const paths = await server.listAllPaths();
  await purgeStore(context.firestore, store.id);
  expect(await server.listAllPaths()).toEqual(paths);
});

test.each([
  ['deleteStore', deleteStore],
  ['deleteAccount', deleteAccount],
])('%s rejects any request without the seller claim', async (_name, handler) => {
  const { server, context, store } = await createServerWithAccount();
  const paths = await server.listAllPaths();
  const auth = fc.constantFrom(undefined, { uid: store.owner_id, token: {} });
  await fc.assert(
    fc.asyncProperty(fc.jsonValue(), auth, (data, caller) =>
      expect(handler(context, { data, auth: caller })).rejects.toMatchObject({
        code: 'unauthenticated',
      }),
    ),
  );
  expect(await server.listAllPaths()).toEqual(paths);
});
