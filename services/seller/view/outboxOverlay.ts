import { replaceEqualDeep } from '@tanstack/react-query';

import { applyOperation } from '@/domain/operations/applyOperation';
import { getReadIds, isStoreEdit, type SellerOperation } from '@/domain/operations/operation';
import {
  createRecords,
  mergeChanges,
  type RecordChanges,
  type SellerRecords,
} from '@/domain/operations/records';
import type { Payment, Sale } from '@/domain/sale';

import type { EntryChange } from '../../outbox/outbox';
import type { OutboxEntry } from '../../outbox/outboxLog';
import type { Replica } from '../local/replica';
import { describeOperation } from '../pendingChanges';
import type { PendingChange, RejectionCode } from '../sellerState';

export type SellerEntry = OutboxEntry<SellerOperation, RecordChanges>;
export type SellerEntryChange = EntryChange<SellerOperation, RecordChanges>;

/** Ids are unique across collections. */
type RecordsById = Map<string, { id: string }>;

interface AppliedEntry {
  operation: SellerOperation;
  changes: RecordChanges;
  /** The result that the server returns if its records are the same as this phone's. */
  expectedResult: RecordsById;
}

/** Leaves out the stock adjustments, which the phone does not keep once they are confirmed. */
function indexRecords({ stock_adjustments: _adjustments, ...changes }: RecordChanges): RecordsById {
  const records: { id: string }[] = Object.values(changes).flat();
  return new Map(records.map((record) => [record.id, record]));
}

export function selectReadRecords(
  records: SellerRecords,
  operation: SellerOperation,
): RecordChanges {
  const readIds = getReadIds(operation);
  return {
    stores: isStoreEdit(operation) ? [...records.stores.values()] : [],
    items: readIds.items.flatMap((id) => records.items.get(id) ?? []),
    customers: readIds.customers.flatMap((id) => records.customers.get(id) ?? []),
    sales: readIds.sales.flatMap((id) => records.sales.get(id) ?? []),
    payments: readIds.payments.flatMap((id) => records.payments.get(id) ?? []),
  };
}

const listCashierRecords = ({ sales = [], payments = [] }: RecordChanges) => [
  ...sales,
  ...payments,
];

/** The replica's loaded records, then the results of `entries`, then their unsent operations. */
export function createOutboxOverlay(replica: Replica, entries: readonly SellerEntry[]) {
  const records = createRecords(replica.listLoadedRecords());
  /** The sales and payments that the outbox writes: by customer id, or null for none, then id. */
  const pendingRecords = new Map<string | null, Map<string, Sale | Payment>>();
  // These three are by entry id. The first two are in the outbox's order.
  const appliedEntries = new Map<string, AppliedEntry>();
  const queuedChanges = new Map<string, PendingChange>();
  const committedResults = new Map<string, RecordChanges>();
  let queuedChangeList: PendingChange[] | null = null;

  /** Null removes the change. */
  function setQueuedChange(id: string, change: PendingChange | null) {
    if (change) queuedChanges.set(id, change);
    else queuedChanges.delete(id);
    queuedChangeList = null;
  }

  function addChanges(changes: RecordChanges) {
    mergeChanges(records, changes);
    for (const record of listCashierRecords(changes)) {
      const customerId = record.customer?.id ?? null;
      const group = pendingRecords.get(customerId) ?? new Map<string, Sale | Payment>();
      pendingRecords.set(customerId, group.set(record.id, record));
    }
  }

  function appendEntry({ id, operation, result, rejection_code }: SellerEntry): RecordChanges {
    const changes = result ?? applyOperation(records, operation);
    if (!result) addChanges(changes);
    const expectedResult = new Map([
      ...indexRecords(selectReadRecords(records, operation)),
      ...indexRecords(changes),
    ]);
    appliedEntries.set(id, { operation, changes, expectedResult });
    setQueuedChange(id, {
      ...describeOperation(records, operation),
      id,
      createdAt: operation.timestamp,
      rejectionCode: rejection_code as RejectionCode | null,
    });
    return changes;
  }

  /** Whether `result` can replace the operation of `applied` without changing any record. */
  function isExpectedResult(applied: AppliedEntry, result: RecordChanges): boolean {
    if (committedResults.size > 0) return false;
    const resultRecords = [...indexRecords(result).values()];
    // A result goes under the rejected operations that precede it, which would then apply to it.
    for (const earlier of appliedEntries.values()) {
      if (earlier === applied) break;
      if (resultRecords.some(({ id }) => earlier.expectedResult.has(id))) return false;
    }
    return (
      resultRecords.length === applied.expectedResult.size &&
      resultRecords.every(
        (record) => replaceEqualDeep(record, applied.expectedResult.get(record.id)) === record,
      )
    );
  }

  function updateEntry(applied: AppliedEntry, entry: SellerEntry): RecordChanges | null {
    const { id, operation, result, rejection_code } = entry;
    if (operation !== applied.operation) return null;
    if (result && !isExpectedResult(applied, result)) return null;
    if (result) committedResults.set(id, result);
    const change = queuedChanges.get(id);
    if (change && change.rejectionCode !== rejection_code) {
      setQueuedChange(id, { ...change, rejectionCode: rejection_code as RejectionCode | null });
    }
    // An expected result changes no record, but it can show an item as published.
    return result ? { items: applied.changes.items } : {};
  }

  /** Hands over to the replica the records of `changes` that no later entry has changed. */
  function completeEntry(id: string, { changes }: AppliedEntry): RecordChanges | null {
    if (committedResults.size > 1) return null;
    appliedEntries.delete(id);
    setQueuedChange(id, null);
    committedResults.delete(id);
    for (const record of listCashierRecords(changes)) {
      const recordsById = 'lines' in record ? records.sales : records.payments;
      if (recordsById.get(record.id) !== record) continue;
      pendingRecords.get(record.customer?.id ?? null)?.delete(record.id);
      if (!replica.isRecentDay(record.business_day)) recordsById.delete(record.id);
    }
    for (const item of changes.items ?? []) {
      if (item.deleted_at !== null) records.items.delete(item.id);
    }
    records.stock_adjustments.delete(id);
    return changes;
  }

  for (const { id, result } of entries) {
    if (!result) continue;
    addChanges(result);
    committedResults.set(id, result);
  }
  for (const entry of entries) appendEntry(entry);

  return {
    records,
    /** Returns the server's version of an item, also while its result is not in the replica. */
    getConfirmedItem: (itemId: string) =>
      [...committedResults.values()]
        .flatMap((result) => result.items ?? [])
        .find(({ id }) => id === itemId) ?? replica.getItem(itemId),
    listQueuedChanges: () => (queuedChangeList ??= [...queuedChanges.values()]),
    listPendingCustomerIds: () => [...pendingRecords.keys()].filter((id) => id !== null),
    listPendingRecordsOf: (customerId: string) => [
      ...(pendingRecords.get(customerId)?.values() ?? []),
    ],
    listPendingRecords: () => [...pendingRecords.values()].flatMap((group) => [...group.values()]),

    /**
     * Follows one change of the outbox, and returns the records that it affects. Returns null when
     * the later operations must be applied again, which takes a new overlay.
     */
    applyEntryChange({ type, entry }: SellerEntryChange): RecordChanges | null {
      const applied = appliedEntries.get(entry.id);
      if (!applied) return appendEntry(entry);
      return type === 'completed' ? completeEntry(entry.id, applied) : updateEntry(applied, entry);
    },
  };
}
