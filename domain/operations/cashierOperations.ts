import type { Customer, CustomerRecord } from '../customer';
import type { Item } from '../item';
import { getQuantitiesByItemId } from '../sale';
import { moveStock } from '../stock';
import { selectNewestChanges } from './fieldEdits';
import type { OperationOf } from './operation';
import { getLiveItem, type RecordChanges, type SellerRecords } from './records';

function toCustomerRecord(customer: Customer): CustomerRecord {
  return { ...customer, field_updated_at: {}, updated_at: 0 };
}

function createMissingCustomer(records: SellerRecords, customer: Customer | null) {
  return customer && !records.customers.has(customer.id) ? [toCustomerRecord(customer)] : [];
}

export function recordSale(
  records: SellerRecords,
  { sale, timestamp }: OperationOf<'record_sale'>,
): RecordChanges {
  if (records.sales.has(sale.id)) return {};
  const items: Item[] = [];
  const stock_removed: Record<string, number> = {};
  for (const [itemId, quantity] of getQuantitiesByItemId(sale)) {
    const item = getLiveItem(records, itemId);
    const movement = item && moveStock(item, -quantity, timestamp);
    if (!movement) continue;
    items.push(movement.item);
    stock_removed[itemId] = movement.removedCount;
  }
  return {
    items,
    sales: [{ ...sale, stock_removed, stock_removed_at: timestamp }],
    customers: createMissingCustomer(records, sale.customer),
  };
}

// A cancellation carries its sale or payment, because the phone holds only recent ones in memory.

export function cancelSale(
  records: SellerRecords,
  operation: OperationOf<'cancel_sale'>,
): RecordChanges {
  const sale = records.sales.get(operation.sale.id) ?? operation.sale;
  if (sale.cancelled_at !== null) return {};
  const timestamp = Math.max(operation.timestamp, sale.stock_removed_at + 1);
  const items = Object.entries(sale.stock_removed).flatMap(([itemId, removedCount]) => {
    const item = getLiveItem(records, itemId);
    return (item && moveStock(item, removedCount, timestamp)?.item) ?? [];
  });
  return { items, sales: [{ ...sale, cancelled_at: timestamp }] };
}

export function recordPayment(
  records: SellerRecords,
  { payment }: OperationOf<'record_payment'>,
): RecordChanges {
  if (records.payments.has(payment.id)) return {};
  return { payments: [payment], customers: createMissingCustomer(records, payment.customer) };
}

export function cancelPayment(
  records: SellerRecords,
  operation: OperationOf<'cancel_payment'>,
): RecordChanges {
  const payment = records.payments.get(operation.payment.id) ?? operation.payment;
  if (payment.cancelled_at !== null) return {};
  return { payments: [{ ...payment, cancelled_at: operation.timestamp }] };
}

export function updateCustomer(
  records: SellerRecords,
  operation: OperationOf<'update_customer'>,
): RecordChanges {
  const customer =
    records.customers.get(operation.customer.id) ?? toCustomerRecord(operation.customer);
  const edit = selectNewestChanges(customer, operation.changes, operation.timestamp);
  return edit ? { customers: [{ ...customer, ...edit.changes, ...edit.timestamps }] } : {};
}
