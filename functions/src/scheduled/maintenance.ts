import { purgeDeletedStores } from '../deletion/purgeStore';
import type { ServerContext } from '../dependencies';
import { deleteOrphanedPhotos } from '../media/photoCleanup';
import { resendDropPushes } from '../priceAlerts/dropPushes';
import { checkPushReceipts } from '../push/pushToDevices';

/**
 * Runs every task even when one fails. Each resumes at the next run after a timeout. Expired
 * codes, rate limits and notices are deleted by the TTL policies in firestore.indexes.json.
 */
export async function runMaintenance(context: ServerContext, nowMs: number): Promise<void> {
  const results = await Promise.allSettled([
    purgeDeletedStores(context.firestore),
    resendDropPushes(context, nowMs),
    checkPushReceipts(context, nowMs),
    deleteOrphanedPhotos(context.firestore, nowMs),
  ]);
  const errors = results.flatMap((result) => (result.status === 'rejected' ? result.reason : []));
  if (errors.length > 0) throw new AggregateError(errors, errors.join('; '));
}
