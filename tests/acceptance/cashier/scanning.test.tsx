import { fireEvent, screen } from '@testing-library/react-native';

import { fill, press, scanBarcode } from '@/tests/support/userActions';

import { CHARGER, findButton, openCashier, pressInOrder } from './support';

const UPC_A = '050000463916';
const EAN_13 = '0050000463916';

async function openScanner(items) {
  await openCashier({ items });
  await pressInOrder(['New sale', 'Scan a barcode']);
}

test.each([UPC_A, EAN_13])('scanning %s adds the item that has the code', async (barcode) => {
  await openScanner([{ ...CHARGER, barcode: EAN_13 }]);

  await scanBarcode(barcode);

  expect(await findButton('Paid, 7 500 F')).toBeEnabled();
});

test('a typed barcode finds the item', async () => {
  await openCashier({ items: [{ ...CHARGER, barcode: EAN_13 }] });
  await press('New sale');
  await fill('Find an item', 'unknown');
  await screen.findByText('No item found');

  await fill('Find an item', UPC_A);

  expect(await findButton(/^Add Charger/)).toBeOnTheScreen();
});

test('an item created for an unknown code is added to the sale', async () => {
  await openScanner([CHARGER]);
  await scanBarcode(UPC_A);

  await press('Create this item');
  await fill('Name', 'Milk');
  await fill('Price', '600');
  await press('Keep for the cashier only');

  expect(await findButton('Paid, 600 F')).toBeEnabled();
});

test('the scanner can be retried after the camera fails to start', async () => {
  await openScanner([{ ...CHARGER, barcode: EAN_13 }]);
  await fireEvent(await screen.findByTestId('camera'), 'mountError');
  await screen.findByText('The camera did not respond');

  await press('Retry');
  await scanBarcode(EAN_13);

  expect(await findButton('Paid, 7 500 F')).toBeEnabled();
});
