import { randomUUID } from 'node:crypto';

import { buildMediaPath, buildPhotoUrl } from '@/domain/links';
import { MediaRejectedError } from '@/domain/media';
import { readPhoto } from '@/functions/src/media/mediaStorage';
import { NetworkError } from '@/services/connectivity';

import { getAdminClient } from '../support/admin';
import { createJpeg, seedStore } from '../support/fixtures';
import { createPhone } from '../support/simulatedPhone';

async function createSellerPhone() {
  const { seller, store } = await seedStore();
  const phone = await createPhone();
  await phone.signInAsSeller(seller.id);
  const photoUri = phone.fileStore.addCachedFile(new Uint8Array(await createJpeg()));
  const mediaPath = buildMediaPath(store.id, randomUUID());
  return { phone, mediaStore: phone.context.mediaStore, photoUri, mediaPath };
}

test('upload stores the photo and resolves to its URL', async () => {
  const { phone, mediaStore, photoUri, mediaPath } = await createSellerPhone();
  const url = await mediaStore.upload(photoUri, mediaPath);
  expect(url).toBe(buildPhotoUrl(phone.context.config.publicBaseUrl, mediaPath));
  expect(await readPhoto(getAdminClient().firestore, mediaPath, 'jpg')).not.toBeNull();
});

test('remove deletes the photo', async () => {
  const { mediaStore, photoUri, mediaPath } = await createSellerPhone();
  await mediaStore.remove(await mediaStore.upload(photoUri, mediaPath));
  expect(await readPhoto(getAdminClient().firestore, mediaPath, 'jpg')).toBeNull();
});

test("upload to another seller's store throws MediaRejectedError with the cause", async () => {
  const { mediaStore, photoUri } = await createSellerPhone();
  const { store: otherStore } = await seedStore();
  const upload = mediaStore.upload(photoUri, buildMediaPath(otherStore.id, randomUUID()));
  await expect(upload).rejects.toBeInstanceOf(MediaRejectedError);
  await expect(upload).rejects.toMatchObject({ errorCode: 'not_store_owner' });
});

test('upload without a network throws NetworkError', async () => {
  const { phone, mediaStore, photoUri, mediaPath } = await createSellerPhone();
  phone.network.setMode('offline');
  await expect(mediaStore.upload(photoUri, mediaPath)).rejects.toBeInstanceOf(NetworkError);
});

test('upload can be repeated after a lost response', async () => {
  const { phone, mediaStore, photoUri, mediaPath } = await createSellerPhone();
  phone.network.setMode('response_lost');
  await expect(mediaStore.upload(photoUri, mediaPath)).rejects.toBeInstanceOf(NetworkError);
  phone.network.setMode('online');
  await expect(mediaStore.upload(photoUri, mediaPath)).resolves.toContain(mediaPath);
});
