import { screen } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';

import { createDevServerContext } from '@/dev/functions/createDevServerContext';
import { COLLECTIONS } from '@/domain/collections';
import { deleteSellerStore } from '@/functions/src/deletion/requestDeletion';
import { getAdminClient } from '@/tests/support/admin';
import { createAppPhone } from '@/tests/support/appPhone';
import { readSignInCode, seedStore } from '@/tests/support/fixtures';
import { launchSeller } from '@/tests/support/sellerActions';
import { fillSignInCode, press, waitForAbsence } from '@/tests/support/userActions';

function suspendSeller(seller) {
  const sellerDocument = getAdminClient().firestore.doc(`${COLLECTIONS.sellers}/${seller.id}`);
  return sellerDocument.update({ suspended: true });
}

test('signing in again returns to a working backup', async () => {
  const { phone, seller } = await launchSeller('/backup');
  await screen.findByText('Everything is backed up');
  await signOut(phone.context.sellerClient.auth);
  phone.returnToForeground();

  await press('Sign in again');
  await press('Send the code');
  await fillSignInCode(await readSignInCode(seller.phone));

  expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen();
});

test('a suspended seller’s store is still restored', async () => {
  const { seller, store, city } = await seedStore();
  const phone = await createAppPhone({ city, sellerId: seller.id });
  await suspendSeller(seller);

  await phone.launch('/my-store');

  expect(await screen.findByText(store.name)).toBeOnTheScreen();
});

test('a suspended seller is told so on My store', async () => {
  const { phone, seller, store } = await launchSeller('/my-store');
  await screen.findByText(store.name);
  await suspendSeller(seller);

  phone.returnToForeground();

  expect(await screen.findByText('Your store is suspended.')).toBeOnTheScreen();
});

describe('a store deleted from another phone', () => {
  const NOTICE = /^Your store was deleted from another phone/;

  async function launchAndDeleteStore() {
    const { phone, seller, store } = await launchSeller('/my-store');
    await screen.findByText(store.name);
    await deleteSellerStore(createDevServerContext(), seller.id);
    phone.returnToForeground();
    return phone;
  }

  test('gives way to a notice and the offer', async () => {
    await launchAndDeleteStore();

    expect(await screen.findByText(NOTICE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open a store' })).toBeOnTheScreen();
  });

  test('has no notice on the next launch once it is closed', async () => {
    const phone = await launchAndDeleteStore();
    await screen.findByText(NOTICE);
    await press('Close');
    await waitForAbsence(NOTICE);

    await phone.launch('/my-store');

    await screen.findByText('Your free online store');
    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});

test('Share catalogue lets a suspended seller write to support', async () => {
  const { phone, seller } = await launchSeller('/share-catalogue');
  await screen.findByText('Save poster to gallery');
  await suspendSeller(seller);
  phone.returnToForeground();

  await press('Write to Etala');

  expect(phone.device.openedUrls).toEqual([`mailto:${phone.dependencies.config.supportEmail}`]);
});
