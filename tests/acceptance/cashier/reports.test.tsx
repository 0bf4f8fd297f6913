import { screen, waitFor } from '@testing-library/react-native';

import { getMsUntilNextBusinessDay } from '@/domain/businessDay';
import { buildSaleInput } from '@/tests/support/sellerPhone';
import { fill, press, waitForAbsence } from '@/tests/support/userActions';

import { CHARGER, closeReceipt, expectFigure, findButton, openCashier, startSale } from './support';

const MS_BEFORE_MIDNIGHT = 2000;

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

/** Moves the phone's running clock to just before the store's midnight. */
function advanceClockToMidnight(phone, store) {
  const getRealNow = Date.now;
  const offsetMs = getMsUntilNextBusinessDay(getRealNow(), store.time_zone) - MS_BEFORE_MIDNIGHT;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealNow() + offsetMs);
  phone.returnToForeground();
}

async function openCashierWithSale() {
  return openCashier({ sales: [buildSaleInput({ unit_minor: 9000 })], network: 'offline' });
}

test("today's amount received is compared with yesterday's in words", async () => {
  await openCashierWithSale();

  expect(await screen.findByText('1 sale · 9 000 F more than yesterday')).toBeOnTheScreen();
});

test("today's amount received rolls over at midnight with the app open", async () => {
  const { phone, store } = await openCashierWithSale();
  await expectFigure('Today’s takings', '9 000 F');

  advanceClockToMidnight(phone, store);

  await screen.findByText('No sales yet · 9 000 F less than yesterday');
  await expectFigure('Today’s takings', '0 F');
});

test('the stock value is at selling price', async () => {
  await openCashier({ items: [CHARGER, { name: 'Cable', price_minor: 500, stock: 4 }] });

  expect(await findButton('Stock value, 77 000 F, At selling price')).toBeOnTheScreen();
});

test('best sellers show the quantity sold and its amount', async () => {
  await openCashier();
  await startSale(2);
  await press(/^Paid/);

  await closeReceipt();

  await expectFigure('2 sold', '15 000 F');
});

test('restocking takes an item off the low-stock list', async () => {
  await openCashier({ items: [{ ...CHARGER, stock: 2 }], network: 'offline' });
  await press('Restock Charger, 2 left');

  await fill('Quantity to add', '10');
  await press('Add to stock');

  await waitForAbsence('Low stock');
  expect(await findButton(/^Stock value, 90 000 F/)).toBeOnTheScreen();
});

test('See all lists the low-stock items after the first five', async () => {
  const items = Array.from({ length: 6 }, (_, index) => ({ name: `Item ${index}`, stock: 1 }));
  await openCashier({ items });

  await press('See all 6');

  await waitFor(() =>
    expect(screen.getAllByRole('button', { name: /^Restock Item/ })).toHaveLength(6),
  );
});
