import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@/domain/duration';
import { getItemPhotos } from '@/domain/item';
import { MediaRejectedError } from '@/domain/media';

import { buildItemInput, buildSaleInput, getValue } from '../support/sellerPhone';
import { waitUntil } from '../support/waitUntil';
import { importPhoto, setUpStore } from './support';

afterEach(() => jest.restoreAllMocks());

async function publishItem(phone, photoCount = 1) {
  const photos = [];
  while (photos.length < photoCount) photos.push(await importPhoto(phone));
  const itemId = randomUUID();
  await getValue(phone.session.createItem(itemId, buildItemInput({ photos, is_draft: false })));
  return { itemId, photos };
}

test('an item is pending_upload while its upload fails, and then active', async () => {
  const { phoneA, mediaStore, readItem } = await setUpStore();
  mediaStore.startFailing();
  const { itemId } = await publishItem(phoneA);
  await phoneA.session.syncNow();
  expect((await readItem(itemId)).status).toBe('pending_upload');
  expect(phoneA.getState().pendingChanges).toMatchObject([{ type: 'upload_photo', itemId }]);

  mediaStore.stopFailing();
  await phoneA.session.syncNow();

  expect((await readItem(itemId)).status).toBe('active');
  expect(phoneA.getState().pendingChanges).toEqual([]);
});

test('an item added offline displays its local file, also after a restart', async () => {
  const { phoneA, mediaStore } = await setUpStore();
  await phoneA.goOffline();
  mediaStore.startFailing();
  const { itemId } = await publishItem(phoneA);

  await phoneA.restart();

  const item = phoneA.getState().items.get(itemId);
  expect(item.status).toBe('pending_upload');
  const uris = getItemPhotos(item).map(phoneA.session.getPhotoUri);
  expect(uris).toEqual([...phoneA.phone.fileStore.files.keys()]);
});

test('photos keep their order, and their files are deleted after the upload', async () => {
  const { phoneA, readItem } = await setUpStore();

  const { itemId, photos } = await publishItem(phoneA, 3);
  await phoneA.session.syncNow();

  const urls = photos.map(phoneA.session.getPhotoUri);
  expect(await readItem(itemId)).toMatchObject({ photo_urls: urls, pending_photos: null });
  expect(phoneA.phone.fileStore.files.size).toBe(0);
});

test('a slow upload does not delay a sale', async () => {
  const { phoneA, mediaStore, readRecords } = await setUpStore();
  let finishUpload;
  const upload = new Promise((resolve) => (finishUpload = resolve));
  jest.spyOn(mediaStore, 'upload').mockReturnValue(upload);
  const { itemId } = await publishItem(phoneA);

  await getValue(phoneA.session.recordSale(buildSaleInput({ item_id: itemId })));

  await waitUntil(async () => (await readRecords('sales')).length === 1);
  expect(phoneA.getState().items.get(itemId).status).toBe('pending_upload');
  finishUpload('fake://photo');
});

test('a photo is uploaded once, across a restart, an edit and a sale', async () => {
  const { phoneA, mediaStore, readItem } = await setUpStore();
  const upload = jest.spyOn(mediaStore, 'upload');
  await phoneA.goOffline();
  const { itemId, photos } = await publishItem(phoneA);
  await phoneA.session.syncNow();
  await phoneA.restart();

  // A form that was opened before the upload still holds the local reference.
  await getValue(phoneA.session.updateItem(itemId, { photos, price_minor: 900 }));
  await getValue(phoneA.session.recordSale(buildSaleInput({ item_id: itemId })));
  await phoneA.goOnline();

  expect(upload).toHaveBeenCalledTimes(1);
  expect(await readItem(itemId)).toMatchObject({ status: 'active', pending_photos: null });
});

test('an active item keeps its old photo until the replacement is uploaded', async () => {
  const { phoneA, mediaStore, readItem } = await setUpStore();
  const { itemId } = await publishItem(phoneA);
  await phoneA.session.syncNow();
  const { photo_urls } = await readItem(itemId);
  mediaStore.startFailing();

  await getValue(phoneA.session.updateItem(itemId, { photos: [await importPhoto(phoneA)] }));
  await phoneA.session.syncNow();

  expect(await readItem(itemId)).toMatchObject({ status: 'active', photo_urls });
});

test('deleting an item drops its waiting upload', async () => {
  const { phoneA, mediaStore } = await setUpStore();
  mediaStore.startFailing();
  const { itemId } = await publishItem(phoneA);
  await getValue(phoneA.session.deleteItem(itemId));
  await phoneA.session.syncNow();

  mediaStore.stopFailing();
  await phoneA.session.syncNow();

  expect(mediaStore.files.size).toBe(0);
  expect(phoneA.getState()).toMatchObject({ pendingChanges: [], hasSyncFailed: false });
});

test("discarding an item's only photo after its rejection leaves a draft", async () => {
  const { phoneA, mediaStore, readItem } = await setUpStore();
  mediaStore.startFailing(new MediaRejectedError('not_an_image', 'body is not a JPEG'));
  const { itemId } = await publishItem(phoneA);
  await phoneA.session.syncNow();
  const [change] = phoneA.getState().pendingChanges;
  expect(change).toMatchObject({ type: 'upload_photo', rejectionCode: 'photo_rejected' });

  await getValue(phoneA.session.discardChange(change.id));
  await phoneA.session.syncNow();

  expect(await readItem(itemId)).toMatchObject({ status: 'draft', pending_photos: null });
  expect(phoneA.getState().pendingChanges).toEqual([]);
});

test('another phone neither displays nor waits for a photo that it does not hold', async () => {
  const { phoneA, addPhone, mediaStore } = await setUpStore();
  mediaStore.startFailing();
  const { photos } = await publishItem(phoneA);
  await phoneA.session.syncNow();

  const phoneB = await addPhone();

  expect(phoneB.session.getPhotoUri(photos[0])).toBeNull();
  expect(phoneB.getState().pendingChanges).toEqual([]);
});

test('a photo that no item uses is deleted after 30 days', async () => {
  const { phoneA } = await setUpStore();
  await importPhoto(phoneA);
  await phoneA.goOffline();
  expect(phoneA.phone.fileStore.files.size).toBe(1);

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 31 * DAY_MS);
  await phoneA.session.syncNow();

  expect(phoneA.phone.fileStore.files.size).toBe(0);
});
