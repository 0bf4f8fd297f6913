import { Timestamp } from 'firebase-admin/firestore';

import { createFakeMediaStore } from '@/dev/fakes/fakeMediaStore';
import { cityDocumentSchema } from '@/domain/city';
import { favouriteSchema, noticeSchema } from '@/domain/engagement';
import { listingSchema, publicStoreSchema } from '@/domain/listing';
import { startBuyerSession } from '@/services/buyer/buyerSession';
import { loadPersistedStore } from '@/state/persistedStore';
import { preferencesDefinition } from '@/state/preferences';

import { createIsolatedProject } from '../support/admin';
import { createSellerPhone, startSellerPhone } from '../support/sellerPhone';
import { createPhone } from '../support/simulatedPhone';
import fixture from './formatVersion1.json';

// The fixture is what a released phone and its server hold. Never edit or regenerate it: a new
// format adds a migration and a new fixture. Its outbox has a committed sale whose result is not
// copied yet, then ten unsent changes.

const EXPECTED_CONTENTS = {
  description: 'Couture sur mesure',
  stocks: { 'Robe wax': 5, Savon: 34, 'Sac en raphia': null },
  balances: { 'Yao Kouassi': 21_000, 'Tantie Rose': 7000 },
  entryCount: 7,
  hasUnreadableData: false,
};

function reviveTimestamp([field, value]) {
  return [field, value?.timestamp_ms ? Timestamp.fromMillis(value.timestamp_ms) : value];
}

async function loadFixture() {
  const { projectId, firestore } = createIsolatedProject();
  for (const [path, fields] of Object.entries(fixture.documents)) {
    await firestore.doc(path).set(Object.fromEntries(Object.entries(fields).map(reviveTimestamp)));
  }
  const mediaStore = createFakeMediaStore();
  mediaStore.startFailing();
  const phone = await createPhone({ projectId, mediaStore });
  await phone.signInAsSeller(fixture.seller_id);
  phone.network.setMode('offline');
  for (const [key, value] of Object.entries(fixture.storage)) {
    phone.storage.values.set(key, JSON.stringify(value));
  }
  for (const uri of fixture.files) phone.fileStore.files.set(uri, new Uint8Array([1]));
  return { projectId, phone, mediaStore };
}

async function readContents({ session, getState }) {
  const { store, items, debts, hasUnreadableData } = getState();
  return {
    description: store.description,
    stocks: Object.fromEntries(Object.values(items).map((item) => [item.name, item.stock])),
    balances: Object.fromEntries(
      Object.values(debts).map((debt) => [debt.customer.name, debt.balanceMinor]),
    ),
    entryCount: (await session.loadAllEntries()).length,
    hasUnreadableData,
  };
}

test("the seller's data opens offline with its outbox applied", async () => {
  const sellerPhone = await startSellerPhone((await loadFixture()).phone);
  await sellerPhone.session.syncNow();

  expect(await readContents(sellerPhone)).toEqual(EXPECTED_CONTENTS);
  expect(sellerPhone.getState().pendingChanges).toHaveLength(10);
});

test("the seller's outbox syncs, and a new phone restores the same data", async () => {
  const { projectId, phone, mediaStore } = await loadFixture();
  const sellerPhone = await startSellerPhone(phone);

  mediaStore.stopFailing();
  await sellerPhone.goOnline();

  expect(sellerPhone.getState().pendingChanges).toEqual([]);
  expect(mediaStore.files.size).toBe(1);
  const newPhone = await createSellerPhone(sellerPhone.getState().account, { projectId });
  expect(await readContents(newPhone)).toEqual(EXPECTED_CONTENTS);
});

test("the buyer's favourite, notice and unsent report open", async () => {
  const session = await startBuyerSession((await loadFixture()).phone.context, () => 'fr');
  session.stop();

  const { favourites, notices, reportedItemIds } = session.state.getState();
  expect(Object.values(favourites)).toMatchObject([{ target: { name: 'Robe wax' } }]);
  expect(notices).toMatchObject([{ old_minor: 9000, new_minor: 8000 }]);
  expect(reportedItemIds).toHaveLength(1);
});

test('the preferences open', async () => {
  const { storage } = (await loadFixture()).phone;

  const preferences = await loadPersistedStore(storage, preferencesDefinition);

  expect(preferences.getState()).toMatchObject({ city: { name: 'Abidjan' }, language: 'fr' });
});

test.each([
  ['cities', cityDocumentSchema],
  ['public_stores', publicStoreSchema],
  ['listings', listingSchema],
  ['favourites', favouriteSchema],
  ['notices', noticeSchema],
])('the document in %s is valid', (collectionName, schema) => {
  const [, document] = Object.entries(fixture.documents).find(([path]) =>
    path.startsWith(`${collectionName}/`),
  );

  expect(schema.safeParse(document).error).toBeUndefined();
});
