import { screen } from '@testing-library/react-native';

import { buildItemUrl } from '@/domain/links';
import { formatAmount } from '@/domain/money';
import { launchSeller, waitForStoredItem } from '@/tests/support/sellerActions';
import { fill, press } from '@/tests/support/userActions';

const HIDDEN_ITEM = { moderation_status: 'hidden', moderation_reason: 'wrong_price' };

function findItemName(name) {
  return screen.findByRole('button', { name: `More actions for ${name}` });
}

function queryItemName(name) {
  return screen.queryByRole('button', { name: `More actions for ${name}` });
}

async function submitPrice(text) {
  await press(/^Change the price of Robe wax/);
  await fill('New price', text);
  await press('Save');
}

test('each of the five statuses is written on its row', async () => {
  await launchSeller('/items', {
    items: [
      { name: 'Robe', stock: 12 },
      { name: 'Jupe', stock: 0, status: 'sold_out' },
      { name: 'Ourlet', status: 'draft', photo_urls: [] },
      { name: 'Pagne', status: 'pending_upload', photo_urls: [] },
      { name: 'Chemise', ...HIDDEN_ITEM },
    ],
  });

  for (const name of [
    'Robe, Active, 12 in stock',
    'Jupe, Sold out, 0 in stock',
    'Ourlet, Draft',
    'Pagne, Pending upload',
    /^Chemise, Hidden/,
  ]) {
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  }
});

test('the low_stock filter lists only items at or under their threshold', async () => {
  await launchSeller('/items', {
    items: [
      { name: 'Robe', stock: 3 },
      { name: 'Jupe', stock: 4 },
    ],
  });

  await press('Low stock 1');

  await findItemName('Robe');
  expect(queryItemName('Jupe')).toBeNull();
});

test('a low stock is said in words', async () => {
  await launchSeller('/items', { items: [{ name: 'Robe', stock: 3 }] });

  expect(
    await screen.findByRole('button', { name: 'Robe, Active, Only 3 left' }),
  ).toBeOnTheScreen();
});

test('search narrows the list as the marketplace would', async () => {
  await launchSeller('/items', { items: [{ name: 'RÉFRIGÉRATEUR 2PORTES' }, { name: 'Four' }] });

  await press('Search my items');
  await fill('Search my items', 'frigo');

  await findItemName('RÉFRIGÉRATEUR 2PORTES');
  expect(queryItemName('Four')).toBeNull();
});

test('a price is changed from the list', async () => {
  const { store } = await launchSeller('/items', { items: [{ price_minor: 10_000 }] });

  await submitPrice('8 000');

  await waitForStoredItem(store, { price_minor: 8000 });
});

test('a price change of more than half is saved only after confirmation', async () => {
  const { store } = await launchSeller('/items', { items: [{ price_minor: 10_000 }] });

  await submitPrice('1000');
  await screen.findByText('Is this the right price?');
  expect(screen.queryByText(formatAmount(1000, 'XOF'))).toBeNull();
  await press('Yes, change the price');

  await waitForStoredItem(store, { price_minor: 1000 });
});

test('a price range is rejected with its cause', async () => {
  await launchSeller('/items', { items: [{}] });

  await submitPrice('1,500 - 2,000');

  expect(await screen.findByText(/^Enter one amount/)).toBeOnTheScreen();
});

test('stock above 0 makes a sold-out item active again', async () => {
  const { store } = await launchSeller('/items', { items: [{ stock: 0, status: 'sold_out' }] });
  await press('More actions for Robe wax');
  await press(/^Change the stock/);

  await fill('In stock', '6');
  await press('Save');

  await waitForStoredItem(store, { stock: 6, status: 'active' });
});

test("Share sends the item's link", async () => {
  const { phone, items } = await launchSeller('/items', { items: [{}] });
  await press('More actions for Robe wax');

  await press('Share');

  const url = buildItemUrl(phone.dependencies.config.publicBaseUrl, items[0].id);
  expect(phone.device.sharedMessages).toEqual([expect.stringContaining(url)]);
});

test('an item is deleted after confirmation, offline too', async () => {
  const { phone } = await launchSeller('/items', { items: [{}] });
  await press('More actions for Robe wax');
  phone.setNetwork('offline');

  await press('Delete');
  await screen.findByText('Delete this item?');
  await press('Delete');

  expect(await screen.findByText('No items yet')).toBeOnTheScreen();
  expect(await screen.findByText('No network. 1 change will be sent later.')).toBeOnTheScreen();
});

test('a hidden item says why, and the seller can request a review', async () => {
  const { store } = await launchSeller('/items', { items: [HIDDEN_ITEM] });

  await press('Robe wax, Hidden, Buyers reported that its price is wrong.');
  await press('Request a review');

  await screen.findByText(/^Review requested/);
  await waitForStoredItem(store, { review_requested_at: expect.any(Number) });
});
