import { screen } from '@testing-library/react-native';

import { createAppPhone } from '@/tests/support/appPhone';
import { createUniqueCity, seedListedItem, seedStore } from '@/tests/support/fixtures';
import { fill, press } from '@/tests/support/userActions';
import { getAdminClient } from '@/tests/support/admin';
import { waitUntil } from '@/tests/support/waitUntil';

async function launchOfflineAtCityList() {
  const phone = await createAppPhone();
  phone.setNetwork('offline');
  await phone.launch();
  await press(/Côte d.Ivoire/);
  return phone;
}

test("the phone's region is the first country", async () => {
  await (await createAppPhone()).launch();

  const [firstCountry] = await screen.findAllByRole('button');

  expect(firstCountry).toHaveAccessibleName(/Côte d.Ivoire/);
});

test('a country is found by its name in the other language', async () => {
  await (await createAppPhone()).launch();

  await fill('Find your country', 'cameroun');

  expect(await screen.findByRole('button', { name: 'Cameroon' })).toBeOnTheScreen();
});

test('a city chosen offline on first launch is still chosen after a restart', async () => {
  const phone = await launchOfflineAtCityList();
  await press('Bouaké');
  await screen.findByText('Search in Bouaké');

  await phone.launch();

  expect(await screen.findByText('Search in Bouaké')).toBeOnTheScreen();
});

test("on first launch, the system's back button leads from the cities to the countries", async () => {
  const phone = await launchOfflineAtCityList();
  await screen.findByText('Abidjan');

  phone.pressBackButton();

  expect(await screen.findByLabelText('Find your country')).toBeOnTheScreen();
});

test('offline, no city is described as empty', async () => {
  await launchOfflineAtCityList();

  await screen.findByText('Abidjan');

  expect(screen.queryByText('Be the first')).toBeNull();
});

test.each(['abidjan ', 'ABIDJAN'])('"%s" offers only the bundled Abidjan', async (typedName) => {
  await launchOfflineAtCityList();

  await fill('Type your city', typedName);

  expect(await screen.findByRole('button', { name: 'Abidjan' })).toBeOnTheScreen();
  expect(screen.queryByText(/^Use /)).toBeNull();
});

test("a seller's city is listed with its item count, and Home switches to it", async () => {
  const { store, city } = await seedStore({ city: createUniqueCity('TG') });
  await seedListedItem(store, { name: 'Pagne tissé' });
  const cityReference = getAdminClient().firestore.doc(`cities/${city.id}`);
  await waitUntil(async () => (await cityReference.get()).get('item_count') === 1);
  await (await createAppPhone({ city: createUniqueCity('TG') })).launch();

  await press(/^Change city/);
  await press(`${city.name}, 1 item`);

  expect(await screen.findByText('Pagne tissé')).toBeOnTheScreen();
});

test('the app follows a French phone from the first screen', async () => {
  await (await createAppPhone({ language: 'fr' })).launch();

  expect(await screen.findByText(/Où achetez-vous/)).toBeOnTheScreen();
});
