import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type SaveOptions,
} from 'expo-image-manipulator';

import { MAX_PHOTO_EDGE_PX, MAX_UPLOAD_BYTES, TARGET_PHOTO_BYTES } from '@/domain/limits';
import type { ParseResult } from '@/domain/parseResult';

import type { FileStore } from '../dependencies';
import { flattenPng } from './flattenPng';
import { isWriteError, type PhotoErrorCode } from './photoErrors';

/** Tried in order. Detailed subjects, such as wax prints, need the smaller sizes. */
const ENCODINGS = [
  { longEdgePx: MAX_PHOTO_EDGE_PX, quality: 0.75, maxBytes: TARGET_PHOTO_BYTES },
  { longEdgePx: MAX_PHOTO_EDGE_PX, quality: 0.55, maxBytes: TARGET_PHOTO_BYTES },
  { longEdgePx: 1024, quality: 0.5, maxBytes: TARGET_PHOTO_BYTES },
  { longEdgePx: 800, quality: 0.45, maxBytes: MAX_UPLOAD_BYTES },
];

type CompressionResult = ParseResult<string, PhotoErrorCode>;

const hasJpegStartMarker = (bytes: Uint8Array) => bytes[0] === 0xff && bytes[1] === 0xd8;
const hasJpegEndMarker = (bytes: Uint8Array) =>
  bytes[bytes.length - 2] === 0xff && bytes[bytes.length - 1] === 0xd9;

async function renderResized(context: ImageManipulatorContext, longEdgePx: number) {
  const image = await context.renderAsync();
  const { width, height } = image;
  const scale = longEdgePx / Math.max(width, height);
  if (scale >= 1) return image;
  image.release();
  // Given one edge, iOS leaves the other fractional and Android can truncate it to 0.
  const scaleEdge = (edgePx: number) => Math.max(1, Math.round(edgePx * scale));
  return context.resize({ width: scaleEdge(width), height: scaleEdge(height) }).renderAsync();
}

async function saveResized(
  context: ImageManipulatorContext,
  longEdgePx: number,
  options: SaveOptions,
): Promise<string> {
  const image = await renderResized(context, longEdgePx);
  const { uri } = await image.saveAsync(options).finally(() => image.release());
  return uri;
}

/** Android's JPEG encoder makes transparent pixels black, and the manipulator cannot fill them. */
async function removeTransparency(fileStore: FileStore, sourceUri: string): Promise<string> {
  if (hasJpegStartMarker(await fileStore.readBytes(sourceUri))) return sourceUri;
  const context = ImageManipulator.manipulate(sourceUri);
  const pngUri = await saveResized(context, MAX_PHOTO_EDGE_PX, { format: SaveFormat.PNG }).finally(
    () => context.release(),
  );
  return flattenPng(await fileStore.readBytes(pngUri));
}

async function encodeJpeg(
  fileStore: FileStore,
  context: ImageManipulatorContext,
): Promise<CompressionResult> {
  for (const { longEdgePx, quality, maxBytes } of ENCODINGS) {
    const uri = await saveResized(context, longEdgePx, {
      format: SaveFormat.JPEG,
      compress: quality,
    });
    const bytes = await fileStore.readBytes(uri);
    // On a full disk, Android's saveAsync resolves with a truncated file.
    if (!hasJpegEndMarker(bytes)) return { errorCode: 'storage_failed' };
    if (bytes.byteLength <= maxBytes) return { value: uri };
  }
  return { errorCode: 'unreadable' };
}

/**
 * Re-encodes the image at `sourceUri` as a JPEG of about TARGET_PHOTO_BYTES, without its EXIF
 * location, and resolves to its URI in the cache directory.
 */
export async function compressPhoto(
  fileStore: FileStore,
  sourceUri: string,
): Promise<CompressionResult> {
  try {
    const context = ImageManipulator.manipulate(await removeTransparency(fileStore, sourceUri));
    return await encodeJpeg(fileStore, context).finally(() => context.release());
  } catch (error) {
    return { errorCode: isWriteError(error) ? 'storage_failed' : 'unreadable' };
  }
}
