import { FieldValue, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { DAY_MS } from '@/domain/duration';
import { reportSchema, type ReportReason } from '@/domain/engagement';
import { MAX_COUNTED_REPORTS_PER_DAY, REPORT_COUNT_TO_HIDE } from '@/domain/limits';

import { getDocumentReference } from '../collections';
import type { ServerContext } from '../dependencies';
import { closeReports, readReportTally, type OpenReport } from '../moderation/reportTally';
import { consumeRateLimits, type RateLimit } from '../rateLimit';

/**
 * The key holds the report's own UTC day and the counter outlives an event's retries, so a report
 * that was over the limit is still over it when its event is delivered again.
 */
function buildReportLimit({ device_id, reported_at }: OpenReport): RateLimit {
  return {
    key: `reports_${device_id}_${Math.floor(reported_at / DAY_MS)}`,
    maxCount: MAX_COUNTED_REPORTS_PER_DAY,
    windowMs: 8 * DAY_MS,
  };
}

function findMostFrequentReason(reports: OpenReport[]): ReportReason {
  const countReason = (reason: ReportReason) =>
    reports.filter((report) => report.reason === reason).length;
  return reports
    .map((report) => report.reason)
    .reduce((best, reason) => (countReason(reason) > countReason(best) ? reason : best));
}

/** Counts the report once, and hides the item at the third device. */
export async function handleReportCreated(
  { firestore }: ServerContext,
  snapshot: QueryDocumentSnapshot,
): Promise<void> {
  const { device_id, item_id, reason } = reportSchema.parse(snapshot.data());
  const report: OpenReport = { device_id, reason, reported_at: snapshot.createTime.toMillis() };

  await firestore.runTransaction(async (transaction) => {
    const item = await transaction.get(getDocumentReference(firestore, 'items', item_id));
    if (!item.exists) {
      // An offline phone can send its report after the store's deletion.
      transaction.delete(snapshot.ref);
      return;
    }
    const { reference, tally } = await readReportTally(firestore, transaction, item_id);
    const isCounted = tally.open_reports.some((other) => other.device_id === device_id);
    if (isCounted || report.reported_at <= tally.closed_at || item.get('deleted_at')) return;

    if (item.get('moderation_status') === 'hidden') {
      transaction.set(reference, closeReports(tally, report.reported_at));
      return;
    }
    if (await consumeRateLimits(firestore, transaction, [buildReportLimit(report)])) return;

    const reports = [...tally.open_reports, report];
    if (reports.length < REPORT_COUNT_TO_HIDE) {
      transaction.set(reference, { ...tally, open_reports: reports });
      return;
    }
    const newestReportMs = Math.max(...reports.map((other) => other.reported_at));
    transaction.set(reference, closeReports(tally, newestReportMs));
    transaction.update(item.ref, {
      moderation_status: 'hidden',
      moderation_reason: findMostFrequentReason(reports),
      synced_at: FieldValue.serverTimestamp(),
    });
  });
}
