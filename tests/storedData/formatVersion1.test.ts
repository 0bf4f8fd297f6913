import { Timestamp } from 'firebase-admin/firestore';

import { createFakeMediaStore } from '@/dev/fakes/fakeMediaStore';
import { cityDocumentSchema } from '@/domain/city';
import { deriveCustomerId } from '@/domain/customer';
import { favouriteSchema, noticeSchema } from '@/domain/engagement';
import { listingSchema, publicStoreSchema } from '@/domain/listing';
import { getCartDefinition } from '@/features/cashier/sale/cartStore';
import { itemFormStateSchema } from '@/features/item-form/itemFormState';
import { editedStoreStateSchema } from '@/features/store-setup/storeFormState';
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

const STORE_ID = '4363eaf2-ef4a-4e81-8567-d1b954faa98e';
const CUSTOMER_IDS = {
  yao: 'a18e349d-4cd8-5b06-9f4e-d7cec210aa5b',
  rose: '24d9fb29-bd67-5572-aef5-f7e0780e2c07',
};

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
    stocks: Object.fromEntries([...items.values()].map((item) => [item.name, item.stock])),
    balances: Object.fromEntries(
      [...debts.values()].map((debt) => [debt.customer.name, debt.balanceMinor]),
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

test("a customer's statement names what was sold", async () => {
  const { session } = await startSellerPhone((await loadFixture()).phone);

  const { entries } = await session.loadStatement(CUSTOMER_IDS.yao);

  expect(entries.at(-1).line_summary).toMatchObject({ label: 'Robe wax' });
});

test.each([
  ['number', { name: 'Yao', phone: '+2250707654321' }, CUSTOMER_IDS.yao],
  ['name', { name: 'Tantie Rose', phone: null }, CUSTOMER_IDS.rose],
])("a stored customer's %s still derives the same id", (_field, customer, expectedId) => {
  expect(deriveCustomerId(fixture.seller_id, customer)).toBe(expectedId);
});

test('the unfinished sale opens', async () => {
  const { storage } = (await loadFixture()).phone;
  const definition = getCartDefinition({ id: STORE_ID, owner_id: fixture.seller_id });

  const cart = await loadPersistedStore(storage, definition);

  expect(cart.getState()).toMatchObject({ lines: [{ label: 'Robe wax' }], amountText: '3 000' });
});

test.each([
  [`item-forms/${STORE_ID}`, itemFormStateSchema],
  ['store-forms/edited', editedStoreStateSchema],
])('the unfinished form in %s is valid', (key, schema) => {
  const [form] = Object.values(fixture.storage[`account/${fixture.seller_id}/${key}`].state);

  expect(schema.safeParse(form).error).toBeUndefined();
});

test("the buyer's choice to turn alerts off opens", async () => {
  const session = await startBuyerSession((await loadFixture()).phone.context, () => 'fr');
  session.stop();

  expect(session.priceAlerts.state.getState().choice).toBe('off');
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
