import { screen } from '@testing-library/react-native';

import { COLLECTIONS } from '@/domain/collections';
import { getAdminClient } from '@/tests/support/admin';
import { createAppPhone } from '@/tests/support/appPhone';
import { createUniqueCity } from '@/tests/support/fixtures';
import { fillItemForm, launchSeller, waitForStoredItem } from '@/tests/support/sellerActions';
import { fill, press } from '@/tests/support/userActions';
import { waitUntil } from '@/tests/support/waitUntil';

const EMPTY_CITY_MESSAGE = 'No items here yet — be the first to publish';

test('acceptance 1: a fresh install in a city with no items invites the user to open a store', async () => {
  const city = createUniqueCity();
  const phone = await createAppPhone();
  await phone.launch();

  await press(/Côte d.Ivoire/);
  await fill('Type your city', city.name);
  await press(`Use “${city.name}”`);

  expect(await screen.findByText(EMPTY_CITY_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open a store' })).toBeOnTheScreen();
});

test('Home does not call a city empty when its request failed', async () => {
  const phone = await createAppPhone({ city: createUniqueCity() });
  phone.setNetwork('offline');
  await phone.launch();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText(EMPTY_CITY_MESSAGE)).toBeNull();
});

test('Home loads by itself when the network returns', async () => {
  const phone = await createAppPhone({ city: createUniqueCity() });
  phone.setNetwork('offline');
  await phone.launch();
  await screen.findByRole('button', { name: 'Retry' });

  phone.setNetwork('online');

  expect(await screen.findByText(EMPTY_CITY_MESSAGE)).toBeOnTheScreen();
});

test('Home shows the first item of the city to the seller who just published it', async () => {
  const { store } = await launchSeller('/');
  await press('Add an item');
  await fillItemForm('Robe fleurie');
  await press('Publish');
  const item = await waitForStoredItem(store, { status: 'active' });
  const listing = getAdminClient().firestore.collection(COLLECTIONS.listings).doc(item.id);
  await waitUntil(async () => (await listing.get()).exists);

  await press('Back');

  expect(await screen.findByRole('button', { name: /^Robe fleurie, 5 000 F/ })).toBeOnTheScreen();
});
