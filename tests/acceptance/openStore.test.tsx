import { screen } from '@testing-library/react-native';

import { COLLECTIONS } from '@/domain/collections';
import { getAdminClient } from '@/tests/support/admin';
import { createAppPhone } from '@/tests/support/appPhone';
import {
  createUniqueCity,
  createUniquePhoneNumber,
  readListing,
  readSignInCode,
  seedItem,
  seedSeller,
  seedStore,
} from '@/tests/support/fixtures';
import { fillItemForm, launchSeller } from '@/tests/support/sellerActions';
import { fill, press } from '@/tests/support/userActions';
import { waitUntil } from '@/tests/support/waitUntil';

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
  await fill('6-digit code', await readSignInCode(phoneNumber));
}

function waitForStoredStore(store, expectedFields) {
  const document = getAdminClient().firestore.doc(`${COLLECTIONS.stores}/${store.id}`);
  return waitUntil(async () => expect((await document.get()).data()).toMatchObject(expectedFields));
}

test('a new seller signs in with a national number, opens a store and publishes', async () => {
  const { city } = await launchSignIn();
  const phoneNumber = createUniquePhoneNumber();

  await submitNumber(phoneNumber.replace('+225', ''));
  await fill('6-digit code', await readSignInCode(phoneNumber));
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

test('a store opened from the Cashier tab returns to the cashier', async () => {
  const sellerId = (await seedSeller()).id;
  const phone = await createAppPhone({ city: createUniqueCity(), sellerId });
  await phone.launch('/cashier');
  await press('Open a store');

  await fill('Store name', 'Atelier Koné');
  await press('Open my store');

  expect(await screen.findByRole('button', { name: 'New sale' })).toBeOnTheScreen();
});

test('a returning seller gets the store back instead of the setup form', async () => {
  const { seller, store } = await seedStore();
  await seedItem(store);
  await launchSignIn();

  await signIn(seller.phone);

  expect(await screen.findByRole('button', { name: 'My items, 1' })).toBeOnTheScreen();
});

test('the seller is still signed in after an offline restart', async () => {
  const { phone, store } = await launchSeller('/my-store');
  await screen.findByText(store.name);
  phone.setNetwork('offline');

  await phone.launch('/my-store');

  expect(await screen.findByText(store.name)).toBeOnTheScreen();
});

test('an interrupted restore continues on Retry', async () => {
  const { seller, store, city } = await seedStore();
  const phone = await createAppPhone({ city, sellerId: seller.id });
  phone.setNetwork('offline');
  await phone.launch('/my-store');
  await screen.findByText('Waiting for the network');

  phone.network.setMode('online');
  await press('Retry');

  expect(await screen.findByText(store.name)).toBeOnTheScreen();
});

test('an 8-digit Ivorian number is told that numbers now have 10', async () => {
  await launchSignIn();

  await submitNumber('07 12 34 56');

  expect(await screen.findByText(/now have 10 digits/)).toBeOnTheScreen();
});

test('a wrong code says how many tries are left', async () => {
  await launchSignIn();
  const phoneNumber = createUniquePhoneNumber();
  await submitNumber(phoneNumber);
  const code = await readSignInCode(phoneNumber);

  await fill('6-digit code', code === '000000' ? '111111' : '000000');

  expect(await screen.findByText(/not the right code.*4 tries left/)).toBeOnTheScreen();
});

test('a code typed without a network can be retried without retyping', async () => {
  const { phone } = await launchSignIn();
  const phoneNumber = createUniquePhoneNumber();
  await submitNumber(phoneNumber);
  await screen.findByText('Enter your code');
  phone.setNetwork('offline');
  await fill('6-digit code', await readSignInCode(phoneNumber));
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

test('store setup links to the terms', async () => {
  const phone = await createAppPhone({
    city: createUniqueCity(),
    sellerId: (await seedSeller()).id,
  });
  await phone.launch('/open-store');

  await press('Terms');

  const { publicBaseUrl } = phone.dependencies.config;
  expect(phone.device.openedUrls).toEqual([`${publicBaseUrl}/terms?lang=en`]);
});

test('Settings is reachable without a store', async () => {
  const phone = await createAppPhone({ city: createUniqueCity() });
  await phone.launch('/my-store');

  await press('Settings');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test("a rename reaches the store's listings", async () => {
  const { items } = await launchSeller('/edit-store', { items: [{}] });

  await fill('Store name', 'Awa Couture');
  await press('Save');

  await waitUntil(async () =>
    expect((await readListing(items[0].id)).store.name).toBe('Awa Couture'),
  );
});

test('a logo from the gallery is uploaded', async () => {
  const { store } = await launchSeller('/edit-store');
  await press('Add a logo');
  await screen.findByText('Change the logo');

  await press('Save');

  await waitForStoredStore(store, { logo_url: expect.stringMatching(/\.jpg$/) });
});

test('a city with another currency is refused as soon as it is chosen', async () => {
  await launchSeller('/edit-store');
  await press(/^City/);
  await press('Change country');
  await fill('Find your country', 'Nigeria');
  await press('Nigeria');

  await press(/^Lagos/);

  expect(await screen.findByText(/^Your prices are in F CFA/)).toBeOnTheScreen();
});

test('a WhatsApp number in its old form is accepted after testing the link', async () => {
  const { phone, store } = await launchSeller('/edit-store');
  await fill('WhatsApp number', '07 12 34 56');
  await press('Save');
  await screen.findByText(/test the link below/);

  await press('Test my WhatsApp link');
  await waitUntil(() => screen.queryByText(/test the link below/) === null);
  await press('Save');

  expect(phone.device.openedUrls).toEqual([expect.stringContaining('wa.me/22507123456?')]);
  await waitForStoredStore(store, { whatsapp: '+22507123456' });
});

test('a suspended seller is told so on My store', async () => {
  const { phone, seller, store } = await launchSeller('/my-store');
  await screen.findByText(store.name);
  const sellerDocument = getAdminClient().firestore.doc(`${COLLECTIONS.sellers}/${seller.id}`);
  await sellerDocument.update({ suspended: true });

  phone.returnToForeground();

  expect(await screen.findByText('Your store is suspended.')).toBeOnTheScreen();
});
