const MAX_BATCH_SIZE = 100;

export interface PageLimits {
  pageSize: number;
  maxReadCount: number;
}

export interface Page<Candidate> {
  matches: Candidate[];
  /** The last candidate examined, or null when no candidate is left. */
  resumeAfter: Candidate | null;
}

/**
 * Reads batches of candidates until the page is full, no candidate is left, or `maxReadCount`
 * is spent. `readBatch` receives null for the first batch.
 */
export async function scanPage<Candidate>(
  readBatch: (after: Candidate | null, limit: number) => Promise<Candidate[]>,
  isMatch: (candidate: Candidate) => boolean,
  { pageSize, maxReadCount }: PageLimits,
): Promise<Page<Candidate>> {
  const matches: Candidate[] = [];
  let resumeAfter: Candidate | null = null;
  let readCount = 0;

  while (matches.length < pageSize && readCount < maxReadCount) {
    // The match rate so far sizes the batch, which keeps both reads and round trips low.
    const readsPerMatch = (readCount + 1) / (matches.length + 1);
    const expectedReadCount = Math.ceil((pageSize - matches.length) * readsPerMatch);
    const limit = Math.min(expectedReadCount, MAX_BATCH_SIZE, maxReadCount - readCount);
    const batch = await readBatch(resumeAfter, limit);
    readCount += batch.length;

    for (const candidate of batch) {
      if (matches.length === pageSize) return { matches, resumeAfter };
      if (isMatch(candidate)) matches.push(candidate);
      resumeAfter = candidate;
    }
    if (batch.length < limit) return { matches, resumeAfter: null };
  }
  return { matches, resumeAfter };
}
