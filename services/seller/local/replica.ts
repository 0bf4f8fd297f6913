import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { itemSchema } from '@/domain/item';
import type { RecordChanges } from '@/domain/operations/records';
import { storeSchema } from '@/domain/store';

import { createTaskQueue } from '../../taskQueue';
import { readVersionedOrNull, writeVersioned } from '../../versionedStorage';
import { openCustomerLedgers } from './customerLedgers';
import { createDayTables } from './dayTables';
import { openTable, type TableStorage } from './recordTable';

const METADATA_KEY = 'metadata';

const cursorSchema = z.object({
  seconds: z.int(),
  nanoseconds: z.int(),
  /** The last document read at that time, or null to read all of that time's documents. */
  document_id: z.string().nullable(),
});
export type PullCursor = z.infer<typeof cursorSchema>;

const metadataSchema = z.object({
  store: storeSchema.nullable(),
  /** By collection name. */
  cursors: z.record(z.string(), cursorSchema),
  is_restored: z.boolean(),
  restored_count: z.int(),
  is_suspended: z.boolean(),
  has_unreadable_data: z.boolean().default(false),
  clock_offset_ms: z.number(),
  /** The server's time when the offset was measured. */
  clock_measured_at: z.number(),
  last_synced_at: z.number().nullable(),
});
type Metadata = z.infer<typeof metadataSchema>;

const INITIAL_METADATA: Metadata = {
  store: null,
  cursors: {},
  is_restored: false,
  restored_count: 0,
  is_suspended: false,
  has_unreadable_data: false,
  clock_offset_ms: 0,
  clock_measured_at: 0,
  last_synced_at: null,
};

export type Replica = Awaited<ReturnType<typeof openReplica>>;

/** The phone's copy of the records that the server has confirmed. */
export async function openReplica(tableStorage: TableStorage) {
  const { storage } = tableStorage;
  const runTask = createTaskQueue();
  const state = createStore(() => ({ metadata: INITIAL_METADATA, revision: 0 }));
  const getMetadata = () => state.getState().metadata;
  const incrementRevision = () => state.setState(({ revision }) => ({ revision: revision + 1 }));
  const days = createDayTables(tableStorage);
  const [storedMetadata, items, ledgers] = await Promise.all([
    readVersionedOrNull(storage, METADATA_KEY, metadataSchema),
    openTable(tableStorage, 'items', itemSchema),
    openCustomerLedgers(tableStorage, incrementRevision),
  ]);
  // Unreadable metadata costs only a new restore.
  if (storedMetadata) state.setState({ metadata: storedMetadata });

  async function writeMetadata(changes: Partial<Metadata>) {
    const newMetadata = { ...getMetadata(), ...changes };
    await writeVersioned(storage, METADATA_KEY, newMetadata);
    state.setState({ metadata: newMetadata });
  }

  async function writeChanges(changes: RecordChanges) {
    const { stores = [], items: changedItems = [], sales = [], payments = [] } = changes;
    if (stores[0]) await writeMetadata({ store: stores[0] });
    await items.update(
      changedItems.filter((item) => item.deleted_at === null),
      changedItems.filter((item) => item.deleted_at !== null).map((item) => item.id),
    );
    await ledgers.saveCustomers(changes.customers ?? []);
    await days.saveRecords([...sales, ...payments]);
    await ledgers.saveRecords([...sales, ...payments]);
  }

  return {
    /** `revision` grows whenever the records in memory may have changed, except by `saveResult`. */
    state,
    getMetadata,
    getItem: items.get,
    getLoadedCustomer: ledgers.getLoadedCustomer,
    isRecentDay: days.isRecent,
    listDebtorIds: ledgers.listDebtorIds,
    getDebtor: ledgers.getDebtor,
    getLedgerEntries: ledgers.getEntries,

    listLoadedRecords(): RecordChanges {
      const recentRecords = days.listRecentRecords();
      const { store } = getMetadata();
      return {
        stores: store ? [store] : [],
        items: items.list(),
        customers: ledgers.listLoadedCustomers(),
        sales: recentRecords.filter((record) => 'lines' in record),
        payments: recentRecords.filter((record) => 'amount_minor' in record),
      };
    },

    /** Idempotent, so an interrupted save is repaired by repeating it. */
    saveChanges: (changes: RecordChanges) =>
      runTask(() => writeChanges(changes).finally(incrementRevision)),
    /** Like `saveChanges`, for the result of an outbox entry, which the view already shows. */
    saveResult: (result: RecordChanges) => runTask(() => writeChanges(result)),
    updateMetadata: (getChanges: (current: Metadata) => Partial<Metadata>) =>
      runTask(() => writeMetadata(getChanges(getMetadata()))),

    loadRecentDays: (nowMs: number) =>
      runTask(() => days.loadRecentDays(nowMs).then(incrementRevision)),
    loadDay: (day: string) => runTask(() => days.loadDay(day)),
    listDays: () => runTask(days.listDays),
    loadCustomers: () => runTask(async () => (await ledgers.loadCustomers()).list()),
    loadLedger: (customerId: string) =>
      runTask(async () => (await ledgers.loadLedger(customerId)).list()),
  };
}
