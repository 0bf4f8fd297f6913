import { createIsolatedProject } from '@/tests/support/admin';
import { buildListing, buildPublicStore, writeSearchRecords } from '@/tests/support/searchFixtures';

import { searchStoreListings } from './searchStoreListings';

const { firestore } = createIsolatedProject();
const store = buildPublicStore();
const search = { storeId: store.id, text: 'robe wax', cursor: null, pageSize: 2, maxReadCount: 3 };

beforeAll(() =>
  writeSearchRecords(firestore, {
    listings: [
      buildListing({ name: 'Robe wax longue', store }),
      // These share the query's key and do not match it.
      ...['A', 'B', 'C'].map((model) => buildListing({ name: `Robinet wax ${model}`, store })),
      buildListing({ name: 'Robe wax of another store' }),
    ],
  }),
);

test('searchStoreListings stops at maxReadCount with a cursor', async () => {
  const page = await searchStoreListings(firestore, search);
  expect(page).toEqual({ listings: [], cursor: expect.stringMatching(/^[\w-]+$/) });
});

test('searchStoreListings resumes at the cursor and returns only that store', async () => {
  const { cursor } = await searchStoreListings(firestore, search);
  const { listings } = await searchStoreListings(firestore, { ...search, cursor });
  expect(listings.map(({ name }) => name)).toEqual(['Robe wax longue']);
});
