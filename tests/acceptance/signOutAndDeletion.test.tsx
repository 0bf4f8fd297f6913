import { screen } from '@testing-library/react-native';

import { formatAmount } from '@/domain/money';
import { getAccountKeyPrefix } from '@/services/storageKeys';
import { createAppPhone } from '@/tests/support/appPhone';
import {
  saveItemOnNewPhone,
  seedStoreWithItem,
  waitForUnlisting,
} from '@/tests/support/buyerActions';
import { waitForDeviceId } from '@/tests/support/buyerFixtures';
import { seedSeller } from '@/tests/support/fixtures';
import { buildSaleInput, createSellerPhone, getValue } from '@/tests/support/sellerPhone';
import { fill, press, waitForAbsence } from '@/tests/support/userActions';
import { waitUntil } from '@/tests/support/waitUntil';

const CUSTOMER_NAME = 'Mariam Koné';

/** Opens Settings for a seller with one listed item, and one customer who owes 10 000. */
async function launchSellerSettings() {
  const seeded = await seedStoreWithItem();
  const otherPhone = await createSellerPhone(seeded.seller);
  const customer = { name: CUSTOMER_NAME, phone: null };
  const sale = buildSaleInput({ unit_minor: 15_000 }, { paidMinor: 5000, customer });
  await getValue(otherPhone.session.recordSale(sale));
  await otherPhone.session.syncNow();
  await otherPhone.close();

  const phone = await createAppPhone({ city: seeded.city, sellerId: seeded.seller.id });
  await phone.launch('/settings');
  await screen.findByText('Delete the store');
  return { ...seeded, phone };
}

async function confirmDeletion(scope) {
  await press(`Delete the ${scope}`);
  await press(`Delete my ${scope}`);
  await press('Delete for good');
}

const hasStoredCustomer = (phone) =>
  [...phone.storage.values.values()].join().includes(CUSTOMER_NAME);

describe('signing out', () => {
  async function launchWithUnsentChange() {
    const { phone } = await launchSellerSettings();
    phone.setNetwork('offline');
    await phone.launch('/items');
    await press(/^Change the price of Robe wax/);
    await fill('New price', '8000');
    await press('Save');
    await screen.findByText(formatAmount(8000, 'XOF'));
    await phone.launch('/settings');
    await press(/^Sign out/);
    await screen.findByText(/^1 change exists only on this phone/);
  }

  test("erases the account's data from the phone", async () => {
    const { phone, seller } = await launchSellerSettings();

    await press(/^Sign out/);
    await press('Yes, sign out');

    await screen.findByText('You are signed out.');
    const keys = [...phone.storage.values.keys()];
    expect(keys.filter((key) => key.startsWith(getAccountKeyPrefix(seller.id)))).toEqual([]);
  });

  test('with unsent work offers the backup first', async () => {
    await launchWithUnsentChange();

    await press('Back up first');

    expect(await screen.findByRole('heading', { name: 'Backup' })).toBeOnTheScreen();
  });

  test('discards unsent work only after the warning', async () => {
    await launchWithUnsentChange();
    expect(screen.queryByText('Yes, sign out')).toBeNull();

    await press('Sign out anyway');

    await waitForAbsence('Your account');
  });

  test('keeps the favourites and their anonymous account', async () => {
    const { city, item } = await seedStoreWithItem();
    const phone = await saveItemOnNewPhone(city, item);
    const deviceId = await waitForDeviceId(phone);
    await phone.signInAsSeller((await seedSeller()).id);
    await phone.launch('/settings');

    await press(/^Sign out/);
    await press('Yes, sign out');
    await screen.findByText('You are signed out.');

    await phone.launch('/favourites');
    expect(await screen.findByText('Robe wax')).toBeOnTheScreen();
    expect(await waitForDeviceId(phone)).toBe(deviceId);
  });
});

describe.each(['store', 'account'])('deleting the %s', (scope) => {
  test('names the money still owed and the items', async () => {
    await launchSellerSettings();

    await press(`Delete the ${scope}`);

    expect(await screen.findByText('Still owed by 1 customer')).toBeOnTheScreen();
    expect(screen.getByText(formatAmount(10_000, 'XOF'))).toBeOnTheScreen();
    expect(screen.getByText('1 item and its photos')).toBeOnTheScreen();
  });

  test('offers the export first', async () => {
    const { phone } = await launchSellerSettings();
    await press(`Delete the ${scope}`);

    await press('Export debts');

    const sharedFile = await waitUntil(() => phone.device.sharedFiles[0] ?? null);
    expect(sharedFile.bytes.toString()).toContain(CUSTOMER_NAME);
  });

  test('offline says that it needs the network, and keeps the data', async () => {
    const { phone } = await launchSellerSettings();
    phone.setNetwork('offline');

    await confirmDeletion(scope);

    expect(await screen.findByText(/^Deleting needs the network/)).toBeOnTheScreen();
    expect(hasStoredCustomer(phone)).toBe(true);
  });

  test("removes the listings and erases the phone's cashier data", async () => {
    const { phone, item } = await launchSellerSettings();

    await confirmDeletion(scope);

    await screen.findByText(`Your ${scope} was deleted.`);
    expect(hasStoredCustomer(phone)).toBe(false);
    await waitForUnlisting(item);
  });

  test('returns to Settings, signed in only if the account remains', async () => {
    await launchSellerSettings();

    await confirmDeletion(scope);

    await screen.findByText('Preferences');
    expect(screen.queryByText('Delete the store')).toBeNull();
    expect(screen.queryAllByText('Sign out')).toHaveLength(scope === 'store' ? 1 : 0);
  });
});
