import { screen } from '@testing-library/react-native';

import { COLLECTIONS } from '@/domain/collections';
import { getAdminClient } from '@/tests/support/admin';
import { readListing, updateSeededRecord } from '@/tests/support/fixtures';
import { launchSeller } from '@/tests/support/sellerActions';
import { fill, press } from '@/tests/support/userActions';
import { waitUntil } from '@/tests/support/waitUntil';

function waitForStoredStore(store, expectedFields) {
  const document = getAdminClient().firestore.doc(`${COLLECTIONS.stores}/${store.id}`);
  return waitUntil(async () => expect((await document.get()).data()).toMatchObject(expectedFields));
}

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

test('a city with another currency is rejected as soon as it is chosen', async () => {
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

test('an edit restored after a kill leaves the field that another phone changed', async () => {
  const { phone, store } = await launchSeller('/edit-store');
  await fill('Store name', 'Awa Couture');
  await updateSeededRecord(store, { district: 'Cocody' });
  await phone.launch('/my-store');
  await screen.findByText(/Cocody/);

  await press('Edit my store');
  await press('Save');

  await waitForStoredStore(store, { name: 'Awa Couture', district: 'Cocody' });
});

test('a saved edit is not offered again', async () => {
  const { phone } = await launchSeller('/edit-store');
  await fill('Store name', 'Awa Couture');
  await press('Save');
  await screen.findByText('Store saved');

  await phone.launch('/edit-store');

  await screen.findByDisplayValue('Awa Couture');
  expect(screen.queryByText('We kept what you had entered.')).toBeNull();
});

test("Start over returns a restored edit to the store's values", async () => {
  const { phone, store } = await launchSeller('/edit-store');
  await fill('Store name', 'Awa Couture');
  await phone.launch('/edit-store');

  await press('Start over');
  await press('Discard');

  expect(await screen.findByDisplayValue(store.name)).toBeOnTheScreen();
});

describe('Go to Home on a link opened over an unsaved form', () => {
  async function goHomeFromLink() {
    const { phone, city } = await launchSeller('/edit-store');
    await fill('Store name', 'Awa Couture');
    phone.openLink('https://etala.example/no-such-page');
    await press('Go to Home');
    return city;
  }

  test('returns to the form to ask about it', async () => {
    await goHomeFromLink();

    await press('Keep editing');

    expect(screen.getByDisplayValue('Awa Couture')).toBeOnTheScreen();
  });

  test('reaches Home once the form is discarded', async () => {
    const city = await goHomeFromLink();

    await press('Discard');

    expect(await screen.findByText(`Search in ${city.name}`)).toBeOnTheScreen();
  });
});
