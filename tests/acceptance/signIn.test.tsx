import { screen } from '@testing-library/react-native';

import { COLLECTIONS } from '@/domain/collections';
import { MAX_SIGN_IN_ATTEMPTS, SIGN_IN_CODE_INTERVAL_MS } from '@/domain/limits';
import * as functionCalls from '@/services/firebase/callFunction';
import { getAdminClient } from '@/tests/support/admin';
import { createAppPhone } from '@/tests/support/appPhone';
import {
  createUniqueCity,
  createUniquePhoneNumber,
  readSignInCode,
  seedItem,
  seedSeller,
  seedStore,
} from '@/tests/support/fixtures';
import { fillItemForm } from '@/tests/support/sellerActions';
import { fill, fillSignInCode, press } from '@/tests/support/userActions';
import { waitUntil } from '@/tests/support/waitUntil';

afterEach(() => jest.restoreAllMocks());

async function launchSignIn() {
  const city = createUniqueCity();
  const phone = await createAppPhone({ city });
  await phone.launch('/my-store');
  await press('Open a store');
  return { phone, city };
}

async function submitNumber(text) {
  await fill('Phone number', text);
  await press('Send the code');
}

async function signIn(phoneNumber) {
  await submitNumber(phoneNumber);
  await fillSignInCode(await readSignInCode(phoneNumber));
}

/** Launches sign-in, requests a code, and resolves to a code that differs from it. */
async function requestWrongCode() {
  await launchSignIn();
  const phoneNumber = createUniquePhoneNumber();
  await submitNumber(phoneNumber);
  return (await readSignInCode(phoneNumber)) === '000000' ? '111111' : '000000';
}

function rejectNextCall(details) {
  jest.spyOn(functionCalls, 'callFunction').mockRejectedValueOnce({ details });
}

test('a new seller signs in with a national number, opens a store and publishes', async () => {
  const { city } = await launchSignIn();
  const phoneNumber = createUniquePhoneNumber();

  await submitNumber(phoneNumber.replace('+225', ''));
  await fillSignInCode(await readSignInCode(phoneNumber));
  await fill('Store name', 'Atelier Koné');
  await press(/^Type of business/);
  await press('Tailor');
  await press('Open my store');
  await fillItemForm('Boubou brodé');
  await press('Publish');

  const listings = getAdminClient().firestore.collection(COLLECTIONS.listings);
  const listing = await waitUntil(async () => {
    const { docs } = await listings.where('city_id', '==', city.id).get();
    return docs[0]?.data() ?? null;
  });
  expect(listing.store).toMatchObject({
    name: 'Atelier Koné',
    business_type: 'tailor',
    whatsapp: phoneNumber,
  });
});

test('a returning seller gets the store back instead of the setup form', async () => {
  const { seller, store } = await seedStore();
  await seedItem(store);
  await launchSignIn();

  await signIn(seller.phone);

  expect(await screen.findByRole('button', { name: 'My items, 1' })).toBeOnTheScreen();
});

test('an 8-digit Ivorian number is told that numbers now have 10', async () => {
  await launchSignIn();

  await submitNumber('07 12 34 56');

  expect(await screen.findByText(/now have 10 digits/)).toBeOnTheScreen();
});

test('a wrong code says how many tries are left', async () => {
  const wrongCode = await requestWrongCode();

  await fillSignInCode(wrongCode);

  expect(await screen.findByText(/not the right code.*4 tries left/)).toBeOnTheScreen();
});

test('a code typed without a network can be retried without retyping', async () => {
  const { phone } = await launchSignIn();
  const phoneNumber = createUniquePhoneNumber();
  await submitNumber(phoneNumber);
  await screen.findByText('Enter your code');
  phone.setNetwork('offline');
  await fillSignInCode(await readSignInCode(phoneNumber));
  await screen.findByText(/^No network/);

  phone.setNetwork('online');
  await press('Retry');

  expect(await screen.findByLabelText('Store name')).toBeOnTheScreen();
});

test('asking again within a minute returns to the code with a countdown', async () => {
  await launchSignIn();
  await submitNumber(createUniquePhoneNumber());
  await press('Change');

  await press('Send the code');

  expect(await screen.findByText(/^Send a new code in \d:\d\d$/)).toBeOnTheScreen();
});

test('a new code can be requested once the countdown has ended', async () => {
  await launchSignIn();
  await submitNumber(createUniquePhoneNumber());
  await screen.findByText(/^Send a new code in/);

  const getRealNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealNow() + SIGN_IN_CODE_INTERVAL_MS);

  expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
});

test("the system's back button returns from the code to the typed number", async () => {
  const { phone } = await launchSignIn();
  const phoneNumber = createUniquePhoneNumber();
  await submitNumber(phoneNumber);
  await screen.findByText('Enter your code');

  phone.pressBackButton();

  expect(await screen.findByDisplayValue(phoneNumber)).toBeOnTheScreen();
});

test('the last wrong code says to ask for a new one', async () => {
  const wrongCode = await requestWrongCode();
  for (let remainingCount = MAX_SIGN_IN_ATTEMPTS - 1; remainingCount > 0; remainingCount -= 1) {
    await fillSignInCode(wrongCode);
    await screen.findByText(new RegExp(`You have ${remainingCount} tr`));
  }

  await fillSignInCode(wrongCode);

  expect(await screen.findByText(/^Too many wrong codes/)).toBeOnTheScreen();
});

test('an expired code says to ask for a new one', async () => {
  const wrongCode = await requestWrongCode();
  await screen.findByText('Enter your code');
  rejectNextCall({ errorCode: 'code_expired' });

  await fillSignInCode(wrongCode);

  expect(await screen.findByText(/^This code is no longer valid/)).toBeOnTheScreen();
});

test('a suspended account is given the support address', async () => {
  const seller = await seedSeller();
  const sellerDocument = getAdminClient().firestore.doc(`${COLLECTIONS.sellers}/${seller.id}`);
  await sellerDocument.update({ suspended: true });
  await launchSignIn();

  await signIn(seller.phone);

  expect(await screen.findByText(/account is suspended\. Write to \S+@/)).toBeOnTheScreen();
});

test.each([
  ['invalid_phone', /^This number cannot receive an SMS/],
  ['country_not_supported', /^We cannot send codes to this country/],
  ['too_many_codes', /^Too many codes were sent today/],
  ['sms_unavailable', /^The SMS could not be sent/],
  ['code_of_a_newer_server', /^Something went wrong on our side/],
])('a code request rejected with %s says why', async (errorCode, expectedMessage) => {
  await launchSignIn();
  rejectNextCall({ errorCode });

  await submitNumber(createUniquePhoneNumber());

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a screen reader gets the code as one control with its digits', async () => {
  await requestWrongCode();

  await fillSignInCode('48');

  const control = screen.getByRole('button', { name: '6-digit code' });
  expect(control).toHaveAccessibilityValue({ text: '4 8' });
  expect(screen.queryAllByTestId('otp-input')).toEqual([]);
});
