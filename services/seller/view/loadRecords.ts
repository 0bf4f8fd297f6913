import type { SellerOperation } from '@/domain/operations/operation';
import type { RecordChanges } from '@/domain/operations/records';

import type { Replica } from '../local/replica';

/**
 * Loads the whole ledger of each customer of `changes`. A compacted ledger can take new sales and
 * payments, but not a new version of an old one.
 */
export async function loadCustomerLedgers(replica: Replica, changes: RecordChanges): Promise<void> {
  for (const { customer } of [...(changes.sales ?? []), ...(changes.payments ?? [])]) {
    if (customer) await replica.loadLedger(customer.id);
  }
}

/** Loads what `buildView` needs for `operation`, besides the records that start-up loads. */
export async function loadOperationRecords(
  replica: Replica,
  operation: SellerOperation,
): Promise<void> {
  if (operation.type === 'cancel_sale') {
    await loadCustomerLedgers(replica, { sales: [operation.sale] });
  }
  if (operation.type === 'cancel_payment') {
    await loadCustomerLedgers(replica, { payments: [operation.payment] });
  }
  if (operation.type === 'update_customer') await replica.loadCustomers();
}
