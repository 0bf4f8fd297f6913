import { screen, within } from '@testing-library/react-native';

import { createFakeMediaStore } from '@/dev/fakes/fakeMediaStore';
import { formatAmount } from '@/domain/money';
import { createAppPhone } from '@/tests/support/appPhone';
import { readListing } from '@/tests/support/fixtures';
import {
  fillItemForm,
  launchSeller,
  readStoredItems,
  waitForStoredItem,
} from '@/tests/support/sellerActions';
import { fill, press } from '@/tests/support/userActions';
import { waitUntil } from '@/tests/support/waitUntil';

const findRow = (status) => screen.findByRole('button', { name: `Robe fleurie, ${status}` });

test('acceptance 2: a published item appears in buyer search with its price, photo, city and store', async () => {
  const { store, city } = await launchSeller('/my-store');
  await screen.findByText(store.name);

  await press('Sell');
  await fillItemForm('Robe fleurie', '5000');
  await press('Publish');
  await findRow('Active');

  const item = await waitForStoredItem(store, { status: 'active' });
  await waitUntil(() => readListing(item.id));
  const buyerPhone = await createAppPhone({ city });
  await buyerPhone.launch('/search?q=robe');
  const card = within(await screen.findByRole(/button|link/, { name: /^Robe fleurie/ }));
  expect(card.getByText(formatAmount(5000, 'XOF'))).toBeOnTheScreen();
  expect(card.getByText(new RegExp(store.name))).toBeOnTheScreen();
  expect(card.getByText(new RegExp(city.name))).toBeOnTheScreen();
  const photoResponse = await fetch([card.getByTestId('photo').props.source].flat()[0].uri);
  expect(photoResponse.headers.get('content-type')).toBe('image/webp');
});

test('acceptance 3: an item added in airplane mode is pending, then active when the network returns', async () => {
  const { phone, store } = await launchSeller('/items/new');
  await screen.findByText('New item');
  phone.setNetwork('offline');

  await fillItemForm('Robe fleurie');
  await press('Publish');
  await findRow('Pending upload');
  await screen.findByText(/^No network\./);
  expect(await readStoredItems(store)).toEqual([]);

  phone.setNetwork('online');

  await findRow('Active');
  const item = await waitForStoredItem(store, { status: 'active' });
  expect((await waitUntil(() => readListing(item.id))).name).toBe('Robe fleurie');
});

test('an item added offline is still sent after the app is killed', async () => {
  const { phone, store } = await launchSeller('/items/new');
  await screen.findByText('New item');
  phone.setNetwork('offline');
  await fillItemForm('Robe fleurie');
  await press('Publish');
  await findRow('Pending upload');

  await phone.launch('/items');
  await findRow('Pending upload');
  phone.setNetwork('online');

  await waitForStoredItem(store, { name: 'Robe fleurie', status: 'active' });
});

test('a failed upload leaves the item pending until a retry succeeds', async () => {
  const mediaStore = createFakeMediaStore();
  mediaStore.startFailing();
  const { phone, store } = await launchSeller('/items/new', { mediaStore });
  await fillItemForm('Robe fleurie');
  await press('Publish');
  await waitForStoredItem(store, { status: 'pending_upload' });
  await findRow('Pending upload');

  mediaStore.stopFailing();
  phone.returnToForeground();

  expect(await findRow('Active')).toBeOnTheScreen();
});

test('a slow upload does not delay the next item', async () => {
  const mediaStore = createFakeMediaStore();
  mediaStore.setDelay(20_000);
  const { store } = await launchSeller('/items/new', { mediaStore });
  await fillItemForm('Robe fleurie');
  await press('Publish');

  await press('Add another');
  await fill('Price', '500');
  await fill('Name', 'Retouche');
  await press('Keep for the cashier only');

  await waitForStoredItem(store, { name: 'Retouche', status: 'draft' });
  expect(mediaStore.files.size).toBe(0);
});

test('a double tap on Publish creates one item', async () => {
  const { store } = await launchSeller('/items/new');
  await fillItemForm('Robe fleurie');

  await Promise.all([press('Publish'), press('Publish')]);

  await findRow('Active');
  expect(await readStoredItems(store)).toHaveLength(1);
});
