import type { Item } from '@/domain/item';
import { calculateDebt, toLedgerEntry, type Debt, type LedgerEntry } from '@/domain/ledger';
import { applyOperation } from '@/domain/operations/applyOperation';
import type { SellerOperation } from '@/domain/operations/operation';
import {
  createRecords,
  getStore,
  mergeChanges,
  type RecordChanges,
  type SellerRecords,
} from '@/domain/operations/records';
import { getLocalPhotoId } from '@/domain/photoReference';
import type { Payment, Sale } from '@/domain/sale';

import type { OutboxEntry } from '../outbox/outboxLog';
import { groupRows } from './local/recordTable';
import type { Replica } from './local/replica';

export type SellerEntry = OutboxEntry<SellerOperation, RecordChanges>;

/** The confirmed records with the outbox applied. */
export interface SellerView {
  records: SellerRecords;
  /** The sales and payments that the outbox adds or changes. */
  pendingRecords: (Sale | Payment)[];
  debts: Record<string, Debt>;
  /** The photos that an item or the store refers to and that have no URL there yet. */
  pendingPhotos: { photoId: string; itemId: string | null }[];
}

/** `records` are one customer's. Each replaces the entry of the same id, or adds one. */
export function overlayLedger(entries: LedgerEntry[], records: (Sale | Payment)[]): LedgerEntry[] {
  const allEntries = [...entries, ...records.map(toLedgerEntry)];
  return [...new Map(allEntries.map((entry) => [entry.id, entry])).values()];
}

function calculateDebts(replica: Replica, records: SellerRecords, pending: (Sale | Payment)[]) {
  const ledgers = new Map(replica.listOpenDebts().map((debt) => [debt.customer.id, debt]));
  for (const [customerId, group] of groupRows(pending, (record) => record.customer?.id)) {
    const customer = ledgers.get(customerId)?.customer ?? group[0]?.customer;
    const entries = overlayLedger(replica.getLedgerEntries(customerId), group);
    if (customer) ledgers.set(customerId, { customer, entries });
  }
  const debts = [...ledgers.values()]
    .map(({ customer, entries }) =>
      calculateDebt(records.customers.get(customer.id) ?? customer, entries),
    )
    .filter((debt) => debt.balanceMinor !== 0);
  return Object.fromEntries(debts.map((debt) => [debt.customer.id, debt]));
}

function listPendingPhotos(records: SellerRecords): SellerView['pendingPhotos'] {
  const pendingPhotos: SellerView['pendingPhotos'] = [];
  function addPhoto(reference: string | null | undefined, itemId: string | null) {
    const photoId = getLocalPhotoId(reference ?? '');
    if (photoId !== null) pendingPhotos.push({ photoId, itemId });
  }
  for (const item of records.items.values()) {
    for (const reference of item.pending_photos ?? []) addPhoto(reference, item.id);
  }
  addPhoto(getStore(records)?.pending_logo, null);
  return pendingPhotos;
}

export function buildView(replica: Replica, entries: readonly SellerEntry[]): SellerView {
  const records = createRecords(replica.listLoadedRecords());
  const pending = createRecords();
  function addChanges(changes: RecordChanges) {
    mergeChanges(records, changes);
    mergeChanges(pending, changes);
  }

  for (const { result } of entries) if (result) addChanges(result);
  for (const { result, operation } of entries) {
    if (!result) addChanges(applyOperation(records, operation));
  }

  const pendingRecords = [...pending.sales.values(), ...pending.payments.values()];
  return {
    records,
    pendingRecords,
    debts: calculateDebts(replica, records, pendingRecords),
    pendingPhotos: listPendingPhotos(records),
  };
}

/** Leaves out tombstones, and shows an item as active only once the server has published it. */
export function getDisplayedItems(replica: Replica, view: SellerView): Record<string, Item> {
  const items: Record<string, Item> = {};
  for (const item of view.records.items.values()) {
    if (item.deleted_at !== null) continue;
    const confirmedStatus = replica.getItem(item.id)?.status;
    const isPublished = confirmedStatus === 'active' || confirmedStatus === 'sold_out';
    items[item.id] =
      item.status === 'active' && !isPublished ? { ...item, status: 'pending_upload' } : item;
  }
  return items;
}

/**
 * Loads the whole ledger of each customer of `changes`. A compacted ledger can take new sales and
 * payments, but not a new version of an old one.
 */
export async function loadLedgersOf(replica: Replica, changes: RecordChanges): Promise<void> {
  for (const { customer } of [...(changes.sales ?? []), ...(changes.payments ?? [])]) {
    if (customer) await replica.loadLedger(customer.id);
  }
}

/** Loads what `buildView` needs for `operation`, besides the records that start-up loads. */
export async function loadRecordsFor(replica: Replica, operation: SellerOperation): Promise<void> {
  if (operation.type === 'cancel_sale') await loadLedgersOf(replica, { sales: [operation.sale] });
  if (operation.type === 'cancel_payment') {
    await loadLedgersOf(replica, { payments: [operation.payment] });
  }
  if (operation.type === 'update_customer') await replica.loadCustomers();
}
