import { screen } from '@testing-library/react-native';

import * as money from '@/domain/money';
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

describe('when a screen throws', () => {
  async function launchWithFailingRender() {
    const { city, item } = await seedStoreWithItem();
    const phone = await createAppPhone({ city });
    jest.spyOn(console, 'error').mockImplementation();
    const formatAmount = jest.spyOn(money, 'formatAmount').mockImplementation(() => {
      throw new Error('render_failed');
    });
    await phone.launch();
    await screen.findByText('Something went wrong');
    return { item, formatAmount };
  }

  test("the error's own text is not shown", async () => {
    await launchWithFailingRender();

    expect(screen.queryByText(/render_failed/)).toBeNull();
  });

  test('Retry renders the screen again', async () => {
    const { item, formatAmount } = await launchWithFailingRender();
    formatAmount.mockRestore();

    await press('Retry');

    expect(await screen.findByText(item.name)).toBeOnTheScreen();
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
