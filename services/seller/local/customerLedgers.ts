import { replaceEqualDeep } from '@tanstack/react-query';
import { z } from 'zod';

import {
  customerRecordSchema,
  customerSchema,
  type Customer,
  type CustomerRecord,
} from '@/domain/customer';
import { compactLedger, ledgerEntrySchema, toLedgerEntry, type LedgerEntry } from '@/domain/ledger';
import type { Payment, Sale } from '@/domain/sale';

import { readVersioned, writeVersioned } from '../../versionedStorage';
import {
  groupRows,
  idRowSchema,
  openTable,
  type RecordTable,
  type TableStorage,
} from './recordTable';

/** The compacted ledger of a customer whose balance is not 0. */
const openDebtSchema = z.object({ customer: customerSchema, entries: z.array(ledgerEntrySchema) });
type OpenDebt = z.infer<typeof openDebtSchema>;

const getOpenDebtKey = (customerId: string) => `open_debts/${customerId}`;

/** Confirmed customers and their ledgers. Opening reads only the open debts. */
export async function openCustomerLedgers(
  tableStorage: TableStorage,
  onCustomersLoaded: () => void,
) {
  const { storage, reportUnreadableData } = tableStorage;
  const debtorIndex = await openTable(tableStorage, 'debtor_index', idRowSchema);
  const openDebts = new Map<string, OpenDebt>();
  const ledgers = new Map<string, RecordTable<LedgerEntry>>();
  let customers: RecordTable<CustomerRecord> | undefined;

  async function loadCustomers() {
    if (customers) return customers;
    customers = await openTable(tableStorage, 'customers', customerRecordSchema);
    onCustomersLoaded();
    return customers;
  }

  async function loadLedger(customerId: string) {
    const ledger =
      ledgers.get(customerId) ??
      (await openTable(tableStorage, `ledgers/${customerId}`, ledgerEntrySchema));
    ledgers.set(customerId, ledger);
    return ledger;
  }

  async function saveOpenDebt({ id, name, phone }: Customer, entries: LedgerEntry[]) {
    const storedDebt = openDebts.get(id);
    const debt = { customer: { id, name, phone }, entries };
    if (entries.length === 0) {
      if (!debtorIndex.get(id)) return;
      await storage.removeItem(getOpenDebtKey(id));
      openDebts.delete(id);
      await debtorIndex.update([], [id]);
    } else if (replaceEqualDeep(storedDebt, debt) !== storedDebt) {
      await debtorIndex.update([{ id }]);
      await writeVersioned(storage, getOpenDebtKey(id), debt);
      openDebts.set(id, debt);
    }
  }

  /** An open debt is a summary, so an unreadable one is derived again from its ledger. */
  async function loadOpenDebt(customerId: string) {
    const key = getOpenDebtKey(customerId);
    const read = await readVersioned(storage, key, openDebtSchema);
    if ('value' in read) return void openDebts.set(customerId, read.value);
    if (read.errorCode === 'missing') return;
    const customer = (await loadCustomers()).get(customerId);
    const entries = compactLedger((await loadLedger(customerId)).list());
    if (customer) openDebts.set(customerId, { customer, entries });
    else reportUnreadableData(key);
  }

  await Promise.all(debtorIndex.list().map(({ id }) => loadOpenDebt(id)));

  return {
    loadCustomers,
    loadLedger,
    listLoadedCustomers: () => customers?.list() ?? [],
    getLoadedCustomer: (customerId: string) => customers?.get(customerId),
    listDebtorIds: () => [...openDebts.keys()],
    getDebtor: (customerId: string) => openDebts.get(customerId)?.customer,

    /** Returns the whole ledger after `loadLedger`, and its compacted form before. */
    getEntries: (customerId: string) =>
      ledgers.get(customerId)?.list() ?? openDebts.get(customerId)?.entries ?? [],

    async saveCustomers(records: readonly CustomerRecord[]) {
      if (records.length > 0) await (await loadCustomers()).update(records);
      for (const customer of records) {
        const debt = openDebts.get(customer.id);
        if (debt) await saveOpenDebt(customer, debt.entries);
      }
    },

    async saveRecords(records: readonly (Sale | Payment)[]) {
      for (const [customerId, group] of groupRows(records, (record) => record.customer?.id)) {
        const ledger = await loadLedger(customerId);
        await ledger.update(group.map(toLedgerEntry));
        // A sale can be pulled before its customer.
        const customer = (await loadCustomers()).get(customerId) ?? group[0]?.customer;
        if (customer) await saveOpenDebt(customer, compactLedger(ledger.list()));
      }
    },
  };
}
