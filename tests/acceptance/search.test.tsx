import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { formatAmount } from '@/domain/money';
import { loadPersistedStore } from '@/state/persistedStore';
import { preferencesDefinition } from '@/state/preferences';
import { getAdminClient } from '@/tests/support/admin';
import { createAppPhone } from '@/tests/support/appPhone';
import { createUniqueCity, seedListedItem, seedStore } from '@/tests/support/fixtures';
import { buildListing, buildPublicStore, writeSearchRecords } from '@/tests/support/searchFixtures';
import { fill, press, waitForAbsence } from '@/tests/support/userActions';
import { waitUntil } from '@/tests/support/waitUntil';

let city;
let otherStore;

beforeAll(async () => {
  let tailor;
  ({ city, store: tailor } = await seedStore({ name: 'Chez Awa', business_type: 'tailor' }));
  ({ store: otherStore } = await seedStore({ city, name: 'Yop Style', business_type: 'shop' }));
  await seedStore({ city, name: 'Koné et fils', business_type: 'mechanic' });
  // One at a time, so that "newest" has a known order.
  for (const [store, name, price_minor, category] of [
    [tailor, 'Chemise à fleurs', 7000, 'fashion'],
    [otherStore, 'Chemise bleue', 4500, 'fashion'],
    [otherStore, 'Chemise sur mesure', 12_000, 'services'],
    [otherStore, 'Samsung Galaxy A15', 90_000, 'phones'],
  ]) {
    await seedListedItem(store, { name, price_minor, category });
  }
});

async function launchSearch(text, options = {}) {
  const phone = await createAppPhone({ city, ...options });
  await phone.launch(`/search?q=${text}`);
  return phone;
}

async function submitSearch(text) {
  await fill(/^Search in/, text);
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
}

function expectCards(expectedNames) {
  return waitFor(() => {
    const names = screen.queryAllByText(/^(Chemise|Samsung) /).map(({ props }) => props.children);
    expect(names).toEqual(expectedNames);
  });
}

const ALL_SHIRTS = ['Chemise sur mesure', 'Chemise bleue', 'Chemise à fleurs'];

test('a buyer searches from Home in English and finds items named in French', async () => {
  const phone = await createAppPhone({ city });
  await phone.launch();

  await press(`Search in ${city.name}`);
  await submitSearch('shirts');

  await expectCards(ALL_SHIRTS);
});

test('text results show the lowest, typical and highest price and what they cover', async () => {
  await launchSearch('chemise');

  await screen.findByText('Among these 3 items from 2 shops');
  expect(screen.getByLabelText(`Lowest, ${formatAmount(4500, 'XOF')}`)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Typical, ${formatAmount(7000, 'XOF')}`)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Highest, ${formatAmount(12_000, 'XOF')}`)).toBeOnTheScreen();
});

test('a case is a result for a phone, but not its lowest price', async () => {
  const { city: phoneCity, store } = await seedStore();
  await seedListedItem(store, { name: 'Coque iPhone 13', price_minor: 2000 });
  for (const price_minor of [250_000, 260_000, 270_000]) {
    await seedListedItem(store, { name: 'iPhone 13 128Go', price_minor });
  }

  await launchSearch('iphone 13', { city: phoneCity });

  await screen.findByText('Coque iPhone 13');
  expect(screen.getByLabelText(`Lowest, ${formatAmount(250_000, 'XOF')}`)).toBeOnTheScreen();
});

test('sort, category and price range combine with the text', async () => {
  await launchSearch('chemise');

  await press('Newest');
  await press('Highest price');
  await press('Category');
  await press('Fashion');
  await expectCards(['Chemise à fleurs', 'Chemise bleue']);
  await press('Price');
  await fill('Maximum price', '5.000');
  await press('Show results');

  await expectCards(['Chemise bleue']);
});

test('a maximum price below the minimum is explained', async () => {
  await launchSearch('chemise');

  await press('Price');
  await fill('Minimum price', '9000');
  await fill('Maximum price', '5000');
  await press('Show results');

  expect(await screen.findByText(/The maximum is below the minimum/)).toBeOnTheScreen();
});

test('Clear filters brings back the results that a filter excluded', async () => {
  await launchSearch('chemise');
  await press('Category');
  await press('Furniture');

  await press('Clear filters');

  await expectCards(ALL_SHIRTS);
});

