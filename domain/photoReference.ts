// A photo reference is the URL of an uploaded photo, or `local:<photo id>` for a file that is
// still only on the phone that took it.
const LOCAL_PREFIX = 'local:';

export function buildLocalPhotoReference(photoId: string): string {
  return LOCAL_PREFIX + photoId;
}

/** Returns null when `reference` is a URL. */
export function getLocalPhotoId(reference: string): string | null {
  return reference.startsWith(LOCAL_PREFIX) ? reference.slice(LOCAL_PREFIX.length) : null;
}
