import { useState } from 'react';

import { pickGalleryPhotos } from '@/services/device/gallery';
import { compressPhoto } from '@/services/device/photoCompression';

import { useServices } from '../useServices';

export type PhotoImportErrorCode = 'gallery_denied' | 'unreadable' | 'storage_failed';

/** Compresses photos and stores them on the phone. `onImport` receives each photo reference. */
export function usePhotoImport(onImport: (reference: string) => void) {
  const { fileStore, sellerSession } = useServices();
  const [pendingCount, setPendingCount] = useState(0);
  const [errorCode, setErrorCode] = useState<PhotoImportErrorCode | null>(null);

  async function importPhoto(sourceUri: string) {
    const uri = await compressPhoto(fileStore, sourceUri).catch(() => null);
    if (uri === null) return setErrorCode('unreadable');
    const result = await sellerSession.importPhoto(uri);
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

  /** Resolves when the picker closes. The import continues afterwards. */
  async function pickPhotos(maxCount: number) {
    const result = await pickGalleryPhotos(maxCount);
    if ('value' in result) void importPhotos(result.value);
    else setErrorCode(result.errorCode);
  }

  return { importPhotos, pickPhotos, pendingCount, errorCode };
}