test('a typo shows the results of its correction, and says so', async () => {
  await launchSearch('samsumg');

  await screen.findByText('Showing results for “samsung”');
  await expectCards(['Samsung Galaxy A15']);
});

test('a trade finds a store that has no item, and opens its page', async () => {
  await launchSearch('mécanicien');

  await press(/^Koné et fils/);

  expect(await screen.findByText('No items online yet')).toBeOnTheScreen();
});

test('a text over the limit is rejected without a request', async () => {
  const phone = await launchSearch('a'.repeat(101));

  await screen.findByText(/100 characters at most/);
  expect(phone.network.requests.filter(({ path }) => path.includes('searchListings'))).toEqual([]);
});

test('a late response does not replace the results of a newer search', async () => {
  const phone = await createAppPhone({ city });
  const isFirstSearch = ({ body }) => body.includes('chemise');
  phone.network.setMode((request) => (isFirstSearch(request) ? 'stalled' : 'online'));
  await phone.launch('/search?q=chemise');
  const firstRequest = await waitUntil(() => phone.network.requests.find(isFirstSearch) ?? null);
  await submitSearch('samsung');
  await expectCards(['Samsung Galaxy A15']);

  phone.network.setMode('online');
  await waitUntil(async () =>
    (await phone.storage.getAllKeys()).some((key) => key.includes('chemise')),
  );

  expect(firstRequest.responseBody.toString()).toContain('Chemise bleue');
  await expectCards(['Samsung Galaxy A15']);
});

test('a recent search opens offline after a restart, with its sort', async () => {
  const phone = await launchSearch('chemise');
  const cheapestFirst = ['Chemise bleue', 'Chemise à fleurs', 'Chemise sur mesure'];
  await press('Newest');
  await press('Lowest price');
  await expectCards(cheapestFirst);

  phone.setNetwork('offline');
  await phone.launch('/search');
  await press('chemise, Lowest price');

  await screen.findByText('Showing saved results');
  await expectCards(cheapestFirst);
});

test('a recent search can be removed', async () => {
  await launchSearch('chemise');
  await expectCards(ALL_SHIRTS);
  await press('Clear the text');

  await press('Remove “chemise” from recent searches');

  await waitForAbsence('Recent searches');
});

test('a failed search offers Retry, and does not claim that nothing was found', async () => {
  const phone = await createAppPhone({ city });
  phone.network.setMode('offline');
  await phone.launch('/search?q=chemise');
  await screen.findByText('No network');
  expect(screen.queryByText('Nothing found')).toBeNull();

  phone.network.setMode('online');
  await press('Retry');

  await expectCards(ALL_SHIRTS);
});

test("a blocked store's items are left out of the results", async () => {
  const phone = await createAppPhone({ city });
  const preferences = await loadPersistedStore(phone.storage, preferencesDefinition);
  preferences.setState({ blockedStores: [{ id: otherStore.id, name: otherStore.name }] });

  await phone.launch('/search?q=chemise');

  await expectCards(['Chemise à fleurs']);
});

test('Item detail lists the same product in other shops, cheapest first', async () => {
  await launchSearch('fleurs');

  await press(/^Chemise à fleurs/);

  await screen.findByText('In other shops');
  await expectCards(['Chemise à fleurs', 'Chemise bleue', 'Chemise sur mesure']);
});

describe('in a city with more than a page of results', () => {
  const largeCity = createUniqueCity();

  beforeAll(() => {
    const createFields = (index) => ({ id: `${largeCity.id}-${index}`, city_id: largeCity.id });
    return writeSearchRecords(getAdminClient().firestore, {
      listings: Array.from({ length: 25 }, (_value, index) => buildListing(createFields(index))),
      stores: Array.from({ length: 8 }, (_value, index) =>
        buildPublicStore({ ...createFields(index), name: `Atelier ${index}` }),
      ),
    });
  });

  test('the price summary grows with the pages loaded', async () => {
    await launchSearch('robe', { city: largeCity });
    await screen.findByText('Among the 20 newest items, from 20 shops');

    fireEvent(screen.getByTestId('listing-grid'), 'endReached');

    expect(await screen.findByText('Among these 25 items from 25 shops')).toBeOnTheScreen();
  });

  test('More shops lists the remaining stores', async () => {
    await launchSearch('atelier', { city: largeCity });

    await press('More shops');

    // A failed toHaveLength would print the elements, which blocks the request for minutes.
    await waitFor(() => expect(screen.getAllByText(/^Atelier \d/).length).toBe(8));
  });
});
