import { FieldValue, type DocumentSnapshot, type Firestore } from 'firebase-admin/firestore';

import { findChangedFields, type DocumentChange } from '../triggers/documentChange';
import { closeReports, readReportTally } from './reportTally';

function getRawModerationStatus(item: DocumentSnapshot): string {
  return String(item.get('moderation_status') ?? 'visible');
}

export function hasModerationStatusChanged({ before, after }: DocumentChange): boolean {
  return getRawModerationStatus(before) !== getRawModerationStatus(after);
}

/** The phone and the report counter advance `synced_at`; an edit in the console does not. */
export function isModeratorEdit(change: DocumentChange): boolean {
  const { before, after } = change;
  if (!before.exists || !after.exists) return false;
  if (findChangedFields(change, ['synced_at']).length > 0) return false;
  return (
    hasModerationStatusChanged(change) ||
    findChangedFields(change, ['review_requested_at']).length > 0
  );
}

/** Closes the reports that precede the edit, and makes the seller's phone pull the item. */
export function applyModeratorEdit(
  firestore: Firestore,
  editedItem: DocumentSnapshot,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const item = await transaction.get(editedItem.ref);
    if (!item.exists || !editedItem.updateTime) return;
    const { reference, tally } = await readReportTally(firestore, transaction, item.id);
    transaction.set(reference, closeReports(tally, editedItem.updateTime.toMillis()));

    // The value is typed by hand, and the phone accepts only the two exact spellings.
    const isVisible = getRawModerationStatus(item).trim().toLowerCase() === 'visible';
    transaction.update(item.ref, {
      moderation_status: isVisible ? 'visible' : 'hidden',
      moderation_reason: isVisible ? null : (item.get('moderation_reason') ?? null),
      review_requested_at: isVisible ? null : (item.get('review_requested_at') ?? null),
      synced_at: FieldValue.serverTimestamp(),
    });
  });
}
