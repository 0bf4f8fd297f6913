import { TextDecoder } from 'node:util';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';
import sharp from 'sharp';

import { createMemoryFileStore } from '@/tests/support/memoryFileStore';
import { createDevice, setActiveDevice } from '@/tests/support/native/device';

const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

let compressPhoto;
let fileStore;

// Skia's mock reads CanvasKit when it is evaluated.
beforeAll(async () => {
  // CanvasKit decodes UTF-16, which Expo's TextDecoder does not support.
  globalThis.TextDecoder = TextDecoder;
  await LoadSkiaWeb();
  ({ compressPhoto } = jest.requireActual('./photoCompression'));
});

beforeEach(() => {
  fileStore = createMemoryFileStore();
  setActiveDevice(createDevice(fileStore));
});

function createImage(width, height, background = 'red') {
  return sharp({ create: { width, height, channels: 4, background } });
}

async function compressAndOpen(image) {
  const result = await compressPhoto(fileStore, fileStore.addCachedFile(await image.toBuffer()));
  return sharp(await fileStore.readBytes(result.value));
}

async function readPixel(image, left, top) {
  return [...(await image.extract({ left, top, width: 1, height: 1 }).raw().toBuffer())];
}

describe.each(['png', 'webp'])('compressPhoto of a %s logo with a transparent margin', (format) => {
  const createLogo = () =>
    createImage(100, 100, 'black')
      .extend({ top: 50, right: 50, bottom: 50, left: 50, background: TRANSPARENT })
      .toFormat(format);

  test('makes the margin white', async () => {
    expect(await readPixel(await compressAndOpen(createLogo()), 0, 0)).toEqual([255, 255, 255]);
  });

  test('keeps the drawing', async () => {
    expect(await readPixel(await compressAndOpen(createLogo()), 100, 100)).toEqual([0, 0, 0]);
  });
});

test.each([
  [4000, 3000, { width: 1280, height: 960 }],
  [1281, 2139, { width: 767, height: 1280 }],
  [6000, 1, { width: 1280, height: 1 }],
  [400, 300, { width: 400, height: 300 }],
])('compressPhoto resizes %i × %i to %j', async (width, height, expectedSize) => {
  const photo = await compressAndOpen(createImage(width, height).jpeg());

  expect(await photo.metadata()).toMatchObject(expectedSize);
});

test('compressPhoto reports a truncated output file as storage_failed', async () => {
  const sourceUri = fileStore.addCachedFile(await createImage(400, 300).jpeg().toBuffer());
  const { addCachedFile } = fileStore;
  fileStore.addCachedFile = (bytes) => addCachedFile(bytes.subarray(0, 100));

  expect(await compressPhoto(fileStore, sourceUri)).toEqual({ errorCode: 'storage_failed' });
});
