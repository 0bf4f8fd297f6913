import { randomUUID } from 'node:crypto';

import { WriteBatch } from 'firebase-admin/firestore';

import indexFile from '@/firestore.indexes.json';
import { deleteSellerStore } from '@/functions/src/deletion/requestDeletion';
import { MAX_SEARCH_KEY_COUNT } from '@/functions/src/projection/commitSize';
import { projectCatalogue } from '@/functions/src/projection/projectStore';
import { handleSellerWritten } from '@/functions/src/triggers/sellerWritten';

import { createServerWithListing } from './testServer';

// The emulator accepts a commit of any size, so these tests estimate it.

const MAX_COMMIT_BYTES = 10 * 1024 * 1024;
const MAX_INDEX_ENTRY_BYTES = 250;
const SEARCH_INDEX_COUNT = indexFile.indexes.filter(
  ({ collectionGroup }) => collectionGroup === 'search_entries',
).length;
/** A move to another city removes each index entry and adds another. */
const MAX_ENTRY_CHANGE_BYTES =
  2 * MAX_SEARCH_KEY_COUNT * SEARCH_INDEX_COUNT * MAX_INDEX_ENTRY_BYTES;
const ITEM_COUNT = 20;

async function createServerWithCatalogue() {
  const { server, store, item } = await createServerWithListing();
  const document = await server.readDocument(`items/${item.id}`);
  const batch = server.firestore.batch();
  for (let index = 1; index < ITEM_COUNT; index += 1) {
    const id = randomUUID();
    batch.set(server.firestore.doc(`items/${id}`), { ...document, id });
  }
  await batch.commit();
  await projectCatalogue(server.context, store.id, []);
  return { server, store };
}

/** Returns the largest number of search entries that one commit of `action` deletes. */
async function measureLargestCommit(action) {
  const { mock } = jest.spyOn(WriteBatch.prototype, 'delete');
  await action();
  const batches = mock.contexts.filter(
    (_batch, index) => mock.calls[index][0].parent.id === 'search_entries',
  );
  expect(batches.length).toBeGreaterThanOrEqual(ITEM_COUNT);
  return Math.max(...batches.map((batch) => batches.filter((other) => other === batch).length));
}

afterEach(() => jest.restoreAllMocks());

test("each commit of a store's deletion fits in 10 MiB", async () => {
  const { server, store } = await createServerWithCatalogue();
  const entryCount = await measureLargestCommit(() =>
    deleteSellerStore(server.context, store.owner_id),
  );
  expect(entryCount * MAX_ENTRY_CHANGE_BYTES).toBeLessThan(MAX_COMMIT_BYTES);
});

test('each commit of a suspension fits in 10 MiB', async () => {
  const { server, store } = await createServerWithCatalogue();
  const event = await server.editInConsole(`sellers/${store.owner_id}`, { suspended: true });
  const entryCount = await measureLargestCommit(() => handleSellerWritten(server.context, event));
  expect(entryCount * MAX_ENTRY_CHANGE_BYTES).toBeLessThan(MAX_COMMIT_BYTES);
});

test('a name of 40 distinct words gets no more keys than a commit allows', async () => {
  const { server, item } = await createServerWithListing();
  const name = [...'abcdefghijklmnopqrstuvwxyzαβγδεζηθικλμνξ'].join(' ');
  await server.updateItem(item, { name });
  const entry = await server.readDocument(`search_entries/${item.id}`);
  expect(entry.search_keys).toHaveLength(MAX_SEARCH_KEY_COUNT);
});
