import sharp from 'sharp';

import { MAX_PHOTO_EDGE_PX, MAX_UPLOAD_BYTES, TARGET_PHOTO_BYTES } from '@/domain/limits';
import { MediaRejectedError } from '@/domain/media';

import type { EncodedPhoto } from './mediaStorage';

const THUMBNAIL_EDGE_PX = 320;
const THUMBNAIL_QUALITY = 65;
const JPEG_QUALITIES = [80, 70, 55, 40, 25, 10];
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

function rejectUndecodable(cause: Error): never {
  throw new MediaRejectedError('not_an_image', `body is not a decodable JPEG: ${cause.message}`);
}

/** Reads only the header, so an image that decodes to a huge one costs no memory. */
async function validateUpload(bytes: Buffer): Promise<void> {
  if (bytes.length > MAX_UPLOAD_BYTES) {
    throw new MediaRejectedError(
      'upload_too_large',
      `body must be at most ${MAX_UPLOAD_BYTES} bytes, received ${bytes.length}`,
    );
  }
  // Checked before sharp, so that untrusted bytes never reach its SVG, TIFF or HEIF decoders.
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new MediaRejectedError('not_an_image', 'body must be a JPEG image');
  }
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(rejectUndecodable);
  if (Math.max(width, height) > MAX_PHOTO_EDGE_PX) {
    throw new MediaRejectedError(
      'image_too_large',
      `image edges must be at most ${MAX_PHOTO_EDGE_PX} px, received ${width}×${height}`,
    );
  }
}

async function encodeJpeg(bytes: Buffer): Promise<Buffer> {
  let jpeg = bytes;
  for (const quality of JPEG_QUALITIES) {
    jpeg = await sharp(bytes).autoOrient().jpeg({ quality }).toBuffer();
    if (jpeg.length <= TARGET_PHOTO_BYTES) break;
  }
  return jpeg;
}

function encodeThumbnail(bytes: Buffer): Promise<Buffer> {
  return sharp(bytes)
    .autoOrient()
    .resize(THUMBNAIL_EDGE_PX, THUMBNAIL_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: THUMBNAIL_QUALITY })
    .toBuffer();
}

/** Validates an upload and re-encodes it, which also drops its metadata, such as a GPS position. */
export async function encodePhoto(bytes: Buffer): Promise<EncodedPhoto> {
  await validateUpload(bytes);
  const [jpg, webp] = await Promise.all([encodeJpeg(bytes), encodeThumbnail(bytes)]).catch(
    rejectUndecodable,
  );
  return { jpg, webp };
}
