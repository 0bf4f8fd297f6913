import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import type { ParseResult } from '@/domain/parseResult';

/** Opens the system's photo picker. Cancelling resolves to an empty list. */
export async function pickGalleryPhotos(
  maxCount: number,
): Promise<ParseResult<string[], 'gallery_denied' | 'unreadable'>> {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    // Older Android pickers ignore selectionLimit.
    return { value: (assets ?? []).slice(0, maxCount).map((asset) => asset.uri) };
  } catch (error) {
    const isDenied = (error as { code?: string }).code?.includes('PERMISSION');
    return { errorCode: isDenied ? 'gallery_denied' : 'unreadable' };
  }
}

/** Resolves to the URIs that were picked while Android killed the app behind the picker. */
export async function recoverGalleryPhotos(): Promise<string[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? (result.assets ?? []).map((asset) => asset.uri) : [];
}
