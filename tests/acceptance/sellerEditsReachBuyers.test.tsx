import { screen } from '@testing-library/react-native';

import { COLLECTIONS } from '@/domain/collections';
import { formatAmount } from '@/domain/money';
import { getAdminClient } from '@/tests/support/admin';
import { createAppPhone } from '@/tests/support/appPhone';
import {
  matchPriceDrop,
  saveItemOnNewPhone,
  searchFromHome,
  seedStoreWithItem,
  waitForListedPrice,
  waitForUnlisting,
} from '@/tests/support/buyerActions';
import { listDeviceDocuments, waitForDeviceDocuments } from '@/tests/support/buyerFixtures';
import { seedListedItem } from '@/tests/support/fixtures';
import { fill, press } from '@/tests/support/userActions';
import { waitUntil } from '@/tests/support/waitUntil';

async function openMyItems({ city, seller }) {
  const sellerPhone = await createAppPhone({ city, sellerId: seller.id });
  await sellerPhone.launch('/items');
}

async function changePrice(item, priceMinor) {
  await press(/^Change the price of Robe wax/);
  await fill('New price', String(priceMinor));
  await press('Save');
  await waitForListedPrice(item, priceMinor);
}

function waitForPriceHistory(item) {
  const history = getAdminClient().firestore.collection(COLLECTIONS.priceHistory);
  return waitUntil(async () => !(await history.where('item_id', '==', item.id).get()).empty);
}

test('acceptance 5: a drop from 10000 to 8000 gives a Notice and the badge 10000 → 8000', async () => {
  const seeded = await seedStoreWithItem({ price_minor: 10_000 });
  const buyerPhone = await saveItemOnNewPhone(seeded.city, seeded.item);

  await openMyItems(seeded);
  await changePrice(seeded.item, 8000);
  await waitForDeviceDocuments(buyerPhone, 'notices');

  await buyerPhone.launch();
  await press('Notifications, 1 new');
  await screen.findByRole('button', { name: matchPriceDrop(10_000, 8000) });
  await press('Back');
  await press('Favourites');
  expect(
    await screen.findByRole('button', { name: matchPriceDrop(10_000, 8000) }),
  ).toHaveTextContent(/Chez Awa.*10\s000\sF→8\s000\sF$/);
});

test('acceptance 6: a rise from 8000 to 9000 gives no Notice', async () => {
  const seeded = await seedStoreWithItem({ price_minor: 8000 });
  const buyerPhone = await saveItemOnNewPhone(seeded.city, seeded.item);

  await openMyItems(seeded);
  await changePrice(seeded.item, 9000);
  // The history row shows that the price trigger has handled the rise.
  await waitForPriceHistory(seeded.item);

  await buyerPhone.launch('/favourites');
  await screen.findByText(formatAmount(9000, 'XOF'));
  await buyerPhone.launch('/notifications');
  expect(await screen.findByText('No price drops yet')).toBeOnTheScreen();
  expect(await listDeviceDocuments(buyerPhone, 'notices')).toEqual([]);
});

test('acceptance 12: a deleted item leaves search and is "No longer available" in Favourites', async () => {
  const seeded = await seedStoreWithItem();
  await seedListedItem(seeded.store, { name: 'Robe fleurie' });
  const buyerPhone = await saveItemOnNewPhone(seeded.city, seeded.item);

  await openMyItems(seeded);
  await press('More actions for Robe wax');
  await press('Delete');
  await screen.findByText('Delete this item?');
  await press('Delete');
  await waitForUnlisting(seeded.item);

  await buyerPhone.launch();
  await searchFromHome('robe');
  await screen.findByText('Robe fleurie');
  expect(screen.queryByText('Robe wax')).toBeNull();

  await buyerPhone.launch('/favourites');
  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  expect(screen.getByText('Robe wax')).toBeOnTheScreen();
});
