import {
  deleteDoc,
  doc,
  getDoc,
  setDoc,
  writeBatch,
  type Firestore,
} from 'firebase/firestore/lite';

import { splitIntoBatches } from '@/domain/batches';
import { COLLECTIONS } from '@/domain/collections';
import { buildDeviceDocumentId, type Favourite, type Report } from '@/domain/engagement';

import { hasErrorCode } from '../firebase/errorCode';
import { OperationRejectedError } from '../outbox/outbox';
import type { ServiceContext } from '../serviceContext';
import type { DeviceIdentity } from './deviceIdentity';
import type { BuyerOperation, BuyerResult } from './operations';

/** The rules deny a batch that holds a notice that the server has since deleted, so it is halved. */
async function markNoticesRead(firestore: Firestore, noticeIds: string[]): Promise<void> {
  const batch = writeBatch(firestore);
  for (const id of noticeIds) batch.update(doc(firestore, COLLECTIONS.notices, id), { read: true });
  try {
    await batch.commit();
  } catch (error) {
    if (!hasErrorCode(error, 'permission-denied')) throw error;
    if (noticeIds.length === 1) return;
    const halves = splitIntoBatches(noticeIds, Math.ceil(noticeIds.length / 2));
    await Promise.all(halves.map((half) => markNoticesRead(firestore, half)));
  }
}

async function writeOperation(firestore: Firestore, deviceId: string, operation: BuyerOperation) {
  const getOwnReference = (collectionName: string, targetId: string) =>
    doc(firestore, collectionName, buildDeviceDocumentId(deviceId, targetId));

  switch (operation.type) {
    case 'save_favourite': {
      const { kind, target, saved_price_minor, created_at } = operation.favourite;
      return setDoc(getOwnReference(COLLECTIONS.favourites, target.id), {
        device_id: deviceId,
        kind,
        target_id: target.id,
        saved_price_minor,
        created_at,
      } satisfies Favourite);
    }
    case 'remove_favourite':
      return deleteDoc(getOwnReference(COLLECTIONS.favourites, operation.target_id));
    case 'report_item': {
      // A report is create-only, and an earlier attempt can have been committed.
      const reference = getOwnReference(COLLECTIONS.reports, operation.report.item_id);
      if ((await getDoc(reference)).exists()) return;
      return setDoc(reference, { ...operation.report, device_id: deviceId } satisfies Report);
    }
    case 'read_notices':
      return markNoticesRead(firestore, operation.notice_ids);
    case 'register_device':
      return setDoc(doc(firestore, COLLECTIONS.devices, deviceId), operation.device);
  }
}

/** The outbox's `send`. The first call creates the anonymous account. */
export async function sendBuyerOperation(
  { buyerClient, connectivity }: ServiceContext,
  identity: DeviceIdentity,
  operation: BuyerOperation,
): Promise<BuyerResult> {
  try {
    return await connectivity.runRequest(async () => {
      const deviceId = await identity.getOrCreateDeviceId();
      await writeOperation(buyerClient.firestore, deviceId, operation);
      return { operation, device_id: deviceId };
    });
  } catch (error) {
    throw hasErrorCode(error, 'permission-denied')
      ? new OperationRejectedError('permission_denied')
      : error;
  }
}
