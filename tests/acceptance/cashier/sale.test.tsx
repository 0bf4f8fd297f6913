import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getAdminClient } from '@/tests/support/admin';
import { readListing } from '@/tests/support/fixtures';
import { fill, press } from '@/tests/support/userActions';
import { waitUntil } from '@/tests/support/waitUntil';

import {
  buildCreditSale,
  CHARGER,
  closeReceipt,
  expectFigure,
  findButton,
  getBackupCollection,
  launchCashier,
  MARIAM,
  NETWORK_MODES,
  openCashier,
  pressInOrder,
  seedCashier,
  startSale,
} from './support';

describe.each(NETWORK_MODES)('%s', (network) => {
  test("acceptance 7: selling the last 2 units sells the item out and raises today's takings", async () => {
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

test('a credit sale to a recent customer takes 5 taps', async () => {
  await openCashier({ sales: [buildCreditSale(MARIAM, 1000)] });
  await press('New sale');

  await pressInOrder([/^Add Charger/, 'Credit or edit', 'On credit', 'Mariam', 'Save sale']);

  await expectFigure('Balance due', '7 500 F');
  await expectFigure('Total owed to date', '8 500 F');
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

test('the cart survives the app being killed', async () => {
  const { phone } = await openCashier();
  await startSale(2);
  await findButton('Paid, 15 000 F');

  await phone.launch('/sales/new');

  expect(await findButton('Paid, 15 000 F')).toBeEnabled();
});

test('a cart that was recorded just before a kill is not offered again', async () => {
  const { phone } = await openCashier();
  await startSale();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  phone.storage.onBeforeWrite = (key) => {
    if (key.includes('/cart/')) throw new Error('killed before emptying the cart');
  };
  await press(/^Paid/);
  await screen.findByText('Sale saved');
  phone.storage.onBeforeWrite = null;

  await phone.launch('/sales/new');

  expect(await findButton('Paid, 0 F')).toBeDisabled();
});

test('Clear the sale empties the cart after a confirmation', async () => {
  await openCashier();
  await startSale(2);

  await pressInOrder(['Clear the sale', 'Clear the sale']);

  expect(await findButton('Paid, 0 F')).toBeDisabled();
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

test("a line's agreed price leaves the item's price unchanged", async () => {
  await openCashier();
  await startSale(2);
  await pressInOrder(['Credit or edit', /^Change 2 × Charger/]);

  await fill('Price for one', '7 000');
  await pressInOrder(['Save', 'Save sale']);

  await screen.findByText('Sale saved');
  await expectFigure('Total', '14 000 F');
  await press('New sale');
  expect(await findButton('Add Charger, 7 500 F, 8 left')).toBeOnTheScreen();
});

test('a typed quantity above the limit is rejected with the limit', async () => {
  await openCashier();
  await startSale();
  await pressInOrder(['Credit or edit', /^Change 1 × Charger/]);

  await fill('Quantity', '100001');
  await press('Save');

  expect(await screen.findByText('A line can have 100 000 units at most.')).toBeOnTheScreen();
});

test('the amount received shows the change due', async () => {
  await openCashier();
  await startSale();
  await press('Credit or edit');

  await fill(/^Amount received/, '10.000');

  await expectFigure('Change to give', '2 500 F');
});

test("a credit sale requires the customer's name", async () => {
  await openCashier();
  await startSale();

  await pressInOrder(['Credit or edit', 'On credit', 'Save sale']);

  expect(await screen.findByText('Enter the customer’s name.')).toBeOnTheScreen();
});

test('a store without items takes a deposit on a free amount', async () => {
  await openCashier({ items: [], network: 'offline' });
  await press('New sale');

  await fill('Amount', '40 000');
  await fill(/^What is it for/, 'Wedding dress');
  await pressInOrder(['Add to the sale', 'Credit or edit', 'Partly paid']);
  await fill('Paid now', '15000');
  await fill('Customer’s name', 'Adjoua');
  await press('Save sale');

  await screen.findByText('Sale saved');
  await expectFigure('Wedding dress', '40 000 F');
  await expectFigure('Balance due', '25 000 F');
});

test('search finds an item whatever its accents', async () => {
  await openCashier({ items: [CHARGER, { name: 'Écouteurs' }] });
  await press('New sale');

  await fill('Find an item', 'ecou');

  await findButton(/^Add Écouteurs/);
  await waitFor(() =>
    expect(screen.queryAllByRole('button', { name: /^Add Charger/ }).length).toBe(0),
  );
});

test('the next sale starts with an empty search', async () => {
  await openCashier();
  await press('New sale');
  await fill('Find an item', 'char');
  await pressInOrder([/^Add Charger/, /^Paid/]);
  await screen.findByText('Sale saved');

  await press('New sale');

  expect(await screen.findByLabelText('Find an item')).toHaveDisplayValue('');
});

test('the most sold item is listed first', async () => {
  await openCashier({ items: [CHARGER, { name: 'Newer item' }] });
  await startSale();
  await press(/^Paid/);
  await screen.findByText('Sale saved');

  await press('New sale');

  await findButton('Add Charger, 7 500 F, 9 left');
  const [firstRow] = screen.getAllByRole('button', { name: /^Add / });
  expect(firstRow).toHaveAccessibleName(/^Add Charger/);
});
