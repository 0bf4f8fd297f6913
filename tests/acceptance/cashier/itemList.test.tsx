import { screen, waitFor } from '@testing-library/react-native';

import { fill, press, scanBarcode } from '@/tests/support/userActions';

import { CHARGER, findButton, openCashier, pressInOrder, startSale } from './support';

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

test('the matches of a search precede Other amount', async () => {
  await openNewSale();

  await fill('Find an item', 'charg');

  await expectItemOrder(['Charger']);
  const [firstRow] = screen.getAllByRole('button', { name: /^(Add |Other amount)/ });
  expect(firstRow).toHaveAccessibleName(/^Add Charger/);
});

test('a search without a match names the free amount', async () => {
  await openNewSale();
  await fill('Find an item', 'Repair');
  await screen.findByText('No item found');

  await press('Other amount');

  expect(await screen.findByLabelText(/^What is it for/)).toHaveDisplayValue('Repair');
});
