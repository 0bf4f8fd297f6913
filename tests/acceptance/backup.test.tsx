import { screen } from '@testing-library/react-native';

import { createFakeMediaStore } from '@/dev/fakes/fakeMediaStore';
import { MediaRejectedError } from '@/domain/media';
import { getAccountKeyPrefix } from '@/services/storageKeys';
import { createAppPhone } from '@/tests/support/appPhone';
import { createUniqueCity, seedSeller } from '@/tests/support/fixtures';
import { fillItemForm, launchSeller } from '@/tests/support/sellerActions';
import { fill, press } from '@/tests/support/userActions';

async function openRejectedUpload() {
  const mediaStore = createFakeMediaStore();
  mediaStore.startFailing(new MediaRejectedError('upload_limit_reached', 'limit reached'));
  await launchSeller('/items/new', { mediaStore });
  await fillItemForm('Robe fleurie');
  await press('Publish');
  await press(/^1 change was refused/);
  return mediaStore;
}

test('Backup lists a change that waits for the network', async () => {
  const { phone } = await launchSeller('/items/new');
  await fill('Price', '500');
  await fill('Name', 'Retouche');
  phone.setNetwork('offline');
  await press('Keep for the cashier only');

  await press(/^No network\. 1 change will be sent later/);

  expect(await screen.findByText('New item · Retouche')).toBeOnTheScreen();
});

test('a store opened offline has no time of last backup', async () => {
  const seller = await seedSeller();
  const phone = await createAppPhone({ city: createUniqueCity(), sellerId: seller.id });
  await phone.launch('/open-store?from=cashier');
  await fill('Store name', 'Chez Fanta');
  phone.setNetwork('offline');
  await press('Open my store');
  await screen.findByText('Your store is open.');

  await phone.launch('/backup');

  await screen.findByText('New store · Chez Fanta');
  expect(screen.queryByText(/^Last backup/)).toBeNull();
});

test('Backup gives the reason of a rejected change', async () => {
  await openRejectedUpload();

  expect(await screen.findByText(/^You reached the daily limit for photos/)).toBeOnTheScreen();
});

test('Retry sends a rejected change again', async () => {
  const mediaStore = await openRejectedUpload();
  mediaStore.stopFailing();

  await press(/^Retry: Photo/);

  await screen.findByText('Everything is backed up');
  expect(mediaStore.files.size).toBe(1);
});

test('discarding the rejected change leaves nothing to send', async () => {
  const mediaStore = await openRejectedUpload();

  await press(/^Discard: Photo/);
  await press('Discard');

  await screen.findByText('Everything is backed up');
  expect(mediaStore.files.size).toBe(0);
});

test('unreadable data on the phone leads from My store to the way to recover it', async () => {
  const { phone, seller, store } = await launchSeller('/my-store');
  await screen.findByText(store.name);
  // The list of photo files is not backed up, so no pull repairs it.
  phone.storage.values.set(`${getAccountKeyPrefix(seller.id)}photos/0`, '{');
  await phone.launch('/my-store');

  await press(/^Some data on this phone cannot be read/);

  expect(await screen.findByText(/sign out in Settings, then sign in/)).toBeOnTheScreen();
});
