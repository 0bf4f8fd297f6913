import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import type { ParseResult } from '@/domain/parseResult';

/** Opens the system's photo picker. Cancelling resolves to an empty list. */
export async function pickGalleryPhotos(
  maxCount: number,
): Promise<ParseResult<string[], 'gallery_unavailable'>> {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    // Older Android pickers ignore selectionLimit.
    return { value: (assets ?? []).slice(0, maxCount).map((asset) => asset.uri) };
  } catch {
    return { errorCode: 'gallery_unavailable' };
  }
}

/** Resolves to the URIs that were picked while Android killed the app behind the picker. */
export async function recoverGalleryPhotos(): Promise<string[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? (result.assets ?? []).map((asset) => asset.uri) : [];
}
