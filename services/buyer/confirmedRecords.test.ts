import { createSavedFavourite } from '@/domain/savedFavourite';
import { createMemoryStorage } from '@/tests/support/memoryStorage';
import { buildListing } from '@/tests/support/searchFixtures';

import { loadConfirmedRecords } from './confirmedRecords';

async function saveFavourite(storage, id) {
  const favourite = createSavedFavourite(buildListing({ id }), 0);
  const { update } = await loadConfirmedRecords(storage);
  await update(({ favourites }) => ({ favourites: { ...favourites, [id]: favourite } }));
}

async function loadFavouriteIds(storage) {
  return Object.keys((await loadConfirmedRecords(storage)).state.getState().favourites);
}

test("favourites load without listing the keys, which include a seller's whole history", async () => {
  const storage = createMemoryStorage();
  const getAllKeys = jest.spyOn(storage, 'getAllKeys');
  await saveFavourite(storage, 'robe');
  await saveFavourite(storage, 'savon');

  expect(await loadFavouriteIds(storage)).toEqual(['robe', 'savon']);
  expect(getAllKeys).not.toHaveBeenCalled();
});

test('a removed favourite does not load', async () => {
  const storage = createMemoryStorage();
  await saveFavourite(storage, 'robe');

  await (await loadConfirmedRecords(storage)).update(() => ({ favourites: {} }));

  expect(await loadFavouriteIds(storage)).toEqual([]);
});

test('an unreadable list of ids loses no favourite', async () => {
  const storage = createMemoryStorage();
  await saveFavourite(storage, 'robe');

  storage.values.set('buyer/favourite-ids', '{"version":1,"value":');

  expect(await loadFavouriteIds(storage)).toEqual(['robe']);
});
