import { addDays } from './businessDay';
import type { Customer } from './customer';
import type { Debt } from './ledger';
import { compareOldestFirst, type Payment, type Sale } from './sale';

export const REPORT_DAY_COUNT = 7;

export interface DayTotal {
  businessDay: string;
  /** Money received that day: with its sales, and as payments of earlier debts. */
  amountReceivedMinor: number;
  saleCount: number;
}

export interface BestSeller {
  itemId: string;
  /** The item's name at its latest sale. */
  label: string;
  quantity: number;
  amountMinor: number;
}

export function calculateDayTotal(
  businessDay: string,
  records: readonly (Sale | Payment)[],
): DayTotal {
  const total = { businessDay, amountReceivedMinor: 0, saleCount: 0 };
  for (const record of records) {
    if (record.business_day !== businessDay || record.cancelled_at !== null) continue;
    total.amountReceivedMinor += 'lines' in record ? record.paid_minor : record.amount_minor;
    if ('lines' in record && record.kind === 'sale') total.saleCount += 1;
  }
  return total;
}

/** Returns the days that the reports cover, with `today` last. */
export function getReportDays(today: string): string[] {
  return Array.from({ length: REPORT_DAY_COUNT }, (_, index) =>
    addDays(today, index + 1 - REPORT_DAY_COUNT),
  );
}

/** Ranks the items sold during the report's days by quantity, then by amount. */
export function rankBestSellers(sales: readonly Sale[], today: string): BestSeller[] {
  const reportDays = getReportDays(today);
  const countedSales = sales
    .filter((sale) => sale.cancelled_at === null && reportDays.includes(sale.business_day))
    .sort(compareOldestFirst);
  const bestSellers = new Map<string, BestSeller>();
  for (const { item_id, label, qty, unit_minor } of countedSales.flatMap((sale) => sale.lines)) {
    if (item_id === null) continue;
    const { quantity = 0, amountMinor = 0 } = bestSellers.get(item_id) ?? {};
    bestSellers.set(item_id, {
      itemId: item_id,
      label,
      quantity: quantity + qty,
      amountMinor: amountMinor + qty * unit_minor,
    });
  }
  return [...bestSellers.values()].sort(
    (first, second) => second.quantity - first.quantity || second.amountMinor - first.amountMinor,
  );
}

/** Returns the customers of `records`, latest first, then the other customers with a balance. */
export function listRecentCustomers(
  records: readonly (Sale | Payment)[],
  debts: ReadonlyMap<string, Debt>,
): Customer[] {
  const customers = new Map<string, Customer>();
  for (const { customer } of [...records].sort(compareOldestFirst).reverse()) {
    if (customer && !customers.has(customer.id)) customers.set(customer.id, customer);
  }
  for (const { customer } of debts.values()) customers.set(customer.id, customer);
  return [...customers.values()];
}

/** One customer's overpayment does not reduce what the others owe. */
export function calculateOutstandingBalance(debts: readonly Debt[]): number {
  return debts.reduce((sumMinor, debt) => sumMinor + Math.max(0, debt.balanceMinor), 0);
}
