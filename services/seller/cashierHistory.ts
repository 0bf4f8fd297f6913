import type { Customer } from '@/domain/customer';
import {
  buildStatement,
  toCashierEntry,
  type CashierEntry,
  type StatementEntry,
} from '@/domain/ledger';
import { compareOldestFirst, type Payment, type Sale } from '@/domain/sale';
import { calculateDayTotal, type DayTotal } from '@/domain/salesFigures';

import type { AccountSession } from './accountSession';
import { loadCustomers } from './actions/customerActions';

/** A page ends with the day that brings it to this many entries. */
const HISTORY_PAGE_ENTRY_COUNT = 50;

export type HistoryDay = DayTotal & { entries: CashierEntry[] };

export interface HistoryPage {
  days: HistoryDay[];
  /** The `beforeDay` of the next page, or null after the first sale. */
  cursor: string | null;
}

export interface CustomerStatement {
  customer: Customer;
  balanceMinor: number;
  entries: StatementEntry[];
}

async function listDays(session: AccountSession): Promise<string[]> {
  const confirmedDays = await session.replica.listDays();
  const pendingDays = session
    .getView()
    .listPendingRecords()
    .map((record) => record.business_day);
  return [...new Set([...confirmedDays, ...pendingDays])].sort();
}

/** Resolves to the day's confirmed and pending records, oldest first. */
async function loadDayRecords(session: AccountSession, day: string): Promise<(Sale | Payment)[]> {
  // Taken before the read too, since an operation can leave the outbox during it.
  const earlierPendingRecords = session.getView().listPendingRecords();
  const confirmedRecords = await session.replica.loadDay(day);
  const records = [
    ...earlierPendingRecords,
    ...confirmedRecords,
    ...session.getView().listPendingRecords(),
  ];
  const dayRecords = records.filter((record) => record.business_day === day);
  return [...new Map(dayRecords.map((record) => [record.id, record])).values()].sort(
    compareOldestFirst,
  );
}

/** Returns a function that gives a record its status and its customer's current details. */
async function loadEntryBuilder(session: AccountSession) {
  const customers = new Map((await loadCustomers(session)).map((known) => [known.id, known]));
  return (record: Sale | Payment): CashierEntry => {
    const customer = record.customer && customers.get(record.customer.id);
    const { debts } = session.getView().getDisplayedRecords();
    return toCashierEntry(customer ? { ...record, customer } : record, debts);
  };
}

/** Lists sales and payments newest first. Opening balances belong only to statements. */
export async function loadHistoryPage(
  session: AccountSession,
  beforeDay: string | null,
): Promise<HistoryPage> {
  const remainingDays = (await listDays(session)).filter(
    (day) => beforeDay === null || day < beforeDay,
  );
  const buildEntry = await loadEntryBuilder(session);
  const days: HistoryDay[] = [];
  let entryCount = 0;
  for (let day = remainingDays.pop(); day !== undefined; day = remainingDays.pop()) {
    const records = await loadDayRecords(session, day);
    const entries = records
      .filter((record) => !('kind' in record && record.kind === 'opening_balance'))
      .map(buildEntry)
      .reverse();
    if (entries.length > 0) days.push({ ...calculateDayTotal(day, records), entries });
    entryCount += entries.length;
    if (entryCount >= HISTORY_PAGE_ENTRY_COUNT && remainingDays.length > 0) {
      return { days, cursor: day };
    }
  }
  return { days, cursor: null };
}

export async function loadEntry(
  session: AccountSession,
  id: string,
  businessDay: string,
): Promise<CashierEntry | null> {
  const { sales, payments } = session.getView().records;
  const record =
    sales.get(id) ??
    payments.get(id) ??
    (await loadDayRecords(session, businessDay)).find((candidate) => candidate.id === id);
  if (!record) return null;
  return record.customer
    ? (await loadEntryBuilder(session))(record)
    : toCashierEntry(record, new Map());
}

/** Resolves to every sale, opening balance and payment, oldest first. */
export async function loadAllEntries(session: AccountSession): Promise<CashierEntry[]> {
  const recordsByDay: (Sale | Payment)[][] = [];
  for (const day of await listDays(session)) recordsByDay.push(await loadDayRecords(session, day));
  return recordsByDay.flat().map(await loadEntryBuilder(session));
}

export async function loadStatement(
  session: AccountSession,
  customerId: string,
): Promise<CustomerStatement | null> {
  const knownCustomer = (await loadCustomers(session)).find(({ id }) => id === customerId);
  await session.replica.loadLedger(customerId);
  const { getDisplayedRecords, getLedgerEntries } = session.getView();
  const customer = knownCustomer ?? getDisplayedRecords().debts.get(customerId)?.customer;
  if (!customer) return null;
  const entries = buildStatement(getLedgerEntries(customerId));
  return { customer, balanceMinor: entries[0]?.balanceAfterMinor ?? 0, entries };
}
