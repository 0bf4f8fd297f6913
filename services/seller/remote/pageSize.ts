/** Small enough for the four collections' first pages to arrive in time at 8 kbit/s. */
export const FIRST_PAGE_SIZE = 10;
export const PAGE_TIMEOUT_MS = 90_000;

const MAX_PAGE_SIZE = 200;
/** Leaves room for the link to become several times slower during a page. */
const TARGET_PAGE_DURATION_MS = 20_000;

/** Returns the size of the page that follows one of `pageSize` documents that took `durationMs`. */
export function getNextPageSize(pageSize: number, durationMs: number): number {
  const targetSize = Math.floor((pageSize * TARGET_PAGE_DURATION_MS) / durationMs);
  return Math.min(MAX_PAGE_SIZE, Math.max(FIRST_PAGE_SIZE, targetSize));
}
