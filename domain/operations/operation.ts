import { z } from 'zod';

import { customerSchema } from '../customer';
import { itemInputSchema } from '../item';
import { MAX_STOCK } from '../limits';
import { buildLocalPhotoReference } from '../photoReference';
import { paymentSchema, saleSchema } from '../sale';
import { storeInputSchema } from '../store';

function defineOperation<Type extends string, Shape extends z.ZodRawShape>(
  type: Type,
  shape: Shape,
) {
  return z.object({
    type: z.literal(type),
    id: z.string(),
    /** Orders edits and stock movements. It is later than every edit that the phone had seen. */
    timestamp: z.number(),
    ...shape,
  });
}

/** One seller action. An operation names no store: it applies to the account's own. */
export const sellerOperationSchema = z.discriminatedUnion('type', [
  defineOperation('create_store', {
    store_id: z.string(),
    owner_id: z.string(),
    slug: z.string(),
    currency: z.string(),
    input: storeInputSchema,
  }),
  defineOperation('update_store', { changes: storeInputSchema.partial() }),
  defineOperation('attach_logo', { photo_id: z.string(), url: z.string() }),
  defineOperation('create_item', { item_id: z.string(), input: itemInputSchema }),
  defineOperation('update_item', { item_id: z.string(), changes: itemInputSchema.partial() }),
  defineOperation('attach_photo', { item_id: z.string(), photo_id: z.string(), url: z.string() }),
  defineOperation('restock_item', { item_id: z.string(), quantity: z.int().min(1).max(MAX_STOCK) }),
  defineOperation('request_review', { item_id: z.string() }),
  defineOperation('delete_item', { item_id: z.string(), item_name: z.string() }),
  defineOperation('record_sale', { sale: saleSchema }),
  defineOperation('cancel_sale', { sale: saleSchema }),
  defineOperation('record_payment', { payment: paymentSchema }),
  defineOperation('cancel_payment', { payment: paymentSchema }),
  defineOperation('update_customer', {
    customer: customerSchema,
    changes: customerSchema.omit({ id: true }).partial(),
  }),
]);
export type SellerOperation = z.infer<typeof sellerOperationSchema>;

export type OperationOf<Type extends SellerOperation['type']> = Extract<
  SellerOperation,
  { type: Type }
>;

/** Returns the ids of the records, other than the store, that `applyOperation` reads. */
export function getReadIds(operation: SellerOperation) {
  const sale = 'sale' in operation ? operation.sale : undefined;
  const payment = 'payment' in operation ? operation.payment : undefined;
  const customer = 'customer' in operation ? operation.customer : (sale ?? payment)?.customer;
  const isStockAdjustment = operation.type === 'restock_item' || isRecount(operation);
  const lineItemIds = sale?.lines.flatMap((line) => line.item_id ?? []) ?? [];
  return {
    items: 'item_id' in operation ? [operation.item_id] : [...new Set(lineItemIds)],
    sales: sale ? [sale.id] : [],
    payments: payment ? [payment.id] : [],
    customers: customer ? [customer.id] : [],
    stock_adjustments: isStockAdjustment ? [operation.id] : [],
  };
}

export function isRecount(operation: SellerOperation): operation is OperationOf<'update_item'> {
  return operation.type === 'update_item' && operation.changes.stock !== undefined;
}

export function isStoreEdit(operation: SellerOperation): boolean {
  return operation.type === 'update_store' || operation.type === 'attach_logo';
}

function getPhotoReferences(operation: SellerOperation): (string | null | undefined)[] {
  if (operation.type === 'update_item') return operation.changes.photos ?? [];
  return operation.type === 'update_store' ? [operation.changes.logo] : [];
}

/** An operation depends on the one that creates its target. A sale does not need its items. */
export function dependsOn(operation: SellerOperation, earlier: SellerOperation): boolean {
  switch (earlier.type) {
    case 'create_store':
      return true;
    case 'create_item':
      return 'item_id' in operation && operation.item_id === earlier.item_id;
    case 'record_sale':
      return operation.type === 'cancel_sale' && operation.sale.id === earlier.sale.id;
    case 'record_payment':
      return operation.type === 'cancel_payment' && operation.payment.id === earlier.payment.id;
    default:
      return (
        'photo_id' in operation &&
        getPhotoReferences(earlier).includes(buildLocalPhotoReference(operation.photo_id))
      );
  }
}
