import { z } from 'zod';

import { customerRecordSchema } from '../customer';
import { itemSchema } from '../item';
import { paymentSchema, saleSchema } from '../sale';
import { stockAdjustmentSchema } from '../stock';
import { storeSchema } from '../store';

/** The schema of each of a seller's collections, by collection name. */
export const RECORD_SCHEMAS = {
  stores: storeSchema,
  items: itemSchema,
  customers: customerRecordSchema,
  sales: saleSchema,
  payments: paymentSchema,
  stock_adjustments: stockAdjustmentSchema,
};
export type RecordKind = keyof typeof RECORD_SCHEMAS;
export type RecordOf<Kind extends RecordKind> = z.infer<(typeof RECORD_SCHEMAS)[Kind]>;
export const RECORD_KINDS = Object.keys(RECORD_SCHEMAS) as RecordKind[];

/** Records by id. `stores` holds the account's one store, if it has one. */
export type SellerRecords = { [Kind in RecordKind]: Map<string, RecordOf<Kind>> };

/** Whole records that replace those of the same id, so merging them twice is harmless. */
export type RecordChanges = { [Kind in RecordKind]?: RecordOf<Kind>[] };

export const recordChangesSchema: z.ZodType<RecordChanges> = z
  .object({
    stores: z.array(storeSchema),
    items: z.array(itemSchema),
    customers: z.array(customerRecordSchema),
    sales: z.array(saleSchema),
    payments: z.array(paymentSchema),
    stock_adjustments: z.array(stockAdjustmentSchema),
  })
  .partial();

export function createRecords(changes: RecordChanges = {}): SellerRecords {
  const emptyRecords = Object.fromEntries(RECORD_KINDS.map((kind) => [kind, new Map()]));
  return mergeChanges(emptyRecords as SellerRecords, changes);
}

/** Mutates and returns `records`. */
export function mergeChanges(records: SellerRecords, changes: RecordChanges): SellerRecords {
  if (changes.stores?.length) records.stores.clear();
  for (const kind of RECORD_KINDS) {
    const recordsById: Map<string, { id: string }> = records[kind];
    for (const record of changes[kind] ?? []) recordsById.set(record.id, record);
  }
  return records;
}

export function listRecords(records: SellerRecords): RecordChanges {
  return Object.fromEntries(RECORD_KINDS.map((kind) => [kind, [...records[kind].values()]]));
}

export function getStore(records: SellerRecords): RecordOf<'stores'> | undefined {
  return [...records.stores.values()][0];
}

/** Returns undefined for a tombstone too. */
export function getLiveItem(records: SellerRecords, id: string): RecordOf<'items'> | undefined {
  const item = records.items.get(id);
  return item?.deleted_at === null ? item : undefined;
}
