import { randomUUID } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import { getBusinessDay, getMsUntilNextBusinessDay } from '@/domain/businessDay';
import { COLLECTIONS } from '@/domain/collections';
import { deriveCustomerId, type Customer, type CustomerRecord } from '@/domain/customer';
import { DAY_MS } from '@/domain/duration';
import type { Item } from '@/domain/item';
import { calculateSaleTotal, type Payment, type Sale } from '@/domain/sale';
import type { Store } from '@/domain/store';
import type { ServerContext } from '@/functions/src/dependencies';

const CUSTOMERS = {
  mariam: { name: 'Mariam Koné', phone: '+2250700000101' },
  yao: { name: 'Yao Kouassi', phone: '+2250700000102' },
  fatou: { name: 'Tantie Fatou', phone: null },
  ibrahim: { name: 'Ibrahim Traoré', phone: '+2250700000103' },
};
type CustomerKey = keyof typeof CUSTOMERS;

/** A sale's lines map the start of an item's name to its quantity. Without `credit` it is paid. */
type DemoSale = [
  daysAgo: number,
  quantities: Record<string, number>,
  credit?: [customer: CustomerKey, paidMinor: number],
];

const SALES: DemoSale[] = [
  [23, { Boubou: 1 }, ['yao', 10_000]],
  [9, { Chapeau: 2 }, ['ibrahim', 0]],
  [6, { Pagne: 2 }],
  [6, { Retouche: 3 }],
  [5, { Robe: 1, Foulard: 1 }],
  [5, { Chemisier: 1 }, ['fatou', 0]],
  [5, { Sandales: 2, Bobine: 4 }],
  [4, { 'Chemise à': 3 }],
  [3, { Robe: 2, Sac: 1 }],
  [3, { Pagne: 1 }],
  [2, { Tenue: 1 }, ['mariam', 45_000]],
  [2, { Retouche: 2 }],
  [1, { Pagne: 3 }],
  [1, { Foulard: 2, Sac: 1 }],
  [0, { 'Chemise à': 2, Retouche: 1 }],
  [0, { Robe: 1, Foulard: 1 }, ['mariam', 5_000]],
  [0, { Pagne: 2 }],
];

const PAYMENTS: [daysAgo: number, customer: CustomerKey, amountMinor: number][] = [
  [4, 'ibrahim', 12_000],
  [1, 'yao', 7_500],
];

/** Writes a week of sales, three open debts and one settled debt. The items' stock is unchanged. */
export async function seedCashier({ firestore }: ServerContext, store: Store, items: Item[]) {
  const nowMs = Date.now();
  const todayStartMs = nowMs + getMsUntilNextBusinessDay(nowMs, store.time_zone) - DAY_MS;
  const storeReference = firestore.collection(COLLECTIONS.stores).doc(store.id);
  const batch = firestore.batch();

  function addRecord(collectionName: string, record: Sale | Payment | CustomerRecord): void {
    const reference = storeReference.collection(collectionName).doc(record.id);
    batch.set(reference, { ...record, synced_at: FieldValue.serverTimestamp() });
  }

  function getCustomer(key: CustomerKey): Customer {
    return { id: deriveCustomerId(store.owner_id, CUSTOMERS[key]), ...CUSTOMERS[key] };
  }

  /** Spreads the records over the later part of the day, and none after the current time. */
  function createRecordFields(daysAgo: number, index: number) {
    const elapsedMs = daysAgo === 0 ? nowMs - todayStartMs : 0.8 * DAY_MS;
    const dayFraction = 0.45 + (0.5 * index) / SALES.length;
    const createdAt = Math.round(todayStartMs - daysAgo * DAY_MS + elapsedMs * dayFraction);
    const businessDay = getBusinessDay(createdAt, store.time_zone);
    return {
      id: randomUUID(),
      created_at: createdAt,
      business_day: businessDay,
      cancelled_at: null,
    };
  }

  for (const [index, [daysAgo, quantities, credit]] of SALES.entries()) {
    const stockRemoved: Sale['stock_removed'] = {};
    const lines = Object.entries(quantities).map(([namePrefix, qty]) => {
      const item = items.find(({ name }) => name.startsWith(namePrefix));
      if (!item) throw new Error(`no item name of ${store.slug} starts with "${namePrefix}"`);
      if (item.stock !== null) stockRemoved[item.id] = qty;
      return { item_id: item.id, label: item.name, qty, unit_minor: item.price_minor };
    });
    const recordFields = createRecordFields(daysAgo, index);
    const totalMinor = calculateSaleTotal(lines);
    addRecord('sales', {
      ...recordFields,
      kind: 'sale',
      lines,
      total_minor: totalMinor,
      paid_minor: credit?.[1] ?? totalMinor,
      customer: credit ? getCustomer(credit[0]) : null,
      stock_removed: stockRemoved,
      stock_removed_at: recordFields.created_at,
    });
  }
  for (const [index, [daysAgo, customerKey, amountMinor]] of PAYMENTS.entries()) {
    const customer = getCustomer(customerKey);
    addRecord('payments', {
      ...createRecordFields(daysAgo, index),
      customer,
      amount_minor: amountMinor,
    });
  }
  for (const key of Object.keys(CUSTOMERS) as CustomerKey[]) {
    addRecord('customers', {
      ...getCustomer(key),
      field_updated_at: {},
      updated_at: store.created_at,
    });
  }
  await batch.commit();
}
