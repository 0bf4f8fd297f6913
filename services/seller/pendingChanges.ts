import type { SellerOperation } from '@/domain/operations/operation';
import { getLiveItem, getStore, type SellerRecords } from '@/domain/operations/records';

import type { PendingChange, RejectionCode } from './sellerState';

/** A photo on this phone that an item, or the store when `itemId` is null, is waiting for. */
export interface QueuedPhoto {
  photoId: string;
  itemId: string | null;
  createdAt: number;
  rejectionCode: string | null;
}

export const PHOTO_CHANGE_PREFIX = 'photos/';

function getSubject(records: SellerRecords, itemId: string | null): string | null {
  return (itemId === null ? getStore(records) : getLiveItem(records, itemId))?.name ?? null;
}

export function describeOperation(records: SellerRecords, operation: SellerOperation) {
  const itemId = 'item_id' in operation ? operation.item_id : null;
  const details = { itemId, subject: getSubject(records, itemId), amountMinor: null };
  switch (operation.type) {
    case 'attach_photo':
    case 'attach_logo':
      return { ...details, type: 'upload_photo' as const };
    case 'delete_item':
      return { ...details, type: operation.type, subject: operation.item_name };
    case 'update_customer':
      return { ...details, type: operation.type, subject: operation.customer.name };
    case 'record_sale':
    case 'cancel_sale': {
      const { kind, customer, lines, total_minor } = operation.sale;
      const isOpeningBalance = operation.type === 'record_sale' && kind === 'opening_balance';
      const type = isOpeningBalance ? ('add_opening_balance' as const) : operation.type;
      const subject = customer?.name ?? (lines[0]?.label || null);
      return { itemId, type, subject, amountMinor: total_minor };
    }
    case 'record_payment':
    case 'cancel_payment': {
      const { customer, amount_minor } = operation.payment;
      return { itemId, type: operation.type, subject: customer.name, amountMinor: amount_minor };
    }
    default:
      return { ...details, type: operation.type };
  }
}

/** An item's photos count as one change, and only once its own operations are sent. */
function listPhotoChanges(
  records: SellerRecords,
  changes: readonly PendingChange[],
  queuedPhotos: readonly QueuedPhoto[],
): PendingChange[] {
  if (queuedPhotos.length === 0) return [];
  const queuedTargets = new Set(
    changes
      .filter((change) => change.itemId !== null || change.type.endsWith('_store'))
      .map((change) => change.itemId),
  );
  const photoChanges = new Map<string | null, PendingChange>();
  for (const { photoId, itemId, createdAt, rejectionCode } of queuedPhotos) {
    if (rejectionCode === null && (queuedTargets.has(itemId) || photoChanges.has(itemId))) continue;
    photoChanges.set(itemId, {
      id: PHOTO_CHANGE_PREFIX + photoId,
      type: 'upload_photo',
      subject: getSubject(records, itemId),
      amountMinor: null,
      itemId,
      createdAt,
      rejectionCode: rejectionCode as RejectionCode | null,
    });
  }
  return [...photoChanges.values()];
}

/** Lists one change per action. `queuedChanges` are those of the outbox's entries. */
export function listPendingChanges(
  records: SellerRecords,
  queuedChanges: PendingChange[],
  queuedPhotos: readonly QueuedPhoto[],
  isSuspended: boolean,
): PendingChange[] {
  const photoChanges = listPhotoChanges(records, queuedChanges, queuedPhotos);
  const changes = photoChanges.length > 0 ? [...photoChanges, ...queuedChanges] : queuedChanges;
  return isSuspended
    ? changes.map((change) => ({ ...change, rejectionCode: 'suspended' }))
    : changes;
}
