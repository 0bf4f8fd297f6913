import { screen } from '@testing-library/react-native';

import { buildStoreUrl } from '@/domain/links';
import { getAdminClient } from '@/tests/support/admin';
import { createAppPhone } from '@/tests/support/appPhone';
import { createUniqueCity, seedSeller } from '@/tests/support/fixtures';
import { launchSeller } from '@/tests/support/sellerActions';
import { fill, press } from '@/tests/support/userActions';
import { waitUntil } from '@/tests/support/waitUntil';
import { decodeQrCode } from '@/tests/web/support/decodeQrCode';

async function openShareScreen() {
  const { phone, seller, store } = await launchSeller('/my-store');
  await press('Share catalogue');
  await screen.findByRole('button', { name: /^Copy the link/ });
  const storeUrl = buildStoreUrl(phone.dependencies.config.publicBaseUrl, store.slug);
  return { phone, seller, storeUrl };
}

test('acceptance 10: the poster saved to the gallery has a QR code of the store link', async () => {
  const { phone, storeUrl } = await openShareScreen();

  await press('Save poster to gallery');

  await screen.findByText('Poster saved to your gallery');
  expect(await decodeQrCode(phone.gallery.images[0])).toBe(storeUrl);
});

test('the poster is saved without a network', async () => {
  const { phone } = await openShareScreen();
  phone.setNetwork('offline');

  await press('Save poster to gallery');

  expect(await screen.findByText('Poster saved to your gallery')).toBeOnTheScreen();
});

test('a denied permission is explained, and the poster can be shared instead', async () => {
  const { phone, storeUrl } = await openShareScreen();
  phone.gallery.isPermissionGranted = false;

  await press('Save poster to gallery');
  await screen.findByText('Etala cannot save to your gallery');
  await press('Share the poster as an image');

  const { bytes } = await waitUntil(() => phone.device.sharedFiles[0] ?? null);
  expect(await decodeQrCode(bytes)).toBe(storeUrl);
});

test('a failed save shows an error', async () => {
  const { phone } = await openShareScreen();
  phone.dependencies.photoLibrary.saveImage = () => Promise.reject(new Error('ENOSPC'));

  await press('Save poster to gallery');

  expect(await screen.findByRole('alert')).toHaveTextContent(/could not be made/);
});

test('pressing the link copies it', async () => {
  const { phone, storeUrl } = await openShareScreen();

  await press(/^Copy the link/);

  expect(phone.device.clipboardText).toBe(storeUrl);
});

test.each([
  ['WhatsApp', 'https://wa.me/', 'text'],
  ['Facebook', 'https://www.facebook.com/sharer/sharer.php', 'u'],
])('%s opens with the store link', async (label, expectedEndpoint, parameterName) => {
  const { phone, storeUrl } = await openShareScreen();

  await press(label);

  const url = new URL(await waitUntil(() => phone.device.openedUrls[0] ?? null));
  expect(url.origin + url.pathname).toBe(expectedEndpoint);
  expect(url.searchParams.get(parameterName)).toContain(storeUrl);
});

test.each(['Other', 'WhatsApp'])(
  'without WhatsApp, %s opens the share sheet with the link',
  async (label) => {
    const { phone, storeUrl } = await openShareScreen();
    phone.device.isWhatsAppInstalled = false;

    await press(label);

    expect(await waitUntil(() => phone.device.sharedMessages[0] ?? null)).toContain(storeUrl);
  },
);

test('a store without an active item warns that its catalogue is empty', async () => {
  await openShareScreen();

  expect(await screen.findByText(/^No item is online yet/)).toBeOnTheScreen();
});

test('a store opened offline has no link until it has synced', async () => {
  const phone = await createAppPhone({
    city: createUniqueCity(),
    sellerId: (await seedSeller()).id,
  });
  await phone.launch('/open-store');
  await fill('Store name', 'Chez Fanta');
  phone.setNetwork('offline');
  await press('Open my store');
  await screen.findByText(/^Your store is open/);

  await phone.launch('/share-catalogue');
  await screen.findByText('Your store is not online yet');
  expect(screen.queryByRole('button', { name: /link|poster/ })).toBeNull();

  phone.setNetwork('online');
  expect(await screen.findByRole('button', { name: /\/s\/chez-fanta/ })).toBeOnTheScreen();
});

test('a suspended store is told that its link does not work', async () => {
  const { phone, seller } = await openShareScreen();

  await getAdminClient().firestore.doc(`sellers/${seller.id}`).update({ suspended: true });
  phone.returnToForeground();

  expect(await screen.findByText(/^Its link does not work/)).toBeOnTheScreen();
});
