import { getAdminClient } from '../support/admin';
import { readListing, seedListedItem, seedStore } from '../support/fixtures';
import { waitUntil } from '../support/waitUntil';

// Each test makes an edit or runs a query of docs/moderation.md, with the real triggers.

const { firestore } = getAdminClient();

async function seedModeratedItem() {
  const { seller, store } = await seedStore();
  const item = await seedListedItem(store);
  const itemReference = firestore.doc(`items/${item.id}`);
  return { seller, store, item, itemReference };
}

async function seedItemAwaitingReview() {
  const seeded = await seedModeratedItem();
  const { item, itemReference } = seeded;
  for (const device_id of ['a', 'b', 'c'].map((name) => `${name}-${item.id}`)) {
    const report = { device_id, item_id: item.id, reason: 'scam', created_at: Date.now() };
    await firestore.doc(`reports/${device_id}_${item.id}`).set(report);
  }
  await waitUntil(async () => (await readListing(item.id)) === null);
  await itemReference.update({ review_requested_at: Date.now(), synced_at: new Date() });
  return seeded;
}

/** Edits the item and resolves to its data once the trigger has advanced `synced_at`. */
async function editAndAwaitSync(itemReference, fields) {
  const previousSyncedAt = (await itemReference.get()).get('synced_at');
  await itemReference.update(fields);
  return waitUntil(async () => {
    const item = (await itemReference.get()).data();
    return !item.synced_at.isEqual(previousSyncedAt) && item;
  });
}

async function listIds(query) {
  return (await query.get()).docs.map(({ id }) => id);
}

async function readVisibility({ store, item }) {
  return {
    isListed: (await readListing(item.id)) !== null,
    isSearchable: (await firestore.doc(`search_entries/${item.id}`).get()).exists,
    isStorePublic: (await firestore.doc(`public_stores/${store.id}`).get()).exists,
    cityItemCount: (await firestore.doc(`cities/${store.city_id}`).get()).get('item_count'),
  };
}

function waitForVisibility(seeded, expected) {
  return waitUntil(async () => expect(await readVisibility(seeded)).toMatchObject(expected));
}

test('the review queries find a hidden item and its reports', async () => {
  const { item } = await seedItemAwaitingReview();
  const items = firestore.collection('items');
  expect(await listIds(items.where('moderation_status', '==', 'hidden'))).toContain(item.id);
  expect(await listIds(items.where('review_requested_at', '>', 0))).toContain(item.id);
  const reports = firestore.collection('reports').where('item_id', '==', item.id);
  expect(await listIds(reports)).toHaveLength(3);
});

test('moderation_status "visible" restores an item and ends its review', async () => {
  const seeded = await seedItemAwaitingReview();
  const item = await editAndAwaitSync(seeded.itemReference, { moderation_status: 'visible' });
  expect(item).toMatchObject({ moderation_reason: null, review_requested_at: null });
  await waitForVisibility(seeded, { isListed: true, isSearchable: true, cityItemCount: 1 });
});

test('review_requested_at null declines a review and keeps the item hidden', async () => {
  const { itemReference } = await seedItemAwaitingReview();
  expect(await editAndAwaitSync(itemReference, { review_requested_at: null })).toMatchObject({
    moderation_status: 'hidden',
    moderation_reason: 'scam',
  });
});

test.each(['hidden', 'Hiden '])('moderation_status "%s" hides an item', async (typedStatus) => {
  const seeded = await seedModeratedItem();
  const item = await editAndAwaitSync(seeded.itemReference, { moderation_status: typedStatus });
  expect(item).toMatchObject({ moderation_status: 'hidden', moderation_reason: null });
  await waitForVisibility(seeded, { isListed: false, isSearchable: false, cityItemCount: 0 });
});

test('moderation_status "Visible " restores an item', async () => {
  const seeded = await seedItemAwaitingReview();
  await editAndAwaitSync(seeded.itemReference, { moderation_status: 'Visible ' });
  await waitForVisibility(seeded, { isListed: true, cityItemCount: 1 });
});

test("suspended true removes the seller's store and listings from view", async () => {
  const seeded = await seedModeratedItem();
  await firestore.doc(`sellers/${seeded.seller.id}`).update({ suspended: true });
  await waitForVisibility(seeded, {
    isListed: false,
    isSearchable: false,
    isStorePublic: false,
    cityItemCount: 0,
  });
});

test('suspended false brings them back', async () => {
  const seeded = await seedModeratedItem();
  const sellerReference = firestore.doc(`sellers/${seeded.seller.id}`);
  await sellerReference.update({ suspended: true });
  await waitForVisibility(seeded, { isListed: false, cityItemCount: 0 });
  await sellerReference.update({ suspended: false });
  await waitForVisibility(seeded, { isListed: true, isStorePublic: true, cityItemCount: 1 });
});
