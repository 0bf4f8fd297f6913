import type { Firestore } from 'firebase-admin/firestore';

import { DAY_MS } from '@/domain/duration';
import { MAX_UPLOADS_PER_DAY } from '@/domain/limits';
import { buildPhotoUrl } from '@/domain/links';
import { getMediaPath, getMediaStoreId, MediaRejectedError } from '@/domain/media';

import { getDocumentReference } from '../collections';
import type { ServerContext } from '../dependencies';
import { consumeRateLimits } from '../rateLimit';
import { verifyMediaOwner } from './verifyMediaOwner';

// `media_files/{store id}_{photo id}` holds a photo's bytes in both formats, its `store_id`, the
// `url` that its upload returned, and `check_at`, the time of its next orphan check or null.

export interface EncodedPhoto {
  jpg: Buffer;
  webp: Buffer;
}

/** A phone can upload a photo and then stay offline for weeks before it sends the item's edit. */
const UPLOAD_GRACE_PERIOD_MS = 30 * DAY_MS;

export function getMediaReference(firestore: Firestore, mediaPath: string) {
  return getDocumentReference(firestore, 'mediaFiles', mediaPath.replace('/', '_'));
}

export function getUploadLimitKey(sellerId: string): string {
  return `uploads_${sellerId}`;
}

/** Stores `photo` and resolves to its URL. A path that is already stored keeps its content. */
export function savePhoto(
  { firestore, settings }: ServerContext,
  sellerId: string,
  mediaPath: string,
  photo: EncodedPhoto,
): Promise<string> {
  const reference = getMediaReference(firestore, mediaPath);
  return firestore.runTransaction(async (transaction) => {
    // In the transaction, so that no photo is stored after its store's deletion has begun.
    await verifyMediaOwner(firestore, transaction, sellerId, mediaPath);
    const [existingFile] = await transaction.getAll(reference, { fieldMask: ['url'] });
    if (existingFile?.exists) return existingFile.get('url');

    const limit = {
      key: getUploadLimitKey(sellerId),
      maxCount: MAX_UPLOADS_PER_DAY,
      windowMs: DAY_MS,
    };
    if (await consumeRateLimits(firestore, transaction, [limit])) {
      throw new MediaRejectedError(
        'upload_limit_reached',
        `a seller can upload at most ${MAX_UPLOADS_PER_DAY} photos a day`,
      );
    }
    const url = buildPhotoUrl(settings.publicBaseUrl, mediaPath);
    transaction.create(reference, {
      ...photo,
      store_id: getMediaStoreId(mediaPath),
      url,
      check_at: Date.now() + UPLOAD_GRACE_PERIOD_MS,
    });
    return url;
  });
}

export async function readPhoto(
  firestore: Firestore,
  mediaPath: string,
  format: keyof EncodedPhoto,
): Promise<Buffer | null> {
  const reference = getMediaReference(firestore, mediaPath);
  const [file] = await firestore.getAll(reference, { fieldMask: [format] });
  return file?.get(format) ?? null;
}

/** Returns the media paths of those `photoUrls` that have the form of a photo of `storeId`. */
export function getStoreMediaPaths(storeId: string, photoUrls: string[]): string[] {
  return photoUrls.flatMap((url) => {
    const mediaPath = getMediaPath(url);
    return mediaPath && getMediaStoreId(mediaPath) === storeId ? [mediaPath] : [];
  });
}

/**
 * Maps each of `photoUrls` that an upload to `storeId` returned to its public URL. The two differ
 * only after a change of PUBLIC_BASE_URL.
 */
export async function resolvePhotoUrls(
  { firestore, settings }: ServerContext,
  storeId: string,
  photoUrls: string[],
): Promise<Map<string, string>> {
  const mediaPaths = [...new Set(getStoreMediaPaths(storeId, photoUrls))];
  if (mediaPaths.length === 0) return new Map();
  const references = mediaPaths.map((mediaPath) => getMediaReference(firestore, mediaPath));
  const files = await firestore.getAll(...references, { fieldMask: ['url'] });
  return new Map(
    mediaPaths.flatMap((mediaPath, index) => {
      const uploadUrl: string | undefined = files[index]?.get('url');
      return uploadUrl ? [[uploadUrl, buildPhotoUrl(settings.publicBaseUrl, mediaPath)]] : [];
    }),
  );
}
