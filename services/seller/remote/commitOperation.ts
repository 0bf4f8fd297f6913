import { doc, runTransaction, serverTimestamp } from 'firebase/firestore/lite';

import { COLLECTIONS } from '@/domain/collections';
import { applyOperation } from '@/domain/operations/applyOperation';
import { isRecount, type OperationOf, type SellerOperation } from '@/domain/operations/operation';
import {
  getStore,
  listRecords,
  mergeChanges,
  RECORD_KINDS,
  type RecordChanges,
  type RecordKind,
  type SellerRecords,
} from '@/domain/operations/records';
import type { Store } from '@/domain/store';

import { REQUEST_TIMEOUT_MS } from '../../connectivity';
import { hasErrorCode } from '../../firebase/errorCode';
import { OperationRejectedError } from '../../outbox/outbox';
import type { ServiceContext } from '../../serviceContext';
import type { RejectionCode } from '../sellerState';
import { getReference } from './documents';
import { readOperationRecords, readStoreClaims, type TransactionScope } from './transactionReads';

const MAX_ATTEMPT_COUNT = 4;
const TIMEOUT_PER_SALE_LINE_MS = 500;
/** A recount can download every sale that another phone has made since. */
const RECOUNT_TIMEOUT_MS = 120_000;

// A write that loses a race is also denied, since the rules see it against the winner's data.
const CONFLICT_CODES = ['failed-precondition', 'aborted', 'permission-denied'];

const SERVER_ONLY_FIELDS: Partial<Record<RecordKind, string[]>> = {
  stores: ['deleted_at'],
  items: ['moderation_status', 'moderation_reason', 'listed_at'],
};

function getTimeoutMs(operation: SellerOperation): number {
  const lineCount = 'sale' in operation ? operation.sale.lines.length : 0;
  if (isRecount(operation)) return RECOUNT_TIMEOUT_MS;
  return REQUEST_TIMEOUT_MS + lineCount * TIMEOUT_PER_SALE_LINE_MS;
}

function writeChanges(scope: TransactionScope, records: SellerRecords, changes: RecordChanges) {
  const { firestore, transaction, storeId } = scope;
  for (const kind of RECORD_KINDS) {
    for (const record of changes[kind] ?? []) {
      const reference = getReference(firestore, kind, storeId, record.id);
      const storedRecord: Record<string, unknown> | undefined = records[kind].get(record.id);
      const changedFields = Object.entries(record).filter(
        ([field, value]) =>
          value !== storedRecord?.[field] && !SERVER_ONLY_FIELDS[kind]?.includes(field),
      );
      const data = { ...Object.fromEntries(changedFields), synced_at: serverTimestamp() };
      if (storedRecord) transaction.update(reference, data);
      else transaction.set(reference, data);
    }
  }
}

/** When another phone has already opened the account's store, this phone adopts that one. */
async function createStore(
  scope: TransactionScope,
  operation: OperationOf<'create_store'>,
): Promise<RecordChanges> {
  const { records, freeSlug } = await readStoreClaims(scope, operation);
  const existingStore = getStore(records);
  if (existingStore?.currency === operation.currency) return { stores: [existingStore] };
  if (existingStore || !freeSlug) throw new OperationRejectedError<RejectionCode>('store_exists');

  const { firestore, transaction } = scope;
  const { store_id, owner_id } = operation;
  const changes = applyOperation(records, { ...operation, slug: freeSlug });
  writeChanges(scope, records, changes);
  transaction.set(doc(firestore, COLLECTIONS.storeOwners, owner_id), { store_id });
  transaction.set(doc(firestore, COLLECTIONS.storeSlugs, freeSlug), { store_id, owner_id });
  return changes;
}

async function changeRecords(
  scope: TransactionScope,
  operation: SellerOperation,
  store: Store,
): Promise<RecordChanges> {
  const records = await readOperationRecords(scope, operation);
  const isItemEdit = 'item_id' in operation && operation.type !== 'create_item';
  if (isItemEdit && !records.items.has(operation.item_id)) {
    throw new OperationRejectedError<RejectionCode>('item_missing');
  }
  const recordsWithStore = {
    ...records,
    stores: new Map([[store.id, getStore(records) ?? store]]),
  };
  const changes = applyOperation(recordsWithStore, operation);
  writeChanges(scope, records, changes);
  // The unchanged records are returned too: after a lost response they hold the outcome.
  return { ...listRecords(mergeChanges(records, changes)), stock_adjustments: [] };
}

/** Applies `operation` in a transaction, and resolves to the server's records after it. */
export async function commitOperation(
  { sellerClient: { firestore }, connectivity }: ServiceContext,
  operation: SellerOperation,
  store: Store | null,
): Promise<RecordChanges> {
  let isAbandoned = false;

  async function updateRecords(transaction: TransactionScope['transaction']) {
    let changes: RecordChanges;
    if (operation.type === 'create_store') {
      const scope = { firestore, transaction, storeId: operation.store_id };
      changes = await createStore(scope, operation);
    } else if (store) {
      const scope = { firestore, transaction, storeId: store.id };
      changes = await changeRecords(scope, operation, store);
    } else {
      throw new OperationRejectedError<RejectionCode>('permission_denied');
    }
    // Reads that resume after the timeout must not commit behind later operations.
    if (isAbandoned) throw new Error(`operation ${operation.id} timed out before its commit`);
    return changes;
  }

  for (let attemptCount = 1; ; attemptCount++) {
    try {
      // The SDK's own retries would also repeat network failures, which the outbox schedules.
      const request = () => runTransaction(firestore, updateRecords, { maxAttempts: 1 });
      return await connectivity.runRequest(request, getTimeoutMs(operation));
    } catch (error) {
      isAbandoned = attemptCount === MAX_ATTEMPT_COUNT || !hasErrorCode(error, ...CONFLICT_CODES);
      if (isAbandoned) throw error;
    }
  }
}
