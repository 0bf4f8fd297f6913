import { z } from 'zod';

import { customerSchema } from './customer';
import { MAX_AMOUNT_MINOR, MAX_NAME_LENGTH, MAX_QUANTITY, MAX_SALE_LINE_COUNT } from './limits';

const amountSchema = z.int().min(1).max(MAX_AMOUNT_MINOR);

const saleLineSchema = z.object({
  /** Null for a free amount. */
  item_id: z.string().nullable(),
  label: z.string().max(MAX_NAME_LENGTH),
  qty: z.int().min(1).max(MAX_QUANTITY),
  unit_minor: amountSchema,
});
export type SaleLine = z.infer<typeof saleLineSchema>;

const cashierRecordSchema = z.object({
  id: z.string(),
  created_at: z.number(),
  /**
   * The date of `created_at` in the store's time zone at that time, as YYYY-MM-DD. An opening
   * balance can have an earlier one: the day the debt began.
   */
  business_day: z.string(),
  cancelled_at: z.number().nullable(),
});

/** `stores/{store id}/sales/{id}`. An opening balance is an unpaid sale without lines. */
export const saleSchema = cashierRecordSchema.extend({
  kind: z.enum(['sale', 'opening_balance']),
  lines: z.array(saleLineSchema).max(MAX_SALE_LINE_COUNT),
  total_minor: amountSchema,
  /** The amount received with the sale. Later payments belong to the customer. */
  paid_minor: z.int().min(0).max(MAX_AMOUNT_MINOR),
  customer: customerSchema.nullable(),
  /** The units that the sale really removed, by item id. A cancellation returns these. */
  stock_removed: z.record(z.string(), z.int()),
  /** Orders the sale against stock counts. */
  stock_removed_at: z.number(),
});
export type Sale = z.infer<typeof saleSchema>;

/** `stores/{store id}/payments/{id}`. */
export const paymentSchema = cashierRecordSchema.extend({
  customer: customerSchema,
  amount_minor: amountSchema,
});
export type Payment = z.infer<typeof paymentSchema>;

/** Exact up to 2^53, far above `MAX_AMOUNT_MINOR`, so a comparison with that limit is safe. */
export function calculateSaleTotal(lines: readonly Pick<SaleLine, 'qty' | 'unit_minor'>[]): number {
  return lines.reduce((totalMinor, line) => totalMinor + line.qty * line.unit_minor, 0);
}

/** Returns the quantity sold of each item, summing lines that repeat an item. */
export function getQuantitiesByItemId(sale: Sale): Map<string, number> {
  const quantities = new Map<string, number>();
  for (const { item_id, qty } of sale.lines) {
    if (item_id !== null) quantities.set(item_id, (quantities.get(item_id) ?? 0) + qty);
  }
  return quantities;
}

/** A total order, so that every phone lists and allocates records identically. */
export function compareOldestFirst(
  first: { id: string; created_at: number },
  second: { id: string; created_at: number },
): number {
  return first.created_at - second.created_at || (first.id < second.id ? -1 : 1);
}
