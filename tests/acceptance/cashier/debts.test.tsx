import { screen } from '@testing-library/react-native';

import { fill, press } from '@/tests/support/userActions';

import {
  buildCreditSale,
  CHARGER,
  closeReceipt,
  expectFigure,
  findButton,
  MARIAM,
  NETWORK_MODES,
  openCashier,
  pressInOrder,
  readWhatsAppChat,
  startSale,
} from './support';

const YAO = { name: 'Yao', phone: null };

async function openDebts(sales) {
  const cashier = await openCashier({ sales });
  await press(/^Still owed/);
  return cashier;
}

async function recordPayment(amountText: string) {
  await fill('Payment', amountText);
  await press('Record payment');
}

describe.each(NETWORK_MODES)('%s', (network) => {
  async function sellWithDeposit() {
    await openCashier({ network });
    await startSale(2);
    await pressInOrder(['Credit or edit', 'Partly paid']);
    await fill('Paid now', '5000');
    await fill('Customer’s name', 'Mariam');
    await press('Save sale');
    await closeReceipt();
    await press(/^Still owed/);
  }

  test('acceptance 8: a sale of 15000 with 5000 paid lists the customer at 10000', async () => {
    await sellWithDeposit();

    expect(await findButton('Mariam, 10 000 F, 1 sale · today')).toBeOnTheScreen();
  });

  test('acceptance 8: a payment of 12000 is rejected', async () => {
    await sellWithDeposit();
    await press(/^Mariam/);

    await recordPayment('12000');

    expect(await screen.findByText('Amount exceeds what is owed')).toBeOnTheScreen();
    await expectFigure('Still owed by 1 customer', '10 000 F');
  });

  test('acceptance 8: a payment of 10000 clears the debt', async () => {
    await sellWithDeposit();
    await press(/^Mariam/);

    await recordPayment('10000');

    expect(await screen.findByRole('heading', { name: 'Nobody owes you' })).toBeOnTheScreen();
  });
});

test('debts are sorted by amount', async () => {
  await openDebts([buildCreditSale(MARIAM, 2000), buildCreditSale(YAO, 9000)]);

  const rows = await screen.findAllByRole('button', { name: /1 sale · today$/ });

  expect(rows[0]).toHaveAccessibleName(/^Yao/);
  expect(rows[1]).toHaveAccessibleName(/^Mariam/);
});

test('the same number in another spelling is the same customer', async () => {
  await openCashier({ sales: [buildCreditSale(MARIAM, 2000)] });
  await startSale();
  await pressInOrder(['Credit or edit', 'On credit']);

  await fill('Customer’s name', 'Mme Koné');
  await fill(/^Phone number/, '07-01-23-45-67');
  await press('Save sale');
  await closeReceipt();

  expect(await findButton('Still owed, 9 500 F, 1 customer')).toBeOnTheScreen();
});

test("a reminder opens the customer's chat with the amount owed", async () => {
  const { phone } = await openDebts([buildCreditSale(MARIAM, 15_000, 5000)]);

  await pressInOrder([/^Mariam/, 'Remind on WhatsApp']);

  const { recipient, text } = await readWhatsAppChat(phone);
  expect(recipient).toBe('2250701234567');
  expect(text).toMatch(/^Hello Mariam, this is Chez Awa\..* 10 000 F is still to be paid/);
});

test('a payment that settles a debt offers its receipt for WhatsApp', async () => {
  const { phone } = await openDebts([buildCreditSale(MARIAM, 15_000, 5000)]);
  await press(/^Mariam/);
  await recordPayment('10000');

  await pressInOrder(['Receipt', 'Share on WhatsApp']);

  expect((await readWhatsAppChat(phone)).text).toContain('Payment received: 10 000 F');
});

test('the statement shows the balance after each sale and payment', async () => {
  await openDebts([buildCreditSale(MARIAM, 15_000, 5000)]);
  await pressInOrder([/^Mariam/, 'See the statement']);

  await press('Take a payment');
  await recordPayment('4000');

  expect(await findButton(/^Payment, -4 000 F, .*, Owes 6 000 F$/)).toBeOnTheScreen();
  expect(await findButton(/^Dress, 15 000 F, .*, Owes 10 000 F$/)).toBeOnTheScreen();
});

test('the statement names what was bought', async () => {
  await openCashier({ items: [CHARGER, { name: 'Cable' }], network: 'offline' });
  await startSale(2);
  await pressInOrder([/^Add Cable/, 'Credit or edit', 'On credit']);
  await fill('Customer’s name', 'Mariam');

  await pressInOrder(['Save sale', 'See the customer’s account']);

  expect(await findButton(/^2 × Charger,\s\+1, /)).toBeOnTheScreen();
});

test('a number added to a customer receives their reminders', async () => {
  const { phone } = await openDebts([buildCreditSale(YAO, 9000)]);
  await pressInOrder([/^Yao/, 'See the statement', 'Edit the customer']);

  await fill(/^Phone number/, '05 05 05 05 05');
  await press('Save');
  await screen.findByText('+225 05 05 05 05 05');
  await press('Remind on WhatsApp');

  expect((await readWhatsAppChat(phone)).recipient).toBe('2250505050505');
});

test("another customer's number is rejected", async () => {
  await openDebts([buildCreditSale(MARIAM, 2000), buildCreditSale(YAO, 9000)]);
  await pressInOrder([/^Yao/, 'See the statement', 'Edit the customer']);

  await fill(/^Phone number/, MARIAM.phone);
  await press('Save');

  expect(await screen.findByText('Another customer already has this number.')).toBeOnTheScreen();
});

test('a later payment on a cancelled sale leaves the customer overpaid', async () => {
  await openDebts([buildCreditSale(MARIAM, 15_000)]);
  await press(/^Mariam/);
  await recordPayment('4000');
  await pressInOrder([/^Mariam, 11 000 F/, 'See the statement', /^Dress, /]);

  await pressInOrder(['Cancel this sale', 'Yes, cancel the sale']);
  await screen.findByText('Cancelled');
  await press('Back');

  await expectFigure('Overpaid', '4 000 F');
});

test('a customer who owes nothing is found by their number', async () => {
  await openDebts([buildCreditSale(MARIAM, 2000, 2000)]);
  await press('Find a customer');

  await fill('Find a customer', '07 01 23');

  expect(await findButton('Mariam, Owes nothing')).toBeOnTheScreen();
});

test('customers are listed by name, whatever its case and accents', async () => {
  const names = ['Yao', 'Élodie', 'adjoua', 'Fatou'];
  await openDebts(names.map((name) => buildCreditSale({ name, phone: null }, 2000)));

  await press('Find a customer');

  const rows = await screen.findAllByRole('button', { name: /, Owes 2 000 F$/ });
  const listedNames = rows.map((row) => row.props.accessibilityLabel.split(',')[0]);
  expect(listedNames).toEqual(['adjoua', 'Élodie', 'Fatou', 'Yao']);
});
