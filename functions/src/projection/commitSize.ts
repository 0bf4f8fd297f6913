import { splitIntoBatches } from '@/domain/batches';

// A commit is limited to 10 MiB, which counts the index entries that it adds and removes. The
// emulator does not enforce this. A search entry has one index entry for each of its keys in each
// of its collection's composite indexes.

/** A text has more keys only with about 30 distinct words, and then loses some pair keys. */
export const MAX_SEARCH_KEY_COUNT = 500;

const MAX_SEARCH_ENTRIES_PER_COMMIT = 5;

/** Splits `itemIds` into groups whose search entries fit in one commit. */
export function splitIntoCommits(itemIds: string[]): string[][] {
  return splitIntoBatches(itemIds, MAX_SEARCH_ENTRIES_PER_COMMIT);
}
