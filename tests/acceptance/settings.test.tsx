import { screen } from '@testing-library/react-native';

import { createAppPhone } from '@/tests/support/appPhone';
import { saveItemOnNewPhone, seedStoreWithItem } from '@/tests/support/buyerActions';
import { listDeviceDocuments } from '@/tests/support/buyerFixtures';
import { createUniqueCity } from '@/tests/support/fixtures';
import { press } from '@/tests/support/userActions';
import { waitUntil } from '@/tests/support/waitUntil';

async function launchSettings() {
  const phone = await createAppPhone({ city: createUniqueCity() });
  await phone.launch('/favourites');
  await press('Settings');
  return phone;
}

async function launchSettingsWithAlerts() {
  const { city, item } = await seedStoreWithItem();
  const phone = await saveItemOnNewPhone(city, item);
  await phone.launch('/settings');
  return phone;
}

function waitForDeviceRecord(phone, expectedFields) {
  return waitUntil(async () =>
    expect(await listDeviceDocuments(phone, 'devices')).toMatchObject([expectedFields]),
  );
}

test('the city is changed from Settings', async () => {
  await launchSettings();

  await press(/^City/);
  await press(/^Bouaké/);

  expect(await screen.findByRole('button', { name: 'City, Bouaké' })).toBeOnTheScreen();
});

test('the chosen language survives a restart', async () => {
  const phone = await launchSettings();
  await press(/^Language/);
  await press('Français');
  await screen.findByText('Paramètres');

  await phone.launch('/settings');

  expect(await screen.findByText('Paramètres')).toBeOnTheScreen();
});

test('the chosen language becomes the language of pushes', async () => {
  const phone = await launchSettingsWithAlerts();

  await press(/^Language/);
  await press('Français');

  await waitForDeviceRecord(phone, { language: 'fr', push_token: phone.push.token });
});

test('turning price alerts off removes the push token', async () => {
  const phone = await launchSettingsWithAlerts();
  await screen.findByRole('switch', { name: 'Price alerts', checked: true });

  await press('Price alerts');

  await waitForDeviceRecord(phone, { push_token: null });
});

test("price alerts turn on when the user returns from allowing them in the phone's settings", async () => {
  const phone = await createAppPhone({ city: createUniqueCity() });
  phone.push.permission = 'blocked';
  await phone.launch('/settings');
  await screen.findByText(/^Blocked by your phone/);
  await press('Price alerts');

  phone.push.permission = 'granted';
  phone.returnToForeground();

  expect(await screen.findByRole('switch', { name: 'Price alerts', checked: true })).toBeTruthy();
});

test.each([
  ['Terms of use', 'terms'],
  ['Privacy policy', 'privacy'],
])("%s opens its web page in the app's language", async (label, path) => {
  const phone = await launchSettings();

  await press(label);

  const { publicBaseUrl } = phone.dependencies.config;
  expect(phone.device.openedUrls).toEqual([`${publicBaseUrl}/${path}?lang=en`]);
});

test('Contact support writes to the configured address', async () => {
  const phone = await launchSettings();

  await press(/^Contact support/);

  expect(phone.device.openedUrls).toEqual([`mailto:${phone.dependencies.config.supportEmail}`]);
});

test('the data credits name GeoNames and its licence', async () => {
  await launchSettings();

  await press('Data credits');

  expect(await screen.findByText(/GeoNames, CC BY 4.0/)).toBeOnTheScreen();
});

test('a buyer sees no account section', async () => {
  await launchSettings();

  await screen.findByText('Preferences');

  expect(screen.queryByText('Your account')).toBeNull();
});
