import { randomUUID } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import { DAY_MS } from '@/domain/duration';
import { getItemStatus } from '@/domain/item';

import { buildItemInput, buildSaleInput, getValue } from '../support/sellerPhone';
import { waitUntil } from '../support/waitUntil';
import { loseCommitResponses, setUpItem, setUpStore } from './support';

const PHOTO_URL = 'https://etala.example/m/store/photo.jpg';

afterEach(() => jest.restoreAllMocks());

async function setUpOfflinePhones() {
  const setup = await setUpItem(10);
  const phoneB = await setup.addPhone();
  await Promise.all([setup.phoneA.goOffline(), phoneB.goOffline()]);
  return { ...setup, phoneB };
}

async function editAndSync({ session }, itemId, changes) {
  await getValue(session.updateItem(itemId, changes));
  await session.syncNow();
}

async function hideItem({ firestore, itemId, phoneA }) {
  await firestore
    .doc(`items/${itemId}`)
    .update({ moderation_status: 'hidden', synced_at: FieldValue.serverTimestamp() });
  await phoneA.session.syncNow();
}

test('the newest edit of a field wins, whichever phone syncs last', async () => {
  const { phoneA, phoneB, itemId, readItem } = await setUpOfflinePhones();
  await editAndSync(phoneA, itemId, { price_minor: 2000 });
  await editAndSync(phoneB, itemId, { price_minor: 3000 });

  for (const phone of [phoneB, phoneA]) await phone.goOnline();

  expect((await readItem(itemId)).price_minor).toBe(3000);
  expect(phoneA.getState().items.get(itemId).price_minor).toBe(3000);
  expect(phoneA.getState().pendingChanges).toEqual([]);
});

test('edits of different fields on two phones are both kept', async () => {
  const { phoneA, phoneB, itemId, readItem } = await setUpOfflinePhones();
  await editAndSync(phoneA, itemId, { name: 'Savon noir' });
  await editAndSync(phoneB, itemId, { name: 'Savon', price_minor: 3000 });

  for (const phone of [phoneB, phoneA]) await phone.goOnline();

  expect(await readItem(itemId)).toMatchObject({ name: 'Savon noir', price_minor: 3000 });
});

test('an edit made with a clock a year fast does not lock the item', async () => {
  const { phoneA, phoneB, itemId, readItem } = await setUpOfflinePhones();
  const getRealTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + 365 * DAY_MS);
  await editAndSync(phoneA, itemId, { price_minor: 2000 });
  jest.restoreAllMocks();
  await phoneA.goOnline();

  await editAndSync(phoneB, itemId, { price_minor: 3000 });
  await phoneB.goOnline();

  expect((await readItem(itemId)).price_minor).toBe(3000);
});

test("a replayed edit from a fast clock does not override another phone's later edit", async () => {
  const { phoneA, phoneB, itemId, readItem } = await setUpOfflinePhones();
  const getRealTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + 365 * DAY_MS);
  await editAndSync(phoneA, itemId, { price_minor: 2000 });
  jest.restoreAllMocks();
  loseCommitResponses(phoneA);
  await phoneA.session.syncNow();
  phoneA.phone.network.setMode('offline');
  await phoneB.goOnline();
  await editAndSync(phoneB, itemId, { price_minor: 3000 });

  await phoneA.restart();
  await phoneA.goOnline();

  expect((await readItem(itemId)).price_minor).toBe(3000);
});

test('a replayed creation does not bring back an item that another phone deleted', async () => {
  const { phoneA, addPhone, readItem } = await setUpStore();
  const itemId = randomUUID();
  loseCommitResponses(phoneA);
  await getValue(phoneA.session.createItem(itemId, buildItemInput()));
  await waitUntil(() => phoneA.getState().hasSyncFailed);
  phoneA.phone.network.setMode('offline');
  const phoneB = await addPhone();
  await getValue(phoneB.session.deleteItem(itemId));
  await phoneB.session.syncNow();

  await phoneA.goOnline();

  expect((await readItem(itemId)).deleted_at).toEqual(expect.any(Number));
  expect(phoneA.getState().items).toEqual(new Map());
});

