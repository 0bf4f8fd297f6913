import { screen } from '@testing-library/react-native';

import { createAppPhone } from '@/tests/support/appPhone';
import { createJpeg, createUniqueCity, seedSeller, seedStore } from '@/tests/support/fixtures';
import { launchSeller } from '@/tests/support/sellerActions';
import { fill, press } from '@/tests/support/userActions';

async function launchWithoutStore(path) {
  const phone = await createAppPhone({
    city: createUniqueCity(),
    sellerId: (await seedSeller()).id,
  });
  await phone.launch(path);
  return phone;
}

test('a store opened from the Cashier tab returns to the cashier', async () => {
  await launchWithoutStore('/cashier');
  await press('Open a store');

  await fill('Store name', 'Atelier Koné');
  await press('Open my store');

  expect(await screen.findByRole('button', { name: 'New sale' })).toBeOnTheScreen();
});

test('the seller is still signed in after an offline restart', async () => {
  const { phone, store } = await launchSeller('/my-store');
  await screen.findByText(store.name);
  phone.setNetwork('offline');

  await phone.launch('/my-store');

  expect(await screen.findByText(store.name)).toBeOnTheScreen();
});

test('an interrupted restore continues on Retry', async () => {
  const { seller, store, city } = await seedStore();
  const phone = await createAppPhone({ city, sellerId: seller.id });
  phone.setNetwork('offline');
  await phone.launch('/my-store');
  await screen.findByText('Waiting for the network');

  phone.network.setMode('online');
  await press('Retry');

  expect(await screen.findByText(store.name)).toBeOnTheScreen();
});

test('store setup links to the terms', async () => {
  const phone = await launchWithoutStore('/open-store');

  await press('Terms');

  const { publicBaseUrl } = phone.dependencies.config;
  expect(phone.device.openedUrls).toEqual([`${publicBaseUrl}/terms?lang=en`]);
});

test('Settings is reachable without a store', async () => {
  const phone = await createAppPhone({ city: createUniqueCity() });
  await phone.launch('/my-store');

  await press('Settings');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('a logo picked while Android killed the app joins the restored setup form', async () => {
  const phone = await launchWithoutStore('/open-store');
  await fill('Store name', 'Atelier Koné');
  phone.device.pendingPhotos = [await createJpeg()];
  await press('Add a logo');

  await phone.launch('/open-store');

  expect(await screen.findByText('Change the logo')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Atelier Koné')).toBeOnTheScreen();
});

test('Use another phone number returns to sign-in', async () => {
  await launchWithoutStore('/open-store');
  await fill('Store name', 'Atelier Koné');

  await press('Use another phone number');

  expect(await screen.findByText('Your phone number')).toBeOnTheScreen();
});
