import { act, fireEvent, screen } from '@testing-library/react-native';

import { getAdminClient } from '@/tests/support/admin';
import { readListing } from '@/tests/support/fixtures';
import { press } from '@/tests/support/userActions';
import { waitUntil } from '@/tests/support/waitUntil';

import {
  CHARGER,
  closeReceipt,
  expectFigure,
  findButton,
  getBackupCollection,
  launchCashier,
  NETWORK_MODES,
  openCashier,
  pressInOrder,
  seedCashier,
  startSale,
} from './support';

describe.each(NETWORK_MODES)('%s', (network) => {
  test("acceptance 7: selling the last 2 units sells the item out and raises today's amount received", async () => {
    const seeded = await seedCashier({ items: [{ ...CHARGER, stock: 2 }] });
    const [item] = seeded.items;
    await waitUntil(() => readListing(item.id));
    const phone = await launchCashier(seeded, network);

    await startSale(2);
    await press('Paid, 15 000 F');
    await closeReceipt();

    await expectFigure('Today’s takings', '15 000 F');
    await findButton('Restock Charger, Sold out');
    phone.setNetwork('online');
    const { firestore } = getAdminClient();
    await waitUntil(async () => !(await firestore.doc(`search_entries/${item.id}`).get()).exists);
    const itemDocument = await firestore.doc(`items/${item.id}`).get();
    expect(itemDocument.data()).toMatchObject({ stock: 0, status: 'sold_out' });
  });
});

test('a one-item cash sale takes 2 taps', async () => {
  await openCashier();
  await press('New sale');

  await pressInOrder([/^Add Charger/, /^Paid/]);

  expect(await screen.findByText('Sale saved')).toBeOnTheScreen();
});

test('a double tap on Paid records one sale', async () => {
  const { store } = await openCashier();
  await startSale();
  const paidButton = await findButton('Paid, 7 500 F');

  act(() => {
    fireEvent.press(paidButton);
    fireEvent.press(paidButton);
  });
  await closeReceipt();

  await screen.findByText('Backed up');
  expect((await getBackupCollection(store, 'sales').get()).size).toBe(1);
});

test('a failed local write shows an error and no receipt, and keeps the cart', async () => {
  const { phone } = await openCashier();
  await startSale();
  phone.storage.onBeforeWrite = () => {
    throw new Error('disk full');
  };

  await press(/^Paid/);

  expect(await screen.findByRole('alert')).toHaveTextContent(/could not be saved on your phone/);
  expect(screen.queryByText('Sale saved')).toBeNull();
  expect(await findButton('Paid, 7 500 F')).toBeEnabled();
});

test('the receipt shows at once when the data bundle is used up', async () => {
  await openCashier({ network: 'stalled' });
  await startSale();

  await press(/^Paid/);

  expect(await screen.findByText('Sale saved')).toBeOnTheScreen();
});

test('a sale over the available stock asks first', async () => {
  await openCashier({ items: [{ ...CHARGER, stock: 1 }] });
  await startSale(3);

  await press(/^Paid/);

  expect(await screen.findByText(/Charger: 3 to sell, 1 in stock/)).toBeOnTheScreen();
  expect(screen.queryByText('Sale saved')).toBeNull();
});

test('a confirmed sale over the available stock caps the stock at 0', async () => {
  await openCashier({ items: [{ ...CHARGER, stock: 1 }] });
  await startSale(3);

  await pressInOrder([/^Paid/, 'Sell anyway']);
  await closeReceipt();

  expect(await findButton('Restock Charger, Sold out')).toBeOnTheScreen();
});

test('a draft can be sold', async () => {
  await openCashier({ items: [{ ...CHARGER, status: 'draft', photo_urls: [] }] });
  await startSale();

  await press(/^Paid/);

  await expectFigure('Total', '7 500 F');
});
