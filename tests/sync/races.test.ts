import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { buildItemInput, buildSaleInput, getValue } from '../support/sellerPhone';
import { waitUntil } from '../support/waitUntil';
import { importPhoto, isCommit, setUpItem, setUpStore } from './support';

afterEach(() => jest.restoreAllMocks());

test('a commit that completes after a sign-out stores nothing on the phone', async () => {
  const { phoneA } = await setUpStore();
  const { network, storage } = phoneA.phone;
  network.setMode((request) => (isCommit(request) ? 'stalled' : 'online'));
  await getValue(phoneA.session.recordSale(buildSaleInput({})));
  const sync = phoneA.session.syncNow();
  await waitUntil(() => network.requests.some(isCommit));

  await getValue(phoneA.session.signOut({ discardUnsentChanges: true }));
  network.setMode('online');
  await sync;

  expect([...storage.values.keys()]).toEqual([]);
  expect(phoneA.getState()).toMatchObject({ status: 'signed_out', account: null });
});

test('an upload that completes after its item is deleted attaches nothing', async () => {
  const { phoneA, mediaStore, readItem } = await setUpStore();
  let finishUpload;
  const upload = jest
    .spyOn(mediaStore, 'upload')
    .mockReturnValue(new Promise((resolve) => (finishUpload = resolve)));
  const itemId = randomUUID();
  const input = buildItemInput({ photos: [await importPhoto(phoneA)], is_draft: false });
  await getValue(phoneA.session.createItem(itemId, input));
  await waitUntil(() => upload.mock.calls.length > 0);

  await getValue(phoneA.session.deleteItem(itemId));
  finishUpload('fake://photo');
  await phoneA.session.syncNow();

  expect(await readItem(itemId)).toMatchObject({ deleted_at: expect.any(Number), photo_urls: [] });
  expect(phoneA.getState().pendingChanges).toEqual([]);
});

test('a write that is stamped before a pull and commits after it is pulled', async () => {
  const { phoneA, firestore, itemId } = await setUpItem(5);
  const synced_at = Timestamp.fromMillis(Date.now() - 20_000);
  await phoneA.session.syncNow();

  await firestore.doc(`items/${itemId}`).update({ price_minor: 900, synced_at });
  await phoneA.session.syncNow();

  expect(phoneA.getState().items.get(itemId).price_minor).toBe(900);
});
