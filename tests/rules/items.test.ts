import { randomUUID } from 'node:crypto';

import { deleteField, serverTimestamp, Timestamp } from 'firebase/firestore';

import { itemInputSchema } from '@/domain/item';
import * as limits from '@/domain/limits';
import { CATEGORIES } from '@/domain/taxonomy';

import {
  buildTextBound,
  createPurgedStore,
  expectAllowed,
  expectDenied,
  OUTSIDERS,
  REVOCATIONS,
  setUpRules,
} from './sellerFixture';

let rules;
beforeAll(async () => (rules = await setUpRules()));

function createItem(client, fields = {}, store = rules.store) {
  const item = {
    id: randomUUID(),
    store_id: store.id,
    owner_id: store.owner_id,
    currency: store.currency,
    name: 'Robe wax',
    price_minor: 5000,
    category: null,
    description: null,
    barcode: null,
    photo_urls: ['https://etala.example/m/a/b.jpg'],
    pending_photos: null,
    stock: null,
    low_stock_threshold: 3,
    status: 'active',
    created_at: 1,
    updated_at: 1,
    field_updated_at: {},
    deleted_at: null,
    review_requested_at: null,
    synced_at: serverTimestamp(),
    ...fields,
  };
  const path = `items/${item.id}`;
  return client
    .doc(path)
    .set(item)
    .then(() => path);
}

function updateItem(client, path, fields) {
  return client.doc(path).update({ synced_at: serverTimestamp(), ...fields });
}

function listItems(client) {
  return client.collection('items').where('owner_id', '==', rules.store.owner_id).get();
}

test('the owner can create, read, list and update an item', async () => {
  const path = await createItem(rules.owner);

  await expectAllowed(rules.owner.doc(path).get());
  await expectAllowed(listItems(rules.owner));
  await expectAllowed(updateItem(rules.owner, path, { price_minor: 4000 }));
});

test('a seller can read a missing item, as a transaction does before creating it', async () => {
  await expectAllowed(rules.owner.doc(`items/${randomUUID()}`).get());
});

test.each(OUTSIDERS)("%s has no access to the owner's items", async (caller) => {
  const path = await createItem(rules.owner);

  await expectDenied(rules[caller].doc(path).get());
  await expectDenied(listItems(rules[caller]));
  await expectDenied(createItem(rules[caller]));
  await expectDenied(updateItem(rules[caller], path, { price_minor: 1 }));
  await expectDenied(rules[caller].doc(path).delete());
});

test("a seller cannot add an item of their own to another's store", async () => {
  await expectDenied(createItem(rules.otherSeller, { owner_id: rules.otherStore.owner_id }));
});

test("an item cannot take the id, and so the link, of a deleted store's item", async () => {
  const { item } = await createPurgedStore(rules);

  await expectDenied(createItem(rules.owner, { id: item.id }));
});

test.each(REVOCATIONS)('a seller who is %s cannot write an item', async (_name, revoke) => {
  const { owner, admin, store } = await setUpRules();
  const path = await createItem(owner, {}, store);

  await revoke(admin, store.owner_id);

  await expectDenied(createItem(owner, {}, store));
  await expectDenied(updateItem(owner, path, { price_minor: 1 }));
});

test.each([
  ['moderation_status', 'visible'],
  ['moderation_reason', 'scam'],
  ['listed_at', 1],
  ['unknown_field', true],
])('the owner cannot write the field %s', async (field, value) => {
  await expectDenied(createItem(rules.owner, { [field]: value }));
  await expectDenied(updateItem(rules.owner, await createItem(rules.owner), { [field]: value }));
});

test('the owner can edit a hidden item but not replace it to drop its status', async () => {
  const path = await createItem(rules.owner);
  await rules.admin.doc(path).update({ moderation_status: 'hidden' });

  await expectAllowed(updateItem(rules.owner, path, { stock: 4 }));
  await expectDenied(createItem(rules.owner, { id: path.split('/')[1] }));
});

