import { screen } from '@testing-library/react-native';

import { updateSeededRecord } from '@/tests/support/fixtures';
import { fillItemForm, launchSeller, waitForStoredItem } from '@/tests/support/sellerActions';
import { fill, press, scanBarcode } from '@/tests/support/userActions';

test('Publish on an empty form says what each required field needs', async () => {
  await launchSeller('/items/new');

  await press('Publish');

  expect(await screen.findByText(/^Add a photo to publish/)).toBeOnTheScreen();
  expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
  expect(screen.getByText(/^Enter the item’s name/)).toBeOnTheScreen();
});

test('the category is filled in from the name', async () => {
  await launchSeller('/items/new');

  await fill('Name', 'Chaussures en cuir');

  expect(await screen.findByLabelText('Category · filled in for you, Shoes')).toBeOnTheScreen();
});

test("a later name does not override the seller's category", async () => {
  const { store } = await launchSeller('/items/new');
  await press(/^Category/);
  await press('Beauty');

  await fill('Price', '500');
  await fill('Name', 'Chaussures en cuir');
  await press('Keep for the cashier only');

  await waitForStoredItem(store, { category: 'beauty' });
});

test('the optional fields are saved, with a scanned barcode', async () => {
  const { store } = await launchSeller('/items/new');
  await fill('Price', '15.000');
  await fill('Name', 'Lait en poudre');
  await press('More details');
  await fill('In stock', '12');
  await fill('Warn me when stock is down to', '5');
  await fill('Description', 'Boîte de 900 g');
  await press('Scan a barcode');
  await scanBarcode('050000463916');

  await press('Keep for the cashier only');

  await waitForStoredItem(store, {
    price_minor: 15_000,
    stock: 12,
    low_stock_threshold: 5,
    description: 'Boîte de 900 g',
    barcode: '0050000463916',
  });
});

test('a store that tracks stock gets the stock field without More details', async () => {
  await launchSeller('/items/new', { items: [{ stock: 4 }] });

  expect(await screen.findByLabelText('In stock')).toBeOnTheScreen();
});

test("a form opened with the cashier's barcode saves it and goes back", async () => {
  const { store } = await launchSeller('/items/new?barcode=6181100320014');
  await fill('Price', '500');
  await fill('Name', 'Savon');

  await press('Keep for the cashier only');

  await waitForStoredItem(store, { barcode: '6181100320014' });
  expect(await screen.findByRole('tab', { name: 'Cashier' })).toBeOnTheScreen();
});

test('an unfinished form survives the app being killed', async () => {
  const { phone, store } = await launchSeller('/items/new');
  await fillItemForm('Robe fleurie', '9000');

  await phone.launch('/items/new');
  await screen.findByText('We kept what you had entered.');
  await press('Publish');

  await waitForStoredItem(store, { name: 'Robe fleurie', price_minor: 9000, status: 'active' });
});

test('Back keeps the form open when the seller chooses to keep editing', async () => {
  await launchSeller('/items/new');
  await fill('Name', 'Robe fleurie');

  await press('Back');
  await press('Keep editing');

  expect(screen.getByDisplayValue('Robe fleurie')).toBeOnTheScreen();
});

test('Finish later brings the form back on the next visit', async () => {
  await launchSeller('/items/new');
  await fill('Name', 'Robe fleurie');
  await press('Back');
  await press('Finish later');

  await press('Sell');

  expect(await screen.findByDisplayValue('Robe fleurie')).toBeOnTheScreen();
});

test('a discarded form is empty on the next visit', async () => {
  await launchSeller('/items/new');
  await fill('Name', 'Robe fleurie');
  await press('Back');
  await press('Discard');

  await press('Sell');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
});

test('a full phone shows an error and keeps the form', async () => {
  const { phone } = await launchSeller('/items/new');
  await fill('Price', '500');
  await fill('Name', 'Retouche');
  phone.storage.onBeforeWrite = (key) => {
    if (key.includes('outbox')) throw new Error('database or disk is full');
  };

  await press('Keep for the cashier only');

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Retouche')).toBeOnTheScreen();
});

test('an edit leaves the stock that another phone changed meanwhile', async () => {
  const { store, items } = await launchSeller('/items', { items: [{ stock: 10 }] });
  await press(/^Robe wax, Active/);
  await fill('Name', 'Robe wax bleue');
  await updateSeededRecord(items[0], { stock: 7 });

  await press('Save');

  await waitForStoredItem(store, { name: 'Robe wax bleue', stock: 7 });
});

test('a draft is published once it has a photo', async () => {
  const { store } = await launchSeller('/items', { items: [{ status: 'draft', photo_urls: [] }] });
  await press(/^Robe wax, Draft/);
  await press('Gallery');
  await screen.findByText('1 of 5 photos');

  await press('Publish');

  await waitForStoredItem(store, { status: 'active' });
});
