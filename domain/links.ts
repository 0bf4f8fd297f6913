// Released URL formats: shared links, printed posters and stored photo URLs depend on them.

export function buildStoreUrl(publicBaseUrl: string, slug: string): string {
  return `${publicBaseUrl}/s/${slug}`;
}

export function buildItemUrl(publicBaseUrl: string, itemId: string): string {
  return `${publicBaseUrl}/i/${itemId}`;
}

/** The `path` of `MediaStore.upload`. Both ids are UUIDs, and a path's content never changes. */
export function buildMediaPath(storeId: string, photoId: string): string {
  return `${storeId}/${photoId}`;
}

export function buildPhotoUrl(publicBaseUrl: string, mediaPath: string): string {
  return `${publicBaseUrl}/m/${mediaPath}.jpg`;
}

/** Returns the 320 px WebP URL of an uploaded photo, and any other URI unchanged. */
export function getThumbnailUrl(photoUrl: string): string {
  return photoUrl.replace(/^(https?:.+)\.jpg$/, '$1.webp');
}

/** Shortens a link for display: "etala.example/s/chez-awa". */
export function removeUrlScheme(url: string): string {
  return url.replace(/^https?:\/\//, '');
}
