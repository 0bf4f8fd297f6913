import { useState } from 'react';

import {
  pickGalleryPhotos,
  recoverGalleryPhotos,
  type GalleryResult,
} from '@/services/device/gallery';
import { compressPhoto } from '@/services/device/photoCompression';
import type { PhotoErrorCode } from '@/services/device/photoErrors';

import { useServices } from '../useServices';

/** Compresses photos and stores them on the phone. `onImport` receives each photo reference. */
export function usePhotoImport(onImport: (reference: string) => void) {
  const { fileStore, sellerSession } = useServices();
  const [pendingCount, setPendingCount] = useState(0);
  const [errorCode, setErrorCode] = useState<PhotoErrorCode | null>(null);

  async function importPhoto(sourceUri: string) {
    const compressed = await compressPhoto(fileStore, sourceUri);
    if ('errorCode' in compressed) return setErrorCode(compressed.errorCode);
    const result = await sellerSession.importPhoto(compressed.value);
    if ('value' in result) onImport(result.value);
    else setErrorCode('storage_failed');
  }

  /** Decodes one photo at a time, since a 12-megapixel bitmap takes 48 MB. */
  async function importPhotos(sourceUris: string[]) {
    setErrorCode(null);
    setPendingCount((count) => count + sourceUris.length);
    for (const sourceUri of sourceUris) {
      await importPhoto(sourceUri);
      setPendingCount((count) => count - 1);
    }
  }

  function handleGalleryResult(result: GalleryResult) {
    if ('value' in result) void importPhotos(result.value);
    else setErrorCode(result.errorCode);
  }

  return {
    importPhotos,
    /** Resolves when the picker closes. The import continues afterwards. */
    pickPhotos: (maxCount: number) => pickGalleryPhotos(maxCount).then(handleGalleryResult),
    recoverPhotos: () => recoverGalleryPhotos().then(handleGalleryResult),
    pendingCount,
    errorCode,
  };
}