test('an item sells out at a stock of 0 and is active again after a restock', async () => {
  const { phoneA, itemId, readItem } = await setUpItem(2);
  await editAndSync(phoneA, itemId, { photos: [PHOTO_URL], is_draft: false });

  await getValue(phoneA.session.recordSale(buildSaleInput({ item_id: itemId, qty: 2 })));
  await phoneA.session.syncNow();
  expect(await readItem(itemId)).toMatchObject({ status: 'sold_out', stock: 0 });

  await getValue(phoneA.session.restockItem(itemId, 6));
  await phoneA.session.syncNow();
  expect(await readItem(itemId)).toMatchObject({ status: 'active', stock: 6 });
});

test('a sale does not write an item whose stock is not tracked', async () => {
  const { phoneA, itemId, readItem } = await setUpItem(null);
  const itemBeforeSale = await readItem(itemId);

  await getValue(phoneA.session.recordSale(buildSaleInput({ item_id: itemId })));
  await phoneA.session.syncNow();

  expect(await readItem(itemId)).toEqual(itemBeforeSale);
});

test('a draft cannot be published without a photo', async () => {
  const { phoneA, itemId } = await setUpItem(null);

  const result = await phoneA.session.updateItem(itemId, { is_draft: false });

  expect(result).toEqual({ errorCode: 'photo_required' });
});

test('editing and restocking a hidden item leaves it hidden', async () => {
  const setup = await setUpItem(2);
  const { phoneA, itemId } = setup;
  await hideItem(setup);

  await getValue(phoneA.session.restockItem(itemId, 1));
  await editAndSync(phoneA, itemId, { photos: [PHOTO_URL], is_draft: false });

  expect(phoneA.getState().pendingChanges).toEqual([]);
  expect(getItemStatus(phoneA.getState().items.get(itemId))).toBe('hidden');
});

test('a review of a hidden item can be requested', async () => {
  const setup = await setUpItem(2);
  await hideItem(setup);

  await getValue(setup.phoneA.session.requestReview(setup.itemId));
  await setup.phoneA.session.syncNow();

  expect((await setup.readItem(setup.itemId)).review_requested_at).toEqual(expect.any(Number));
});

test('discarding a rejected creation also drops the edits of that item', async () => {
  const { phoneA } = await setUpStore();
  const itemId = randomUUID();
  const photos = [`https://${'a'.repeat(3000)}`];
  await getValue(phoneA.session.createItem(itemId, buildItemInput({ photos })));
  await editAndSync(phoneA, itemId, { price_minor: 2000 });
  const [creation, edit] = phoneA.getState().pendingChanges;
  expect([creation.rejectionCode, edit.rejectionCode]).toEqual(['permission_denied', null]);

  await getValue(phoneA.session.discardChange(creation.id));

  expect(phoneA.getState().pendingChanges).toEqual([]);
  expect(phoneA.getState().items).toEqual(new Map());
});

test('a pull that brings nothing new does not refresh the screens', async () => {
  const { phoneA } = await setUpItem(10);
  const { revision } = phoneA.getState();

  await phoneA.session.syncNow();

  expect(phoneA.getState().revision).toBe(revision);
});

test('a change to one item keeps the identity of the others', async () => {
  const { phoneA, itemId: confirmedId } = await setUpItem(10);
  await phoneA.goOffline();
  const [pendingId, editedId] = [randomUUID(), randomUUID()];
  for (const id of [pendingId, editedId]) await phoneA.session.createItem(id, buildItemInput());
  const itemsBefore = phoneA.getState().items;

  await editAndSync(phoneA, editedId, { price_minor: 2000 });

  const { items } = phoneA.getState();
  expect(items.get(confirmedId)).toBe(itemsBefore.get(confirmedId));
  expect(items.get(pendingId)).toBe(itemsBefore.get(pendingId));
});
