import { z } from 'zod';

import type { Customer } from './customer';
import { compareOldestFirst, type Payment, type Sale } from './sale';

const CARRIED_CREDIT_ID = 'carried_credit';

/** What one sale or payment means for a customer's balance. A payment's `total_minor` is 0. */
export const ledgerEntrySchema = z.object({
  id: z.string(),
  kind: z.enum(['sale', 'opening_balance', 'payment']),
  created_at: z.number(),
  business_day: z.string(),
  total_minor: z.number(),
  paid_minor: z.number(),
  is_cancelled: z.boolean(),
  /** A sale's first line and its number of lines, so that a statement reads no sale. */
  line_summary: z.object({ label: z.string(), qty: z.number(), line_count: z.number() }).optional(),
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

export type StatementEntry = LedgerEntry & { balanceAfterMinor: number };

export interface Debt {
  customer: Customer;
  /** Negative when the customer has overpaid. */
  balanceMinor: number;
  /** Oldest first. */
  unpaidSales: (Pick<LedgerEntry, 'id' | 'kind' | 'business_day'> & { balanceDueMinor: number })[];
}

export interface SaleSummary {
  sale: Sale;
  status: 'paid' | 'partial' | 'credit' | 'cancelled';
  /** What remains after later payments. */
  balanceDueMinor: number;
}

export type CashierEntry = ({ type: 'sale' } & SaleSummary) | { type: 'payment'; payment: Payment };

function summarizeLines(record: Sale | Payment): Pick<LedgerEntry, 'line_summary'> {
  if (!('lines' in record) || !record.lines[0]) return {};
  const { label, qty } = record.lines[0];
  return { line_summary: { label, qty, line_count: record.lines.length } };
}

export function toLedgerEntry(record: Sale | Payment): LedgerEntry {
  const { id, created_at, business_day } = record;
  const amounts =
    'lines' in record
      ? { kind: record.kind, total_minor: record.total_minor, paid_minor: record.paid_minor }
      : { kind: 'payment' as const, total_minor: 0, paid_minor: record.amount_minor };
  const is_cancelled = record.cancelled_at !== null;
  return { id, created_at, business_day, ...amounts, is_cancelled, ...summarizeLines(record) };
}

function getBalanceChange(entry: LedgerEntry): number {
  return entry.is_cancelled ? 0 : entry.total_minor - entry.paid_minor;
}

function sumBalanceChanges(entries: readonly LedgerEntry[]): number {
  return entries.reduce((sumMinor, entry) => sumMinor + getBalanceChange(entry), 0);
}

/** Payments settle the oldest sales first, so the balance rests on the newest ones. */
function allocateBalance(entries: readonly LedgerEntry[]) {
  const balanceMinor = sumBalanceChanges(entries);
  const charges = entries.filter((entry) => getBalanceChange(entry) > 0).sort(compareOldestFirst);
  const unpaidCharges: { entry: LedgerEntry; balanceDueMinor: number }[] = [];
  let remainingMinor = balanceMinor;
  for (const entry of charges.reverse()) {
    if (remainingMinor <= 0) break;
    const balanceDueMinor = Math.min(remainingMinor, getBalanceChange(entry));
    unpaidCharges.push({ entry, balanceDueMinor });
    remainingMinor -= balanceDueMinor;
  }
  return { balanceMinor, unpaidCharges: unpaidCharges.reverse() };
}

export function calculateDebt(customer: Customer, entries: readonly LedgerEntry[]): Debt {
  const { balanceMinor, unpaidCharges } = allocateBalance(entries);
  return {
    customer: { id: customer.id, name: customer.name, phone: customer.phone },
    balanceMinor,
    unpaidSales: unpaidCharges.map(({ entry, balanceDueMinor }) => ({
      id: entry.id,
      kind: entry.kind,
      business_day: entry.business_day,
      balanceDueMinor,
    })),
  };
}

/** Not always the first entry's day, because an opening balance can be dated before its creation. */
export function getOldestUnpaidDay({ unpaidSales }: Debt): string | undefined {
  return unpaidSales.map((sale) => sale.business_day).sort()[0];
}

/**
 * Returns the unpaid sales and one entry for the credit carried over, or nothing for a settled
 * ledger. New sales and payments give the same debt on the result as on `entries`.
 */
export function compactLedger(entries: readonly LedgerEntry[]): LedgerEntry[] {
  const { balanceMinor, unpaidCharges } = allocateBalance(entries);
  if (balanceMinor === 0) return [];
  const unpaidEntries = unpaidCharges.map(({ entry }) => entry);
  const carriedCredit: LedgerEntry = {
    id: CARRIED_CREDIT_ID,
    kind: 'payment',
    created_at: 0,
    business_day: '',
    total_minor: 0,
    paid_minor: sumBalanceChanges(unpaidEntries) - balanceMinor,
    is_cancelled: false,
  };
  return [carriedCredit, ...unpaidEntries];
}

/** Returns the entries newest first, each with the running balance. */
export function buildStatement(entries: readonly LedgerEntry[]): StatementEntry[] {
  let balanceAfterMinor = 0;
  return [...entries]
    .sort(compareOldestFirst)
    .map((entry) => {
      balanceAfterMinor += getBalanceChange(entry);
      return { ...entry, balanceAfterMinor };
    })
    .reverse();
}

function summarizeSale(sale: Sale, debts: ReadonlyMap<string, Debt>): SaleSummary {
  if (sale.cancelled_at !== null) return { sale, status: 'cancelled', balanceDueMinor: 0 };
  const debt = sale.customer ? debts.get(sale.customer.id) : undefined;
  const balanceDueMinor = debt?.unpaidSales.find(({ id }) => id === sale.id)?.balanceDueMinor ?? 0;
  if (balanceDueMinor === 0) return { sale, status: 'paid', balanceDueMinor };
  const status = balanceDueMinor < sale.total_minor ? 'partial' : 'credit';
  return { sale, status, balanceDueMinor };
}

export function toCashierEntry(
  record: Sale | Payment,
  debts: ReadonlyMap<string, Debt>,
): CashierEntry {
  return 'lines' in record
    ? { type: 'sale', ...summarizeSale(record, debts) }
    : { type: 'payment', payment: record };
}
