import type { CashierEntry } from './ledger';
import type { Payment, Sale } from './sale';

/** The fields that sales, opening balances and payments have in common when they are listed. */
export interface EntryOverview {
  record: Sale | Payment;
  kind: Sale['kind'] | 'payment';
  status: 'paid' | 'partial' | 'credit' | 'cancelled' | 'received';
  /** A sale's total, or a payment's amount. */
  amountMinor: number;
}

export function getEntryOverview(entry: CashierEntry): EntryOverview {
  if (entry.type === 'sale') {
    const { sale, status } = entry;
    return { record: sale, kind: sale.kind, status, amountMinor: sale.total_minor };
  }
  const { payment } = entry;
  const status = payment.cancelled_at === null ? 'received' : 'cancelled';
  return { record: payment, kind: 'payment', status, amountMinor: payment.amount_minor };
}
