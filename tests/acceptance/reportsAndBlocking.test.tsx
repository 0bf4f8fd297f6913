import { screen } from '@testing-library/react-native';

import { createAppPhone } from '@/tests/support/appPhone';
import {
  saveItemOnNewPhone,
  searchFromHome,
  seedStoreWithItem,
  waitForUnlisting,
} from '@/tests/support/buyerActions';
import { waitForDeviceDocuments } from '@/tests/support/buyerFixtures';
import { seedListedItem, seedStore } from '@/tests/support/fixtures';
import { press } from '@/tests/support/userActions';

async function sendReport(reasonLabel) {
  await press('Report');
  await press(reasonLabel);
  await press('Send report');
  await screen.findByText('Reported');
}

test('acceptance 11: an item reported by three different devices disappears from search', async () => {
  const { city, store, item } = await seedStoreWithItem();
  await seedListedItem(store, { name: 'Robe fleurie' });

  for (const reasonLabel of ['Scam', 'Wrong price', 'Offensive']) {
    const reporterPhone = await createAppPhone({ city });
    await reporterPhone.launch();
    await searchFromHome('robe');
    await press(/^Robe wax/);
    await sendReport(reasonLabel);
    await waitForDeviceDocuments(reporterPhone, 'reports');
  }
  await waitForUnlisting(item);

  const phone = await createAppPhone({ city });
  await phone.launch();
  await searchFromHome('robe');
  await screen.findByText('Robe fleurie');
  expect(screen.queryByText('Robe wax')).toBeNull();
});

test('a report made offline is sent on reconnect, with its reason', async () => {
  const { city, item } = await seedStoreWithItem();
  const phone = await createAppPhone({ city });
  await phone.launch(`/i/${item.id}`);
  await screen.findByText('Robe wax');
  phone.setNetwork('offline');
  await sendReport('Other');

  phone.setNetwork('online');

  expect(await waitForDeviceDocuments(phone, 'reports')).toMatchObject([
    { item_id: item.id, reason: 'other' },
  ]);
});

test('a device cannot report the same item again, also after a restart', async () => {
  const { city, item } = await seedStoreWithItem();
  const phone = await createAppPhone({ city });
  await phone.launch(`/i/${item.id}`);
  await sendReport('Scam');

  await phone.launch(`/i/${item.id}`);

  expect(await screen.findByRole('button', { name: 'Reported' })).toBeDisabled();
});

describe('blocking a store', () => {
  let phone;

  beforeEach(async () => {
    const { city, store, item } = await seedStoreWithItem();
    const otherSeller = await seedStore({ city, name: 'Yop Style' });
    await seedListedItem(otherSeller.store, { name: 'Jean slim' });
    phone = await saveItemOnNewPhone(city, item);
    await phone.launch(`/s/${store.slug}`);
    await press('More options');
    await press('Block this shop');
    await press('Block');
    await screen.findByText('You blocked this shop');
  });

  test('hides its items on Home', async () => {
    await phone.launch();

    await screen.findByText('Jean slim');
    expect(screen.queryByText('Robe wax')).toBeNull();
  });

  test('removes its saved items, so that their drops are not pushed', async () => {
    expect(await waitForDeviceDocuments(phone, 'favourites', 0)).toEqual([]);
  });

  test('is undone in Settings', async () => {
    await phone.launch('/settings');
    await press(/^Blocked shops/);
    await press('Unblock Chez Awa');
    await screen.findByText('No blocked shops');

    await phone.launch();

    expect(await screen.findByText('Robe wax')).toBeOnTheScreen();
  });
});
