import { screen } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';

import { COLLECTIONS } from '@/domain/collections';
import { SIGN_IN_CODE_INTERVAL_MS } from '@/domain/limits';
import { getAdminClient } from '@/tests/support/admin';
import { createAppPhone } from '@/tests/support/appPhone';
import {
  createUniqueCity,
  createUniquePhoneNumber,
  readSignInCode,
  seedStore,
} from '@/tests/support/fixtures';
import { launchSeller } from '@/tests/support/sellerActions';
import { fill, press } from '@/tests/support/userActions';

afterEach(() => jest.restoreAllMocks());

test('signing in again returns to a working backup', async () => {
  const { phone, seller } = await launchSeller('/backup');
  await screen.findByText('Everything is backed up');
  await signOut(phone.context.sellerClient.auth);
  phone.returnToForeground();

  await press('Sign in again');
  await press('Send the code');
  await fill('6-digit code', await readSignInCode(seller.phone));

  expect(await screen.findByText('Everything is backed up')).toBeOnTheScreen();
});

test('a new code can be requested once the countdown has ended', async () => {
  const phone = await createAppPhone({ city: createUniqueCity() });
  await phone.launch('/open-store');
  await fill('Phone number', createUniquePhoneNumber());
  await press('Send the code');
  await screen.findByText(/^Send a new code in/);

  const getRealNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealNow() + SIGN_IN_CODE_INTERVAL_MS);

  expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
});

test('a suspended seller’s store is still restored', async () => {
  const { seller, store, city } = await seedStore();
  const phone = await createAppPhone({ city, sellerId: seller.id });
  const sellerDocument = getAdminClient().firestore.doc(`${COLLECTIONS.sellers}/${seller.id}`);
  await sellerDocument.update({ suspended: true });

  await phone.launch('/my-store');

  expect(await screen.findByText(store.name)).toBeOnTheScreen();
});
