import { getMediaStoreId } from '@/domain/media';

import type { ServerContext } from '../dependencies';
import { readPhoto } from '../media/mediaStorage';

const CONTENT_TYPES = { jpg: 'image/jpeg', webp: 'image/webp' };

/** A URL's content never changes. The lifetime only bounds how long a CDN keeps a deleted photo. */
const CACHE_LIFETIME_SECONDS = 7 * 24 * 60 * 60;

/** Responds to `GET /m/<storeId>/<fileName>`, where `fileName` is `<photoId>.jpg` or `.webp`. */
export async function serveMedia(
  { firestore }: ServerContext,
  storeId: string,
  fileName: string,
): Promise<Response> {
  const format = fileName.endsWith('.webp') ? 'webp' : 'jpg';
  const mediaPath = `${storeId}/${fileName.slice(0, -format.length - 1)}`;
  const isValid = fileName.endsWith(`.${format}`) && getMediaStoreId(mediaPath) !== null;
  const bytes = isValid ? await readPhoto(firestore, mediaPath, format) : null;
  if (!bytes) return new Response(null, { status: 404, headers: { 'Cache-Control': 'no-store' } });

  return new Response(new Uint8Array(bytes), {
    headers: {
      'Content-Type': CONTENT_TYPES[format],
      'Cache-Control': `public, max-age=${CACHE_LIFETIME_SECONDS}, immutable`,
      'X-Content-Type-Options': 'nosniff',
    },
  });
}
