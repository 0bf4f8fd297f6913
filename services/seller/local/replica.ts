import { replaceEqualDeep } from '@tanstack/react-query';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { itemSchema } from '@/domain/item';
import type { RecordChanges } from '@/domain/operations/records';
import { storeSchema } from '@/domain/store';

import { createTaskQueue } from '../../taskQueue';
import { readVersionedOrNull, writeVersioned, type ValueStorage } from '../../versionedStorage';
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
  /** Set by unreadable data that no pull repairs: an invalid document, or the list of photos. */
  has_unreadable_data: z.boolean(),
  /** By the key of each page that was found unreadable. */
  page_repairs: z.record(z.string(), z.enum(['needed', 'running', 'done'])),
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
  page_repairs: {},
  clock_offset_ms: 0,
  clock_measured_at: 0,
  last_synced_at: null,
};

export type Replica = Awaited<ReturnType<typeof openReplica>>;

/** The phone's copy of the records that the server has confirmed. */
export async function openReplica(storage: ValueStorage) {
  const runTask = createTaskQueue();
  const state = createStore(() => ({
    metadata: INITIAL_METADATA,
    revision: 0,
    unreadablePageKeys: [] as string[],
  }));
  const getMetadata = () => state.getState().metadata;
  const incrementRevision = () => state.setState(({ revision }) => ({ revision: revision + 1 }));
  let tableWriteCount = 0;
  const tableStorage: TableStorage = {
    storage: {
      getItem: storage.getItem,
      setItem: (key, value) => storage.setItem(key, value).then(() => void tableWriteCount++),
      removeItem: (key) => storage.removeItem(key).then(() => void tableWriteCount++),
    },
    reportUnreadableData(key) {
      const { unreadablePageKeys } = state.getState();
      if (unreadablePageKeys.includes(key)) return;
      state.setState({ unreadablePageKeys: [...unreadablePageKeys, key] });
    },
  };
  const days = createDayTables(tableStorage);
  const [storedMetadata, items, ledgers] = await Promise.all([
    readVersionedOrNull(storage, METADATA_KEY, metadataSchema),
    openTable(tableStorage, 'items', itemSchema),
    openCustomerLedgers(tableStorage, incrementRevision),
  ]);
  // Unreadable metadata costs only a new restore.
  if (storedMetadata) state.setState({ metadata: storedMetadata });

  async function writeMetadata(changes: Partial<Metadata>) {
    const newMetadata = replaceEqualDeep(getMetadata(), { ...getMetadata(), ...changes });
    await writeVersioned(storage, METADATA_KEY, newMetadata);
    state.setState({ metadata: newMetadata });
  }

  async function writeRecords(changes: RecordChanges) {
    const { stores = [], items: changedItems = [], sales = [], payments = [] } = changes;
    if (stores[0]) await writeMetadata({ store: stores[0] });
    await items.update(
      changedItems.filter((item) => item.deleted_at === null),
      changedItems.filter((item) => item.deleted_at !== null).map((item) => item.id),
    );
    await ledgers.saveCustomers(changes.customers ?? []);
    await days.saveRecords([...sales, ...payments]);
  }

  async function writeChanges(changes: RecordChanges) {
    await writeRecords(changes);
    await ledgers.saveRecords([...(changes.sales ?? []), ...(changes.payments ?? [])]);
  }

  async function writeAllLedgers() {
    const recordsByDay = [];
    for (const day of await days.listDays()) {
      recordsByDay.push((await days.loadDay(day)).filter((record) => record.customer));
    }
    await ledgers.saveRecords(recordsByDay.flat());
  }

  return {
    /** `revision` grows at each change of the records that the view does not show yet. */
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
      runTask(() => {
        const previousWriteCount = tableWriteCount;
        // A pull mostly returns this phone's own changes, which write nothing.
        return writeChanges(changes).finally(() => {
          if (tableWriteCount > previousWriteCount) incrementRevision();
        });
      }),
    /** Like `saveChanges`, for the result of an outbox entry, which the view already shows. */
    saveResult: (result: RecordChanges) => runTask(() => writeChanges(result)),
    /** Leaves the ledgers and the view to `finishRestore`: each page would rewrite most of both. */
    saveRestoredChanges: (changes: RecordChanges) => runTask(() => writeRecords(changes)),
    finishRestore: () =>
      runTask(async () => {
        await writeAllLedgers().finally(incrementRevision);
        await writeMetadata({ is_restored: true });
      }),
    updateMetadata: (getChanges: (current: Metadata) => Partial<Metadata>) =>
      runTask(() => writeMetadata(getChanges(getMetadata()))),

    loadRecentDays: (nowMs: number) =>
      runTask(async () => {
        if (await days.loadRecentDays(nowMs)) incrementRevision();
      }),
    loadDay: (day: string) => runTask(() => days.loadDay(day)),
    listDays: () => runTask(days.listDays),
    loadCustomers: () => runTask(async () => (await ledgers.loadCustomers()).list()),
    loadLedger: (customerId: string) =>
      runTask(async () => (await ledgers.loadLedger(customerId)).list()),
  };
}
