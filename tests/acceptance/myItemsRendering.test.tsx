import { screen, waitFor } from '@testing-library/react-native';

import * as searchWords from '@/domain/searchWords';
import * as photoUris from '@/hooks/seller/usePhotoUri';
import * as itemFilters from '@/features/my-items/itemFilters';
import { createIsolatedProject } from '@/tests/support/admin';
import { createAppPhone } from '@/tests/support/appPhone';
import { seedItem, seedStore } from '@/tests/support/fixtures';
import { launchSeller } from '@/tests/support/sellerActions';
import { fill, press } from '@/tests/support/userActions';

const ITEMS = [{ name: 'Robe', stock: 1 }, { name: 'Jupe' }, { name: 'Jupon' }];

afterEach(() => jest.restoreAllMocks());

function waitForRowCount(rowCount) {
  return waitFor(() =>
    expect(screen.getAllByLabelText(/^More actions for/)).toHaveLength(rowCount),
  );
}

async function launchMyItems() {
  const { items } = await launchSeller('/items', { items: ITEMS });
  await waitForRowCount(ITEMS.length);
  return items;
}

/** Every render of a row calls `usePhotoUri` with its cover. */
function spyOnRowRenders() {
  return jest.spyOn(photoUris, 'usePhotoUri');
}

test('opening the price sheet and typing in it renders no row', async () => {
  await launchMyItems();
  const rowRenders = spyOnRowRenders();

  await press(/^Change the price of Robe/);
  await fill('New price', '4000');

  expect(rowRenders).not.toHaveBeenCalled();
});

test('saving a price renders only its row', async () => {
  const [item] = await launchMyItems();
  await press(/^Change the price of Robe/);
  await fill('New price', '4000');
  const rowRenders = spyOnRowRenders();

  await press('Save');

  await screen.findByLabelText(/^Change the price of Robe, now 4\s000/);
  expect(new Set(rowRenders.mock.calls.flat())).toEqual(new Set(item.photo_urls));
});

test('a keystroke in the search does not split the names again', async () => {
  await launchMyItems();
  await press('Search my items');
  await fill('Search my items', 'jup');
  await waitForRowCount(2);
  const nameSplits = jest.spyOn(searchWords, 'extractNameWords');

  await fill('Search my items', 'jupo');

  await waitForRowCount(1);
  expect(nameSplits).not.toHaveBeenCalledWith('Robe');
});

test('choosing a filter does not count the items again', async () => {
  await launchMyItems();
  const counts = jest.spyOn(itemFilters, 'countItemsByFilter');

  await press('Low stock 1');

  await waitForRowCount(1);
  expect(counts).not.toHaveBeenCalled();
});

test('a store of 3 000 items mounts only the rows near the viewport', async () => {
  const { projectId } = createIsolatedProject();
  const { seller, store, city } = await seedStore({ projectId });
  await Promise.all(
    Array.from({ length: 3000 }, (_value, index) =>
      seedItem(store, { projectId, name: `Coque ${index}`, status: 'draft', photo_urls: [] }),
    ),
  );
  const phone = await createAppPhone({ projectId, city, sellerId: seller.id });

  await phone.launch('/items');

  await screen.findByText(/^All 3\s000$/);
  const rows = await screen.findAllByLabelText(/^More actions for/);
  expect(rows.length).toBeLessThan(100);
});
