import { getBusinessDay } from '../businessDay';
import { getReadIds, type SellerOperation } from './operation';
import { getStore, type SellerRecords } from './records';

/** Returns `nowMs`, or a later time when a record that `operation` reads has a later edit. */
export function getNextTimestamp(
  records: SellerRecords,
  operation: SellerOperation,
  nowMs: number,
): number {
  const readIds = getReadIds(operation);
  const readRecords = [
    operation.type === 'update_store' ? getStore(records) : undefined,
    ...readIds.items.map((id) => records.items.get(id)),
    ...readIds.customers.map((id) => records.customers.get(id)),
  ];
  return Math.max(nowMs, ...readRecords.map((record) => (record?.updated_at ?? 0) + 1));
}

/**
 * Brings back to `serverNowMs` the times that a phone with a fast clock put in the future. Returns
 * `operation` itself when its `timestamp`, the latest of its times, is not in the future.
 */
export function clampOperation(
  records: SellerRecords,
  operation: SellerOperation,
  serverNowMs: number,
): SellerOperation {
  if (operation.timestamp <= serverNowMs) return operation;
  const latestTimestamp = getNextTimestamp(records, operation, serverNowMs);
  const timestamp = Math.min(operation.timestamp, latestTimestamp);

  function clampRecord<Dated extends { created_at: number; business_day: string }>(
    record: Dated,
  ): Dated {
    const store = getStore(records);
    if (!store || record.created_at <= serverNowMs) return record;
    const serverDay = getBusinessDay(serverNowMs, store.time_zone);
    const business_day = record.business_day < serverDay ? record.business_day : serverDay;
    return { ...record, created_at: serverNowMs, business_day };
  }

  switch (operation.type) {
    case 'record_sale':
      return { ...operation, timestamp, sale: clampRecord(operation.sale) };
    case 'record_payment':
      return { ...operation, timestamp, payment: clampRecord(operation.payment) };
    default:
      return { ...operation, timestamp };
  }
}
