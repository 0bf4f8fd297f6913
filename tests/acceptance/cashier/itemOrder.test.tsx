import { screen, waitFor } from '@testing-library/react-native';

import { fill, press, scanBarcode } from '@/tests/support/userActions';

import { CHARGER, openCashier } from './support';

const BARCODE = '0050000463916';

/** The charger is the older item, so it starts in the second row. */
async function openNewSale() {
  await openCashier({ items: [{ ...CHARGER, barcode: BARCODE }, { name: 'Headset' }] });
  await press('New sale');
}

/** FlashList positions recycled rows absolutely, so their order in the tree is not the list's. */
function getListIndex(element): number {
  return element.props.index ?? getListIndex(element.parent);
}

function expectItemOrder(expectedNames: string[]) {
  return waitFor(() => {
    const rows = screen.getAllByRole('button', { name: /^Add / });
    rows.sort((first, second) => getListIndex(first) - getListIndex(second));
    const names = rows.map((row) => /^Add (\w+)/.exec(row.props.accessibilityLabel)[1]);
    expect(names).toEqual(expectedNames);
  });
}

test('an item added from a search is listed first once the search is cleared', async () => {
  await openNewSale();
  await fill('Find an item', 'charg');
  await press(/^Add Charger/);

  await fill('Find an item', '');

  await expectItemOrder(['Charger', 'Headset']);
});

test('a scanned item is listed first', async () => {
  await openNewSale();
  await press('Scan a barcode');

  await scanBarcode(BARCODE);

  await expectItemOrder(['Charger', 'Headset']);
});

test('a tapped item keeps its row', async () => {
  await openNewSale();

  await press(/^Add Charger/);

  await expectItemOrder(['Headset', 'Charger']);
});