test.each([
  ['setting its status to visible', 'visible'],
  ['removing its status', deleteField()],
])('the owner cannot unhide an item by %s', async (_name, moderation_status) => {
  const path = await createItem(rules.owner);
  await rules.admin.doc(path).update({ moderation_status: 'hidden' });

  await expectDenied(updateItem(rules.owner, path, { moderation_status }));
});

test.each([
  ['id', 'other'],
  ['store_id', 'other'],
  ['owner_id', 'other'],
  ['currency', 'NGN'],
  ['created_at', 2],
])('the field %s never changes', async (field, value) => {
  await expectDenied(updateItem(rules.owner, await createItem(rules.owner), { [field]: value }));
});

test.each([
  ["another currency than the store's", { currency: 'NGN' }],
  ['a client time as synced_at', { synced_at: Timestamp.fromMillis(1) }],
  ['the derived status hidden', { status: 'hidden' }],
  ['the status active and no photo', { photo_urls: [] }],
  ['a fractional price', { price_minor: 10.5 }],
  ['an unknown category', { category: 'weapons' }],
  ['a name of 100 000 characters', { name: 'a'.repeat(100_000) }],
  ['a price far above the limit', { price_minor: Number.MAX_SAFE_INTEGER }],
  ['an infinite stock', { stock: Infinity }],
  ['1 000 photos', { photo_urls: Array(1000).fill('a') }],
  ['a long text as an edit time', { field_updated_at: { name: 'a'.repeat(1000) } }],
  ['a map as an edit time', { field_updated_at: { name: { text: 'a' } } }],
  ['a list as an edit time', { field_updated_at: { name: ['a'] } }],
  ['an edit time under a long key', { field_updated_at: { ['a'.repeat(1000)]: 1 } }],
])('an item with %s is denied', async (_name, fields) => {
  await expectDenied(createItem(rules.owner, fields));
});

test('an edit time for every editable field is allowed', async () => {
  const editTimes = Object.keys(itemInputSchema.shape).map((field) => [field, Date.now()]);

  await expectAllowed(createItem(rules.owner, { field_updated_at: Object.fromEntries(editTimes) }));
});

test('every category is allowed', async () => {
  for (const category of CATEGORIES) await expectAllowed(createItem(rules.owner, { category }));
});

const buildPhotoList = (photoCount) => Array(photoCount).fill('https://etala.example/m/a/b.jpg');

test.each([
  ['name', 'a'.repeat(limits.MIN_ITEM_NAME_LENGTH), 'a'.repeat(limits.MIN_ITEM_NAME_LENGTH - 1)],
  buildTextBound('name', limits.MAX_NAME_LENGTH),
  buildTextBound('description', limits.MAX_DESCRIPTION_LENGTH),
  buildTextBound('barcode', limits.MAX_BARCODE_LENGTH),
  ['price_minor', 1, 0],
  ['price_minor', limits.MAX_AMOUNT_MINOR, limits.MAX_AMOUNT_MINOR + 1],
  ['stock', 0, -1],
  ['stock', limits.MAX_STOCK, limits.MAX_STOCK + 1],
  ['low_stock_threshold', limits.MAX_STOCK, limits.MAX_STOCK + 1],
  [
    'photo_urls',
    buildPhotoList(limits.MAX_PHOTO_COUNT),
    buildPhotoList(limits.MAX_PHOTO_COUNT + 1),
  ],
  [
    'pending_photos',
    buildPhotoList(limits.MAX_PHOTO_COUNT),
    buildPhotoList(limits.MAX_PHOTO_COUNT + 1),
  ],
])('a bound of %s equals that of the domain', async (field, validValue, invalidValue) => {
  await expectAllowed(createItem(rules.owner, { [field]: validValue }));
  await expectDenied(createItem(rules.owner, { [field]: invalidValue }));
});

test('the owner deletes an item only by a tombstone, which is final', async () => {
  const path = await createItem(rules.owner);

  await expectDenied(rules.owner.doc(path).delete());
  await expectAllowed(updateItem(rules.owner, path, { deleted_at: 2 }));
  await expectDenied(updateItem(rules.owner, path, { deleted_at: null }));
});
