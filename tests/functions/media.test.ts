import { randomBytes, randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { Timestamp } from 'firebase-admin/firestore';
import sharp from 'sharp';

import { MAX_UPLOAD_BYTES, MAX_UPLOADS_PER_DAY } from '@/domain/limits';
import { deleteSellerAccount } from '@/functions/src/deletion/requestDeletion';
import { handleMediaRequest } from '@/functions/src/http/media';
import { serveMedia } from '@/functions/src/http/serveMedia';

import { createJpeg } from '../support/fixtures';
import { createTestServer } from './testServer';

/** Token verification is replaced here; httpMediaStore.test.ts sends real tokens. */
async function createMediaServer() {
  const server = createTestServer();
  const store = await server.publishStore();
  jest
    .spyOn(server.context.auth, 'verifyIdToken')
    .mockImplementation(async (token) => ({ uid: store.owner_id, seller: token === 'seller' }));
  const photoId = randomUUID();
  const send = (
    rawBody,
    { method = 'POST', path = `/${store.id}/${photoId}`, token = 'seller' } = {},
  ) =>
    handleMediaRequest(server.context, {
      method,
      path,
      rawBody,
      headers: { authorization: `Bearer ${token}` },
    });
  const download = (extension) => serveMedia(server.context, store.id, `${photoId}.${extension}`);
  const readMetadata = async (extension) =>
    sharp(await (await download(extension)).arrayBuffer()).metadata();
  return { ...server, store, photoId, send, download, readMetadata };
}

/** Pads a JPEG after its end marker, where decoders ignore the bytes. */
async function createJpegOfSize(byteCount) {
  return Buffer.concat([await createJpeg()], byteCount);
}

/** Rewrites the dimensions in the frame header of a small JPEG. */
async function createJpegClaiming(edgePx) {
  const jpeg = await createJpeg();
  const frameOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(edgePx, frameOffset + 5);
  jpeg.writeUInt16BE(edgePx, frameOffset + 7);
  return jpeg;
}

describe('an upload', () => {
  test('returns the URL of the photo', async () => {
    const { send, context, store, photoId } = await createMediaServer();
    expect(await send(await createJpeg())).toEqual({
      status: 200,
      body: { url: `${context.settings.publicBaseUrl}/m/${store.id}/${photoId}.jpg` },
    });
  });

  test('of 1280 px is served as a JPEG and a 320 px WebP', async () => {
    const { send, readMetadata } = await createMediaServer();
    await send(await createJpeg(1280, 960));
    expect(await readMetadata('jpg')).toMatchObject({ format: 'jpeg', width: 1280, height: 960 });
    expect(await readMetadata('webp')).toMatchObject({ format: 'webp', width: 320, height: 240 });
  });

  test('is rotated upright and loses its EXIF data', async () => {
    const { send, readMetadata } = await createMediaServer();
    await send(
      await sharp(await createJpeg(400, 300))
        .withMetadata({ orientation: 6 })
        .toBuffer(),
    );
    const { width, height, exif } = await readMetadata('jpg');
    expect({ width, height, exif }).toEqual({ width: 300, height: 400, exif: undefined });
  });

  test('of noise is served within the 300 KB that a WhatsApp preview allows', async () => {
    const { send, download } = await createMediaServer();
    const raw = { width: 1280, height: 1280, channels: 3 };
    await send(
      await sharp(randomBytes(1280 * 1280 * 3), { raw })
        .jpeg({ quality: 30 })
        .toBuffer(),
    );
    const response = await download('jpg');
    expect(response.status).toBe(200);
    expect((await response.arrayBuffer()).byteLength).toBeLessThan(300_000);
  });

  test('to a stored path keeps the first content', async () => {
    const { send, readMetadata } = await createMediaServer();
    const firstResponse = await send(await createJpeg(400, 300));
    expect(await send(await createJpeg(100, 100))).toEqual(firstResponse);
    expect(await readMetadata('jpg')).toMatchObject({ width: 400 });
  });

  test('of exactly 512 KB is accepted', async () => {
    const { send } = await createMediaServer();
    expect((await send(await createJpegOfSize(MAX_UPLOAD_BYTES))).status).toBe(200);
  });

  test('is accepted as the 2 000th of the day, and the next is rejected', async () => {
    const { send, firestore, store } = await createMediaServer();
    await firestore.doc(`rate_limits/uploads_${store.owner_id}`).set({
      count: MAX_UPLOADS_PER_DAY - 1,
      expires_at: Timestamp.fromMillis(Date.now() + 3_600_000),
    });
    const jpeg = await createJpeg();
    expect((await send(jpeg)).status).toBe(200);
    const { body } = await send(jpeg, { path: `/${store.id}/${randomUUID()}` });
    expect(body.errorCode).toBe('upload_limit_reached');
  });

  test.each([
    ['one byte over 512 KB', () => createJpegOfSize(MAX_UPLOAD_BYTES + 1), 'upload_too_large'],
    ['of 20 MB', () => createJpegOfSize(20_000_000), 'upload_too_large'],
    ['of 1281 px', () => createJpeg(1281, 10), 'image_too_large'],
    ['that decodes to 60 000 px', () => createJpegClaiming(60_000), 'image_too_large'],
    ['of a truncated JPEG', async () => (await createJpeg()).subarray(0, 400), 'not_an_image'],
    ['of an SVG', () => Buffer.from('<svg width="9" height="9"/>'), 'not_an_image'],
    ['without a body', () => undefined, 'not_an_image'],
  ])('%s is rejected', async (_description, createBody, errorCode) => {
    const { send, readCollection } = await createMediaServer();
    expect((await send(await createBody())).body.errorCode).toBe(errorCode);
    expect(await readCollection('media_files')).toEqual([]);
  });

  test('of arbitrary bytes is rejected and changes nothing', async () => {
    const { send, listAllPaths } = await createMediaServer();
    const pathsBefore = await listAllPaths();
    const signature = fc.constantFrom([], [0xff, 0xd8, 0xff]);
    await fc.assert(
      fc.asyncProperty(signature, fc.uint8Array({ maxLength: 2000 }), async (prefix, bytes) => {
        const { body } = await send(Buffer.from([...prefix, ...bytes]));
        expect(body.errorCode).toBe('not_an_image');
      }),
    );
    expect(await listAllPaths()).toEqual(pathsBefore);
  });

  test('to an arbitrary path is rejected and changes nothing', async () => {
    const { send, listAllPaths, store } = await createMediaServer();
    const pathsBefore = await listAllPaths();
    const jpeg = await createJpeg();
    const path = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.webPath(),
      fc.constantFrom('', '..', 'a/b', 'a'.repeat(5000)).map((name) => `/${store.id}/${name}`),
    );
    await fc.assert(
      fc.asyncProperty(path, async (badPath) => {
        const { body } = await send(jpeg, { path: badPath });
        expect(['invalid_request', 'not_store_owner']).toContain(body.errorCode);
      }),
    );
    expect(await listAllPaths()).toEqual(pathsBefore);
  });

  test('by a buyer is rejected', async () => {
    const { send } = await createMediaServer();
    expect((await send(await createJpeg(), { token: 'buyer' })).status).toBe(401);
  });

  test("with a deleted account's still-valid token is rejected", async () => {
    const { send, context, store } = await createMediaServer();
    await deleteSellerAccount(context, store.owner_id);
    expect((await send(await createJpeg())).body.errorCode).toBe('account_inactive');
  });

  test('by a suspended seller is rejected', async () => {
    const { send, editInConsole, store } = await createMediaServer();
    await editInConsole(`sellers/${store.owner_id}`, { suspended: true });
    expect((await send(await createJpeg())).body.errorCode).toBe('account_inactive');
  });
});

