import { fireEvent, screen } from '@testing-library/react-native';

import { LISTING_PAGE_SIZE } from '@/domain/listing';
import { formatAmount } from '@/domain/money';
import { createAppPhone } from '@/tests/support/appPhone';
import {
  readListing,
  seedListedItem,
  seedStore,
  updateSeededRecord,
} from '@/tests/support/fixtures';
import { press, waitForAbsence } from '@/tests/support/userActions';
import { waitUntil } from '@/tests/support/waitUntil';

const SAVED_BANNER = 'Showing saved results';

async function seedCatalogue() {
  const { city, store } = await seedStore({ business_type: 'tailor', district: 'Cocody' });
  const dress = await seedListedItem(store, { name: 'Robe wax', category: 'fashion' });
  await seedListedItem(store, { name: 'Sandales cuir', category: 'shoes' });
  return { city, store, dress };
}

async function launchAtHome(city) {
  const phone = await createAppPhone({ city });
  await phone.launch();
  await screen.findByText('Robe wax');
  return phone;
}

describe('an unchanged catalogue', () => {
  let city;
  beforeAll(async () => ({ city } = await seedCatalogue()));

  test('Home lists the newest item first', async () => {
    await launchAtHome(city);

    const names = screen.getAllByText(/^(Robe wax|Sandales cuir)$/);

    expect(names.map((name) => name.props.children)).toEqual(['Sandales cuir', 'Robe wax']);
  });

  test('the first page of Home takes one Firestore request', async () => {
    const { network } = await launchAtHome(city);

    const requests = network.requests.filter(({ path }) => path.startsWith('/v1/projects/'));

    expect(requests.map(({ path }) => path)).toEqual([expect.stringContaining(':runQuery')]);
  });

  test('a category chip shows only that category', async () => {
    await launchAtHome(city);

    await press('Shoes');

    await waitForAbsence('Robe wax');
    expect(await screen.findByText('Sandales cuir')).toBeOnTheScreen();
  });

  test('an empty category does not call the city empty', async () => {
    await launchAtHome(city);

    await press('Furniture');

    expect(await screen.findByText('Nothing in this category yet')).toBeOnTheScreen();
  });

  test('a second launch shows the saved results before any response', async () => {
    const phone = await launchAtHome(city);

    phone.setNetwork('stalled');
    await phone.launch();

    expect(await screen.findByText('Robe wax')).toBeOnTheScreen();
    expect(screen.getByText(SAVED_BANNER)).toBeOnTheScreen();
  });

  test('a launch without network shows the saved results', async () => {
    const phone = await launchAtHome(city);

    phone.setNetwork('offline');
    await phone.launch();

    expect(await screen.findByText(SAVED_BANNER)).toBeOnTheScreen();
    expect(screen.getByText('Robe wax')).toBeOnTheScreen();
  });

  test('the saved-results banner leaves when the response arrives', async () => {
    const phone = await launchAtHome(city);
    phone.setNetwork('stalled');
    await phone.launch();
    await screen.findByText(SAVED_BANNER);

    phone.setNetwork('online');

    await waitForAbsence(SAVED_BANNER);
    expect(screen.getByText('Robe wax')).toBeOnTheScreen();
  });

  test('a thumbnail that failed offline loads again when the network returns', async () => {
    const phone = await launchAtHome(city);
    phone.setNetwork('offline');
    await phone.launch();
    const [photo] = await screen.findAllByTestId('photo');
    fireEvent(photo, 'error', { nativeEvent: { error: 'offline' } });
    await waitUntil(() => screen.getAllByTestId('photo').length === 1);

    phone.setNetwork('online');

    await waitForAbsence(SAVED_BANNER);
    expect(screen.getAllByTestId('photo')).toHaveLength(2);
  });

  test('Item detail opens from a list before any response', async () => {
    const phone = await launchAtHome(city);
    phone.setNetwork('stalled');

    await press(/^Robe wax/);

    expect(await screen.findByRole('heading', { name: 'Robe wax' })).toBeOnTheScreen();
    expect(screen.getByText('Fashion · Price updated today')).toBeOnTheScreen();
  });

  test("the store card opens the store's page with all its items", async () => {
    await launchAtHome(city);
    await press(/^Robe wax/);

    await press(/^Chez Awa, Tailor · Cocody/);

    expect(await screen.findByRole('heading', { name: 'Chez Awa' })).toBeOnTheScreen();
    expect(await screen.findByText('Sandales cuir')).toBeOnTheScreen();
  });
});

test('pull-to-refresh shows an item published since', async () => {
  const { city, store } = await seedCatalogue();
  await launchAtHome(city);
  await seedListedItem(store, { name: 'Boubou brodé' });

  fireEvent(screen.getByTestId('listing-grid'), 'refresh');

  expect(await screen.findByText('Boubou brodé')).toBeOnTheScreen();
});

test("Item detail replaces the list's price with the current one", async () => {
  const { city, dress } = await seedCatalogue();
  await launchAtHome(city);
  await updateSeededRecord(dress, { price_minor: 7000 });
  await waitUntil(async () => (await readListing(dress.id)).price_minor === 7000);

  await press(/^Robe wax/);

  expect(await screen.findByText(formatAmount(7000, 'XOF'))).toBeOnTheScreen();
});

test('paging reaches every item once, also when all were listed at the same time', async () => {
  const { city, store } = await seedStore();
  const names = Array.from({ length: LISTING_PAGE_SIZE + 3 }, (_value, index) => `Pagne ${index}`);
  await Promise.all(names.map((name) => seedListedItem(store, { name, listed_at: 1000 })));
  await (await createAppPhone({ city })).launch();
  await screen.findAllByText(/^Pagne \d+$/);

  fireEvent(screen.getByTestId('listing-grid'), 'endReached');

  await waitUntil(() => screen.getAllByText(/^Pagne \d+$/).length > LISTING_PAGE_SIZE);
  const shownNames = screen.getAllByText(/^Pagne \d+$/).map((name) => name.props.children);
  expect(shownNames.sort()).toEqual(names.sort());
});

test('a city saved as empty is not called empty while the network is down', async () => {
  const { city } = await seedStore();
  const phone = await createAppPhone({ city });
  await phone.launch();
  await screen.findByText(/^No items here yet/);

  phone.setNetwork('offline');
  await phone.launch();

  expect(await screen.findByText('No network')).toBeOnTheScreen();
});

test('an unknown route offers the way to Home', async () => {
  const { city } = await seedStore();
  await (await createAppPhone({ city })).launch('/no/such/page');

  await press('Go to Home');

  expect(await screen.findByText(`Search in ${city.name}`)).toBeOnTheScreen();
});
