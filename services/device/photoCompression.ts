import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { MAX_PHOTO_EDGE_PX, MAX_UPLOAD_BYTES, TARGET_PHOTO_BYTES } from '@/domain/limits';

import type { FileStore } from '../dependencies';

/** Tried in order. Detailed subjects, such as wax prints, need the smaller sizes. */
const ENCODINGS = [
  { longEdgePx: MAX_PHOTO_EDGE_PX, quality: 0.75 },
  { longEdgePx: MAX_PHOTO_EDGE_PX, quality: 0.55 },
  { longEdgePx: 1024, quality: 0.5 },
  { longEdgePx: 800, quality: 0.45 },
];

/**
 * Re-encodes the image at `sourceUri` as a JPEG of about TARGET_PHOTO_BYTES, without its EXIF
 * location, and resolves to its URI in the cache directory.
 */
export async function compressPhoto(fileStore: FileStore, sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let image = await context.renderAsync();
  try {
    for (const [index, { longEdgePx, quality }] of ENCODINGS.entries()) {
      const { width, height } = image;
      if (Math.max(width, height) > longEdgePx) {
        const size = width >= height ? { width: longEdgePx } : { height: longEdgePx };
        const largerImage = image;
        image = await context.resize(size).renderAsync();
        largerImage.release();
      }
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      const { byteLength } = await fileStore.readBytes(uri);
      const isLastEncoding = index === ENCODINGS.length - 1;
      if (byteLength <= (isLastEncoding ? MAX_UPLOAD_BYTES : TARGET_PHOTO_BYTES)) return uri;
    }
    throw new Error(`sourceUri ${sourceUri} does not compress to ${MAX_UPLOAD_BYTES} bytes`);
  } finally {
    image.release();
    context.release();
  }
}
