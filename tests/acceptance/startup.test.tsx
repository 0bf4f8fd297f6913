import { screen } from '@testing-library/react-native';

import { createAppPhone } from '@/tests/support/appPhone';
import { saveItemOnNewPhone, seedStoreWithItem } from '@/tests/support/buyerActions';
import { createUniqueCity, seedListedItem } from '@/tests/support/fixtures';
import { press } from '@/tests/support/userActions';

afterEach(() => jest.restoreAllMocks());

describe('when storage cannot be read', () => {
  async function launchWithFailingStorage() {
    const city = createUniqueCity();
    const phone = await createAppPhone({ city });
    jest.spyOn(console, 'warn').mockImplementation();
    const getItem = jest.spyOn(phone.storage, 'getItem').mockRejectedValue(new Error('I/O error'));
    await phone.launch();
    return { city, getItem };
  }

  test('the app says that it could not start', async () => {
    await launchWithFailingStorage();

    expect(await screen.findByText('Etala could not start')).toBeOnTheScreen();
  });

  test('Retry opens Home with the stored city once storage works', async () => {
    const { city, getItem } = await launchWithFailingStorage();
    getItem.mockRestore();

    await press('Retry');

    expect(await screen.findByText(`Search in ${city.name}`)).toBeOnTheScreen();
  });
});

test("Home loads while Auth is still reloading the buyer's account", async () => {
  const { city, store, item } = await seedStoreWithItem();
  const phone = await saveItemOnNewPhone(city, item);
  await seedListedItem(store, { name: 'Sandales cuir' });
  phone.network.setMode(({ path }) => (path.includes('identitytoolkit') ? 'stalled' : 'online'));

  await phone.launch();

  expect(await screen.findByText('Sandales cuir')).toBeOnTheScreen();
});
