import type { TFunction } from 'i18next';

import { getEntryOverview } from '@/domain/cashierEntry';
import { formatBusinessDay, formatTimestamp } from '@/domain/dayFormat';
import type { Language } from '@/domain/language';
import type { CashierEntry } from '@/domain/ledger';
import { formatAmount, formatCount } from '@/domain/money';
import { calculateSaleTotal } from '@/domain/sale';
import type { Store } from '@/domain/store';

interface ReceiptLine {
  name: string;
  quantity: number;
  unitMinor: number;
  amountMinor: number;
}

export interface ReceiptFigure {
  role: 'total' | 'detail' | 'balance';
  label: string;
  amountMinor: number;
}

/** What a receipt says. The screen and the WhatsApp message are both rendered from it. */
export interface ReceiptContent {
  storeName: string;
  currency: string;
  dateTime: string;
  customerName: string | null;
  isCancelled: boolean;
  lines: ReceiptLine[];
  figures: ReceiptFigure[];
  storeUrl: string | null;
}

interface ReceiptContext {
  store: Pick<Store, 'name' | 'currency' | 'time_zone'>;
  storeUrl: string | null;
  /** The customer's current balance over all their sales, or 0 without a customer. */
  customerBalanceMinor: number;
  language: Language;
  t: TFunction;
}

function listFigures(entry: CashierEntry, context: ReceiptContext): ReceiptFigure[] {
  const { customerBalanceMinor, t } = context;
  const { kind, status, amountMinor } = getEntryOverview(entry);
  const totalLabel = {
    sale: t('cashier.total'),
    opening_balance: t('cashier.kinds.opening_balance'),
    payment: t('cashier.receipt.paymentReceived'),
  }[kind];
  const total: ReceiptFigure = { role: 'total', label: totalLabel, amountMinor };
  if (status === 'cancelled') return [total];

  const customerBalance = {
    label: t('cashier.receipt.accountBalance'),
    amountMinor: Math.max(0, customerBalanceMinor),
  };
  if (entry.type === 'payment') return [total, { role: 'balance', ...customerBalance }];

  const { balanceDueMinor } = entry;
  const paidMinor = amountMinor - balanceDueMinor;
  const figures: ReceiptFigure[] = [
    total,
    { role: 'detail', label: t('cashier.receipt.amountPaid'), amountMinor: paidMinor },
    { role: 'balance', label: t('cashier.balanceDue'), amountMinor: balanceDueMinor },
  ];
  const hasOtherDebts = customerBalanceMinor > balanceDueMinor;
  return hasOtherDebts ? [...figures, { role: 'detail', ...customerBalance }] : figures;
}

export function buildReceiptContent(entry: CashierEntry, context: ReceiptContext): ReceiptContent {
  const { store, storeUrl, language, t } = context;
  const { record, kind, status } = getEntryOverview(entry);
  return {
    storeName: store.name,
    currency: store.currency,
    // An opening balance's `created_at` is when it was entered, which can be on a later day.
    dateTime:
      kind === 'opening_balance'
        ? formatBusinessDay(record.business_day, language, 'full')
        : formatTimestamp(record.created_at, store.time_zone, language),
    customerName: record.customer?.name ?? null,
    isCancelled: status === 'cancelled',
    lines: (entry.type === 'sale' ? entry.sale.lines : []).map((line) => ({
      name: line.label || t('cashier.unnamedLine'),
      quantity: line.qty,
      unitMinor: line.unit_minor,
      amountMinor: calculateSaleTotal([line]),
    })),
    figures: listFigures(entry, context),
    storeUrl,
  };
}

/** "2 × 500 F". An asterisk would be read as formatting by WhatsApp. */
export function formatUnitPrice({ quantity, unitMinor }: ReceiptLine, currency: string): string {
  return `${formatCount(quantity)} × ${formatAmount(unitMinor, currency)}`;
}
