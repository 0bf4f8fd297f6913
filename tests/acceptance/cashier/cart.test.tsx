import { screen } from '@testing-library/react-native';

import { getCartDefinition } from '@/features/cashier/sale/cartStore';
import { loadPersistedStore } from '@/state/persistedStore';
import { press } from '@/tests/support/userActions';

import {
  closeReceipt,
  findButton,
  getBackupCollection,
  openCashier,
  pressInOrder,
  seedCashSale,
  startSale,
} from './support';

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

test('a cart whose id belongs to a sale older than a week is recorded as a new sale', async () => {
  const { phone, store } = await openCashier();
  await startSale();
  await findButton('Paid, 7 500 F');
  const storedCart = await loadPersistedStore(phone.storage, getCartDefinition(store));
  await seedCashSale(store, 'Charger', 10, storedCart.getState().saleId);
  await phone.launch('/sales/new');

  await press('Paid, 7 500 F');

  await closeReceipt();
  await screen.findByText('Backed up');
  expect((await getBackupCollection(store, 'sales').get()).size).toBe(2);
});
