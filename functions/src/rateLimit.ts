import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { getDocumentReference } from './collections';

export interface RateLimit {
  /** The id of the counter document. */
  key: string;
  maxCount: number;
  /** The window opens at the first use. */
  windowMs: number;
}

/**
 * Adds one use to each of `limits`, or to none when one is exhausted, and then returns that one.
 * Call it after the transaction's other reads, since it writes.
 */
export async function consumeRateLimits<Limit extends RateLimit>(
  firestore: Firestore,
  transaction: Transaction,
  limits: Limit[],
): Promise<{ limit: Limit; retryAfterMs: number } | null> {
  const nowMs = Date.now();
  const counters = [];
  for (const limit of limits) {
    const reference = getDocumentReference(firestore, 'rateLimits', limit.key);
    const snapshot = await transaction.get(reference);
    const expiresAtMs: number = snapshot.get('expires_at')?.toMillis() ?? 0;
    const isWindowOpen = expiresAtMs > nowMs;
    const count: number = isWindowOpen ? snapshot.get('count') : 0;
    if (count >= limit.maxCount) return { limit, retryAfterMs: expiresAtMs - nowMs };
    counters.push({
      reference,
      count: count + 1,
      expires_at: Timestamp.fromMillis(isWindowOpen ? expiresAtMs : nowMs + limit.windowMs),
    });
  }
  counters.forEach(({ reference, ...counter }) => transaction.set(reference, counter));
  return null;
}
