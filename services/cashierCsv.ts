import type { TFunction } from 'i18next';
import { unparse } from 'papaparse';

import { getLocalTime } from '@/domain/businessDay';
import { getEntryOverview } from '@/domain/cashierEntry';
import type { Language } from '@/domain/language';
import { getOldestUnpaidDay, type CashierEntry, type Debt } from '@/domain/ledger';
import { formatDecimalAmount } from '@/domain/money';
import { formatPhoneNumber } from '@/domain/phone';
import type { Store } from '@/domain/store';

export interface CsvContext {
  store: Pick<Store, 'currency' | 'time_zone'>;
  language: Language;
  t: TFunction;
}

// A spreadsheet splits and parses a CSV file by the conventions of its own language.
const DIALECTS = {
  en: { delimiter: ',', decimalSeparator: '.' },
  fr: { delimiter: ';', decimalSeparator: ',' },
} as const;

// Without it Excel decodes the file as Windows-1252.
const BYTE_ORDER_MARK = '\ufeff';

// The library's default pattern misses a value that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

const SALE_COLUMNS = [
  'date',
  'time',
  'kind',
  'status',
  'customer',
  'phone',
  'lines',
  'total',
  'received',
  'balanceDue',
  'cancelled',
  'currency',
] as const;
type SaleColumn = (typeof SALE_COLUMNS)[number];

const DEBT_COLUMNS = [
  'customer',
  'phone',
  'balanceDue',
  'overpaid',
  'unpaidSaleCount',
  'oldestDay',
  'currency',
] as const;
type DebtColumn = (typeof DEBT_COLUMNS)[number];

/** `amountMinor` must not be negative, because a leading minus sign is escaped as a formula. */
function formatAmountCell(amountMinor: number, { store, language }: CsvContext): string {
  const { decimalSeparator } = DIALECTS[language];
  return formatDecimalAmount(amountMinor, store.currency).replace('.', decimalSeparator);
}

/** "(+225) 07 01 23 45 67" stays text, whereas "+225…" is read as a formula or a number. */
function formatPhoneCell(phone: string | null | undefined): string {
  return phone ? formatPhoneNumber(phone).replace(/^(\+\d+) /, '($1) ') : '';
}

function buildCsv<Column extends SaleColumn | DebtColumn>(
  columns: readonly Column[],
  rows: Record<Column, string | number>[],
  { language, t }: CsvContext,
): string {
  const header = columns.map((column: SaleColumn | DebtColumn) =>
    t(`cashier.export.columns.${column}`),
  );
  const cells = rows.map((row) => columns.map((column) => row[column]));
  const options = { delimiter: DIALECTS[language].delimiter, escapeFormulae: FORMULA_PATTERN };
  return BYTE_ORDER_MARK + unparse([header, ...cells], options);
}

function buildSaleRow(entry: CashierEntry, context: CsvContext): Record<SaleColumn, string> {
  const { store, t } = context;
  const { record, kind, status, amountMinor } = getEntryOverview(entry);
  const sale = entry.type === 'sale' ? entry.sale : null;
  const isCancelled = status === 'cancelled';
  // A cancelled amount has its own column, so that the other columns sum to the app's figures.
  const formatCounted = (minor: number) => formatAmountCell(isCancelled ? 0 : minor, context);

  return {
    date: record.business_day,
    time: kind === 'opening_balance' ? '' : getLocalTime(record.created_at, store.time_zone),
    kind: t(`cashier.kinds.${kind}`),
    status: t(`cashier.statuses.${status}`),
    customer: record.customer?.name ?? '',
    phone: formatPhoneCell(record.customer?.phone),
    lines: (sale?.lines ?? [])
      .map(({ qty, label }) => `${qty} × ${label || t('cashier.unnamedLine')}`)
      .join(' + '),
    total: formatCounted(sale?.total_minor ?? 0),
    received: formatCounted(sale?.paid_minor ?? amountMinor),
    balanceDue: formatCounted(entry.type === 'sale' ? entry.balanceDueMinor : 0),
    cancelled: formatAmountCell(isCancelled ? amountMinor : 0, context),
    currency: store.currency,
  };
}

/** One row for each sale, opening balance and payment. */
export function buildSalesCsv(entries: readonly CashierEntry[], context: CsvContext): string {
  const rows = entries.map((entry) => buildSaleRow(entry, context));
  return buildCsv(SALE_COLUMNS, rows, context);
}

/** One row for each customer with a balance, largest first. */
export function buildDebtsCsv(debts: readonly Debt[], context: CsvContext): string {
  const rows = [...debts]
    .sort((first, second) => second.balanceMinor - first.balanceMinor)
    .map((debt) => ({
      customer: debt.customer.name,
      phone: formatPhoneCell(debt.customer.phone),
      balanceDue: formatAmountCell(Math.max(0, debt.balanceMinor), context),
      overpaid: formatAmountCell(Math.max(0, -debt.balanceMinor), context),
      unpaidSaleCount: debt.unpaidSales.filter(({ kind }) => kind === 'sale').length,
      oldestDay: getOldestUnpaidDay(debt) ?? '',
      currency: context.store.currency,
    }));
  return buildCsv(DEBT_COLUMNS, rows, context);
}
