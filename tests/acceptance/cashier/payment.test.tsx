import { fireEvent, screen } from '@testing-library/react-native';

import { fill, press, waitForAbsence } from '@/tests/support/userActions';

import {
  buildCreditSale,
  expectFigure,
  findButton,
  MARIAM,
  openCashier,
  pressInOrder,
  startSale,
} from './support';

/** Opens Payment with one unit each of `lineCount` items that have `stock`. */
async function openPaymentWithLines(lineCount: number, stock = 10) {
  const items = Array.from({ length: lineCount }, (_, index) => ({ name: `Item ${index}`, stock }));
  await openCashier({ items, network: 'offline' });
  await pressInOrder(['New sale', ...items.map(({ name }) => new RegExp(`^Add ${name},`))]);
  await press('Credit or edit');
  await findButton('Save sale');
}

function countListedLines(): number {
  return screen.getAllByRole('button', { name: /^Change 1 × / }).length;
}

test('a credit sale to a recent customer takes 5 taps', async () => {
  await openCashier({ sales: [buildCreditSale(MARIAM, 1000)] });
  await press('New sale');

  await pressInOrder([/^Add Charger/, 'Credit or edit', 'On credit', 'Mariam', 'Save sale']);

  await expectFigure('Balance due', '7 500 F');
  await expectFigure('Total owed to date', '8 500 F');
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

test('a long cart lists its first three lines', async () => {
  await openPaymentWithLines(6);

  expect(countListedLines()).toBe(3);
});

test('See all lists every line of a long cart', async () => {
  await openPaymentWithLines(6);

  await press('See all 6 lines');

  await findButton(/^Change 1 × Item 5/);
  expect(countListedLines()).toBe(6);
});

test('the stock warning counts the shortages after the first four', async () => {
  await openPaymentWithLines(6, 0);

  await press('Save sale');

  expect(
    await screen.findByText(/Item 3: 1 to sell, 0 in stock\. And 2 more items\./),
  ).toBeOnTheScreen();
});

test('typing a name suggests the customers that match it', async () => {
  const sales = [
    buildCreditSale(MARIAM, 1000),
    buildCreditSale({ name: 'Yao', phone: null }, 1000),
  ];
  await openCashier({ sales });
  await startSale();
  await press('Credit or edit');
  await findButton('Yao');

  await fill(/^Customer’s name/, 'mar');

  await waitForAbsence('Yao');
  expect(await findButton('Mariam')).toBeOnTheScreen();
});

test('a credit sale stays on credit after the seller goes back for another item', async () => {
  await openCashier({ sales: [buildCreditSale(MARIAM, 1000)] });
  await startSale();
  await pressInOrder(['Credit or edit', 'On credit', 'Mariam', 'Back', /^Add Charger/]);

  await pressInOrder(['Continue, 15 000 F', 'Save sale']);

  await screen.findByText('Sale saved');
  await expectFigure('Balance due', '15 000 F');
});

test('a long press on an item changes its price for the sale', async () => {
  await openCashier();
  await press('New sale');

  fireEvent(await findButton(/^Add Charger/), 'longPress');
  await fill('Price for one', '7 000');
  await press('Save');

  expect(await findButton('Paid, 7 000 F')).toBeEnabled();
});
