import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import type { ParseResult } from '@/domain/parseResult';

import { isWriteError, type PhotoErrorCode } from './photoErrors';

/** The URIs of copies of the picked photos, in the cache directory. */
export type GalleryResult = ParseResult<string[], PhotoErrorCode>;

async function readPickerResult(
  request: ReturnType<typeof getPendingResultAsync>,
): Promise<GalleryResult> {
  try {
    const result = await request;
    const assets = result && 'assets' in result ? result.assets : null;
    return { value: assets?.map((asset) => asset.uri) ?? [] };
  } catch (error) {
    if (isWriteError(error)) return { errorCode: 'storage_failed' };
    const isDenied = (error as { code?: string }).code?.includes('PERMISSION');
    return { errorCode: isDenied ? 'gallery_denied' : 'unreadable' };
  }
}

/** Opens the system's photo picker. Cancelling resolves to an empty list. */
export function pickGalleryPhotos(maxCount: number): Promise<GalleryResult> {
  return readPickerResult(
    launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    }),
  );
}

/** Resolves to the photos that were picked while Android killed the app behind the picker. */
export function recoverGalleryPhotos(): Promise<GalleryResult> {
  return readPickerResult(getPendingResultAsync());
}
