import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { parse } from 'papaparse';

import { getBusinessDay } from '@/domain/businessDay';
import { DAY_MS } from '@/domain/duration';
import { press } from '@/tests/support/userActions';
import { waitUntil } from '@/tests/support/waitUntil';

import {
  buildCreditSale,
  closeReceipt,
  expectFigure,
  findButton,
  launchCashier,
  MARIAM,
  openCashier,
  pressInOrder,
  seedCashier,
  seedCashSale,
  startSale,
} from './support';

async function sellThenCancel() {
  await openCashier({ network: 'offline' });
  await startSale(3);
  await press(/^Paid/);
  await closeReceipt();
  await pressInOrder(['Sales', /^3 × Charger/, 'Cancel this sale', 'Yes, cancel the sale']);
  await screen.findByText('Cancelled');
  await press('Back');
}

async function readSharedCsv(phone) {
  const { bytes } = await waitUntil(() => phone.device.sharedFiles[0] ?? null);
  return parse(bytes.toString(), { header: true }).data;
}

test('a cancelled sale stays in the history as cancelled', async () => {
  await sellThenCancel();

  expect(await findButton(/^3 × Charger, 22 500 F, .*, Cancelled$/)).toBeOnTheScreen();
});

test('cancelling a sale reverses its amount received and its stock', async () => {
  await sellThenCancel();

  await press('Back');

  await expectFigure('Today’s takings', '0 F');
  await findButton(/^Stock value, 75 000 F/);
});

test('cancelling a payment restores the debt', async () => {
  await openCashier({ sales: [buildCreditSale(MARIAM, 15_000)] });
  await pressInOrder([/^Still owed/, /^Mariam/, 'Record payment']);
  await screen.findByText('15 000 F received from Mariam');
  await pressInOrder(['Back', 'Sales', /^Payment from Mariam/]);

  await pressInOrder(['Cancel this payment', 'Yes, cancel the payment']);
  await screen.findByText('Cancelled');
  await pressInOrder(['Back', 'Back']);

  expect(await findButton('Still owed, 15 000 F, 1 customer')).toBeOnTheScreen();
});

test('the history pages back to the first sale and reopens its receipt', async () => {
  const seeded = await seedCashier();
  await seedCashSale(seeded.store, 'First sale', 400);
  await Promise.all(Array.from({ length: 50 }, () => seedCashSale(seeded.store, 'Soap', 1)));
  await launchCashier(seeded, 'offline');
  await press('Sales');
  await screen.findByText('Yesterday');

  await waitFor(() => {
    fireEvent.scroll(screen.getByTestId('sales-history'), {
      nativeEvent: {
        contentOffset: { y: 1500 },
        contentSize: { height: 5500 },
        layoutMeasurement: { height: 4000 },
      },
    });
    screen.getByText('First sale');
  });
  await press(/^First sale/);

  await expectFigure('Amount paid', '500 F');
});

test('the sales export shares a CSV file with each sale, offline too', async () => {
  const sales = [buildCreditSale(MARIAM, 15_000, 5000)];
  const { phone } = await openCashier({ sales, network: 'offline' });

  await pressInOrder(['Sales', 'Export', 'Export sales']);

  expect(await readSharedCsv(phone)).toMatchObject([
    { Customer: 'Mariam', Total: '15000', Takings: '5000', 'Balance due': '10000' },
  ]);
});

test('the debts export writes a customer named =SUM(A1:A9) as text', async () => {
  const sales = [buildCreditSale({ name: '=SUM(A1:A9)', phone: null }, 2000)];
  const { phone } = await openCashier({ sales });

  await pressInOrder([/^Still owed/, 'Export', 'Export debts']);

  expect(await readSharedCsv(phone)).toMatchObject([{ Customer: "'=SUM(A1:A9)" }]);
});

test("an export is named after the store's day when the phone's clock is a year slow", async () => {
  const { phone, store } = await openCashier({ network: 'offline' });
  const getRealNow = Date.now;
  const today = getBusinessDay(getRealNow(), store.time_zone);
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => getRealNow() - 365 * DAY_MS);

  await pressInOrder(['Sales', 'Export', 'Export sales']);

  const { uri } = await waitUntil(() => phone.device.sharedFiles[0] ?? null);
  clock.mockRestore();
  expect(uri).toContain(`etala-sales-${today}.csv`);
});

test('an export that cannot be written shows an error', async () => {
  const { phone } = await openCashier();
  jest.spyOn(phone.fileStore, 'writeTemporaryFile').mockRejectedValue(new Error('disk full'));

  await pressInOrder(['Sales', 'Export', 'Export sales']);

  expect(await screen.findByRole('alert')).toHaveTextContent(/The file could not be made/);
});
