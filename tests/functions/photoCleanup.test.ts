import { writePhoto } from '@/dev/demo/writeRecords';
import { DAY_MS } from '@/domain/duration';
import { runMaintenance } from '@/functions/src/scheduled/maintenance';
import { handleStoreWritten } from '@/functions/src/triggers/storeWritten';

import { createJpeg } from '../support/fixtures';
import { createServerWithListing } from './testServer';

async function createPhotoServer() {
  const { server, store, item } = await createServerWithListing();
  const uploadPhoto = async () => writePhoto(server.context, store, await createJpeg());
  const listUrlsAfter = async (dayCount) => {
    await runMaintenance(server.context, Date.now() + dayCount * DAY_MS);
    return (await server.readCollection('media_files')).map(({ url }) => url);
  };
  return { server, store, item, uploadPhoto, listUrlsAfter };
}

test('deleting an item deletes its photos at once', async () => {
  const { server, item } = await createPhotoServer();
  await server.updateItem(item, { deleted_at: Date.now(), photo_urls: [], status: 'draft' });
  expect(await server.readCollection('media_files')).toEqual([]);
});

test('deleting an item keeps a photo that another item uses', async () => {
  const { server, store, item } = await createPhotoServer();
  await server.publishItem(store, { photo_urls: item.photo_urls });
  await server.updateItem(item, { deleted_at: Date.now(), photo_urls: [] });
  expect(await server.readCollection('media_files')).toHaveLength(1);
});

test("deleting an item keeps another store's photo that it named", async () => {
  const { server, item } = await createPhotoServer();
  const otherStore = await server.publishStore();
  const unusedUrl = await writePhoto(server.context, otherStore, await createJpeg());
  await server.updateItem(item, { deleted_at: Date.now(), photo_urls: [unusedUrl] });
  expect(await server.readCollection('media_files')).toMatchObject([{ url: unusedUrl }]);
});

test('a replaced photo is deleted after 7 days', async () => {
  const { server, item, uploadPhoto, listUrlsAfter } = await createPhotoServer();
  const newUrl = await uploadPhoto();
  await server.updateItem(item, { photo_urls: [newUrl] });
  expect(await listUrlsAfter(6)).toHaveLength(2);
  expect(await listUrlsAfter(8)).toEqual([newUrl]);
});

test("a replaced photo stays when a second phone's edit brings it back", async () => {
  const { server, item, listUrlsAfter } = await createPhotoServer();
  await server.updateItem(item, { photo_urls: [] });
  await server.updateItem(item, { photo_urls: item.photo_urls });
  expect(await listUrlsAfter(8)).toEqual(item.photo_urls);
});

test('a replaced logo is deleted and the current one stays', async () => {
  const { server, store, item, uploadPhoto, listUrlsAfter } = await createPhotoServer();
  const logoUrls = [await uploadPhoto(), await uploadPhoto()];
  for (const logo_url of logoUrls) {
    const event = await server.editAsSeller(`stores/${store.id}`, { logo_url });
    await handleStoreWritten(server.context, event);
  }
  expect(await listUrlsAfter(8)).not.toContain(logoUrls[0]);
  expect((await listUrlsAfter(31)).sort()).toEqual([...item.photo_urls, logoUrls[1]].sort());
});

test('a photo that nothing ever used is deleted after 30 days', async () => {
  const { item, uploadPhoto, listUrlsAfter } = await createPhotoServer();
  await uploadPhoto();
  expect(await listUrlsAfter(29)).toHaveLength(2);
  expect(await listUrlsAfter(31)).toEqual(item.photo_urls);
});

test("a photo stays while its item's other photos are still uploading", async () => {
  const { server, item, uploadPhoto, listUrlsAfter } = await createPhotoServer();
  const uploadedUrl = await uploadPhoto();
  await server.updateItem(item, { pending_photos: [uploadedUrl, 'local-photo'] });
  expect(await listUrlsAfter(31)).toContain(uploadedUrl);
});

test('a photo stays after a change of PUBLIC_BASE_URL', async () => {
  const { server, item, listUrlsAfter } = await createPhotoServer();
  server.context.settings.publicBaseUrl = 'https://new.example';
  expect(await listUrlsAfter(31)).toEqual(item.photo_urls);
});
