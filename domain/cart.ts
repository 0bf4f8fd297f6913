import type { Item } from './item';
import { MAX_AMOUNT_MINOR, MAX_QUANTITY, MAX_SALE_LINE_COUNT } from './limits';
import { parseAmount, type AmountErrorCode } from './money';
import type { ParseResult } from './parseResult';
import { calculateSaleTotal, type SaleLine } from './sale';

export const PAYMENT_MODES = ['paid', 'partial', 'credit'] as const;
export type PaymentMode = (typeof PAYMENT_MODES)[number];

/** `id` is the item's id, or a UUID for a free amount. */
export type CartLine = SaleLine & { id: string };

export type CartErrorCode = 'quantity_too_large' | 'too_many_lines' | 'total_too_large';

export interface StockShortage {
  name: string;
  quantity: number;
  stock: number;
}

/** Adds `line`, or replaces the line that has its id. A `qty` of 0 removes the line. */
export function setCartLine(
  lines: readonly CartLine[],
  line: CartLine,
): ParseResult<CartLine[], CartErrorCode> {
  if (line.qty === 0) return { value: lines.filter(({ id }) => id !== line.id) };
  if (line.qty > MAX_QUANTITY) return { errorCode: 'quantity_too_large' };

  const nextLines = lines.some(({ id }) => id === line.id)
    ? lines.map((current) => (current.id === line.id ? line : current))
    : [...lines, line];
  if (nextLines.length > MAX_SALE_LINE_COUNT) return { errorCode: 'too_many_lines' };
  if (calculateSaleTotal(nextLines) > MAX_AMOUNT_MINOR) return { errorCode: 'total_too_large' };
  return { value: nextLines };
}

export function findStockShortages(
  lines: readonly SaleLine[],
  items: ReadonlyMap<string, Pick<Item, 'stock'>>,
): StockShortage[] {
  return lines.flatMap(({ item_id, label, qty }) => {
    const stock = item_id === null ? null : (items.get(item_id)?.stock ?? null);
    return stock !== null && qty > stock ? [{ name: label, quantity: qty, stock }] : [];
  });
}

/** Lists the items of `rankedItemIds` in that order, then the others in their own order. */
export function sortRankedItemsFirst<Entry extends { id: string }>(
  items: readonly Entry[],
  rankedItemIds: readonly string[],
): Entry[] {
  const remainingItems = new Map(items.map((item) => [item.id, item]));
  const rankedItems = rankedItemIds.flatMap((id) => remainingItems.get(id) ?? []);
  for (const id of rankedItemIds) remainingItems.delete(id);
  return [...rankedItems, ...remainingItems.values()];
}

interface Tender {
  paidMinor: number;
  changeMinor: number;
}

/**
 * Returns what a sale of `totalMinor` receives. `amountText` is the optional cash handed over in
 * mode `paid`, the required deposit in mode `partial`, and ignored in mode `credit`.
 */
export function parseTender(
  { mode, amountText }: { mode: PaymentMode; amountText: string },
  totalMinor: number,
  currency: string,
): ParseResult<Tender, AmountErrorCode | 'amount_below_total' | 'amount_exceeds_total'> {
  if (mode === 'credit') return { value: { paidMinor: 0, changeMinor: 0 } };

  const amount = parseAmount(amountText, currency);
  if ('errorCode' in amount) {
    const isOmitted = mode === 'paid' && amount.errorCode === 'empty';
    return isOmitted ? { value: { paidMinor: totalMinor, changeMinor: 0 } } : amount;
  }
  if (mode === 'partial') {
    if (amount.value > totalMinor) return { errorCode: 'amount_exceeds_total' };
    return { value: { paidMinor: amount.value, changeMinor: 0 } };
  }
  if (amount.value < totalMinor) return { errorCode: 'amount_below_total' };
  return { value: { paidMinor: totalMinor, changeMinor: amount.value - totalMinor } };
}
