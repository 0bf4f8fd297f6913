import { screen } from '@testing-library/react-native';
import sharp from 'sharp';

import { MAX_PHOTO_EDGE_PX, TARGET_PHOTO_BYTES } from '@/domain/limits';
import { createJpeg } from '@/tests/support/fixtures';
import { launchSeller, waitForStoredItem } from '@/tests/support/sellerActions';
import { fill, press } from '@/tests/support/userActions';

function createNoisyJpeg(width, height) {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 };
  return sharp({ create: { width, height, channels: 3, noise } })
    .jpeg()
    .toBuffer();
}

test('a detailed portrait photo is stored within the size limits', async () => {
  const { phone } = await launchSeller('/items/new');
  phone.device.nextPhotos = [await createNoisyJpeg(1500, 2000)];

  await press('Gallery');
  await screen.findByText('1 of 5 photos');

  const [, bytes] = [...phone.fileStore.files].find(([uri]) => uri.includes('/documents/'));
  expect(bytes.byteLength).toBeLessThanOrEqual(TARGET_PHOTO_BYTES);
  const { width, height } = await sharp(bytes).metadata();
  expect(Math.max(width, height)).toBeLessThanOrEqual(MAX_PHOTO_EDGE_PX);
});

test('the camera adds a photo', async () => {
  await launchSeller('/items/new');

  await press('Camera');
  await press('Take the photo');

  expect(await screen.findByText('1 of 5 photos')).toBeOnTheScreen();
});

test('a denied camera permission offers the gallery', async () => {
  const { phone } = await launchSeller('/items/new');
  phone.device.permissions.camera = 'denied';

  await press('Camera');
  await screen.findByText('Etala cannot use the camera');
  await press('Choose from gallery');

  expect(await screen.findByText('1 of 5 photos')).toBeOnTheScreen();
});

test('the camera opens once it has been allowed in the settings', async () => {
  const { phone } = await launchSeller('/items/new');
  phone.device.permissions.camera = 'denied';
  await press('Camera');
  await press('Open phone settings');

  phone.device.permissions.camera = 'granted';
  await press('Allow the camera');

  expect(await screen.findByRole('button', { name: 'Take the photo' })).toBeOnTheScreen();
});

test("a denied gallery permission leads to the phone's settings", async () => {
  const { phone } = await launchSeller('/items/new');
  phone.device.permissions.gallery = 'denied';

  await press('Gallery');
  await screen.findByText(/open Etala and allow Photos/);
  await press('Open phone settings');

  expect(phone.device.settingsOpenCount).toBe(1);
});

test('a file that is not a picture is named as the cause', async () => {
  const { phone } = await launchSeller('/items/new');
  phone.device.nextPhotos = [Buffer.from('not an image')];

  await press('Gallery');

  expect(await screen.findByText(/^This picture could not be read/)).toBeOnTheScreen();
});

test('the form takes five photos at most', async () => {
  const { phone } = await launchSeller('/items/new');
  phone.device.nextPhotos = await Promise.all(Array.from({ length: 6 }, () => createJpeg()));

  await press('Gallery');

  await screen.findByText(/^5 of 5 photos/);
  expect(screen.queryByRole('button', { name: 'Gallery' })).toBeNull();
});

test('the chosen cover is the first published photo', async () => {
  const { phone, store } = await launchSeller('/items/new');
  phone.device.nextPhotos = [await createJpeg(400, 300), await createJpeg(500, 300)];
  await press('Gallery');
  await press('Photo 2');
  await press('Use as cover');
  await fill('Price', '5000');
  await fill('Name', 'Robe fleurie');

  await press('Publish');

  const item = await waitForStoredItem(store, { status: 'active', pending_photos: null });
  const cover = await (await fetch(item.photo_urls[0])).arrayBuffer();
  expect((await sharp(Buffer.from(cover)).metadata()).width).toBe(500);
});

test('a photo picked while Android killed the app joins the restored form', async () => {
  const { phone } = await launchSeller('/items/new');
  await fill('Name', 'Robe fleurie');
  phone.device.pendingPhotos = [await createJpeg()];
  await press('Gallery');

  await phone.launch('/items/new');

  expect(await screen.findByText('1 of 5 photos')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Robe fleurie')).toBeOnTheScreen();
});

test('a camera that fails is not described as a denied permission', async () => {
  const { phone } = await launchSeller('/items/new');
  phone.device.nextPhotos = [];

  await press('Camera');
  await press('Take the photo');

  expect(await screen.findByText('The camera did not respond')).toBeOnTheScreen();
});

test('Finish later keeps a photo that was still being prepared', async () => {
  const { phone } = await launchSeller('/items/new');
  const { persistFile } = phone.fileStore;
  let finishImport;
  const importDelay = new Promise((resolve) => (finishImport = resolve));
  phone.fileStore.persistFile = (...args) => importDelay.then(() => persistFile(...args));
  await press('Gallery');
  await screen.findByLabelText('Preparing the photo');

  await press('Back');
  await screen.findByText('Finish later');
  finishImport();
  await press('Finish later');
  await press('Sell');

  expect(await screen.findByText('1 of 5 photos')).toBeOnTheScreen();
});
