import { z } from 'zod';

/** The body of a successful upload to the `media` function. */
export const uploadResponseSchema = z.object({ url: z.string() });

/** The body of a 4xx response from the `media` function. */
export const mediaRejectionSchema = z.object({
  errorCode: z.enum([
    'invalid_request',
    'unauthenticated',
    'account_inactive',
    'not_store_owner',
    'upload_too_large',
    'not_an_image',
    'image_too_large',
    'upload_limit_reached',
  ]),
  message: z.string(),
});
export type MediaErrorCode = z.infer<typeof mediaRejectionSchema>['errorCode'];

/** The `media` function rejects a request. The function throws it, and so does its client. */
export class MediaRejectedError extends Error {
  readonly errorCode: MediaErrorCode;

  constructor(errorCode: MediaErrorCode, message: string) {
    super(message);
    this.errorCode = errorCode;
  }
}

const MEDIA_PATH_PATTERN = /^([A-Za-z0-9-]{1,64})\/[A-Za-z0-9-]{1,64}$/;

/** Returns the store id in `<storeId>/<photoId>`, or null when `mediaPath` has another form. */
export function getMediaStoreId(mediaPath: string): string | null {
  return MEDIA_PATH_PATTERN.exec(mediaPath)?.[1] ?? null;
}

/** The inverse of `buildPhotoUrl`. Returns null for any other URL. */
export function getMediaPath(photoUrl: string): string | null {
  const mediaPath = /\/m\/([^/]+\/[^/]+)\.jpg$/.exec(photoUrl)?.[1];
  return mediaPath && getMediaStoreId(mediaPath) ? mediaPath : null;
}