describe('a removal', () => {
  test('deletes an unused photo', async () => {
    const { send, download } = await createMediaServer();
    await send(await createJpeg());
    await send(undefined, { method: 'DELETE' });
    expect((await download('jpg')).status).toBe(404);
  });

  test('keeps a photo that an item uses', async () => {
    const { send, download, publishItem, store } = await createMediaServer();
    await publishItem(store, { photo_urls: [(await send(await createJpeg())).body.url] });
    await send(undefined, { method: 'DELETE' });
    expect((await download('jpg')).status).toBe(200);
  });

  test("of another store's photo is rejected", async () => {
    const { send, publishStore } = await createMediaServer();
    const path = `/${(await publishStore()).id}/${randomUUID()}`;
    const { body } = await send(undefined, { method: 'DELETE', path });
    expect(body.errorCode).toBe('not_store_owner');
  });
});

describe('serveMedia', () => {
  test('lets a photo be cached for 7 days', async () => {
    const { send, download } = await createMediaServer();
    await send(await createJpeg());
    expect((await download('webp')).headers.get('Cache-Control')).toContain('max-age=604800');
  });

  test('responds 404 to arbitrary names', async () => {
    const { context } = createTestServer();
    const fileName = fc.tuple(fc.string(), fc.constantFrom('', '.jpg', '.webp'));
    await fc.assert(
      fc.asyncProperty(fc.string(), fileName, async (storeId, parts) => {
        expect((await serveMedia(context, storeId, parts.join(''))).status).toBe(404);
      }),
    );
  });
});
