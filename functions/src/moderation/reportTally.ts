import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { ReportReason } from '@/domain/engagement';

import { getDocumentReference } from '../collections';

export interface OpenReport {
  device_id: string;
  reason: ReportReason;
  /** The report's create time on the server. */
  reported_at: number;
}

/** `report_tallies/{item id}`: the reports that count towards hiding the item. */
interface ReportTally {
  open_reports: OpenReport[];
  /** Reports up to this time have hidden the item or were answered by a moderator. */
  closed_at: number;
}

export async function readReportTally(
  firestore: Firestore,
  transaction: Transaction,
  itemId: string,
) {
  const reference = getDocumentReference(firestore, 'reportTallies', itemId);
  const storedTally = (await transaction.get(reference)).data() as ReportTally | undefined;
  return { reference, tally: storedTally ?? { open_reports: [], closed_at: 0 } };
}

export function closeReports(tally: ReportTally, closedAtMs: number): ReportTally {
  return {
    open_reports: tally.open_reports.filter((report) => report.reported_at > closedAtMs),
    closed_at: Math.max(tally.closed_at, closedAtMs),
  };
}
