import { addDays } from '@/domain/businessDay';
import type { SellerOperation } from '@/domain/operations/operation';
import type { SellerRecords } from '@/domain/operations/records';
import { buildLocalPhotoReference } from '@/domain/photoReference';
import type { Sale } from '@/domain/sale';

import { buildStoreInput } from '../sync/support';
import { buildItemInput } from './sellerPhone';

interface Action {
  type: string;
  /** Selects the customer, and one of the records that exist. */
  index: number;
  amount: number;
}

function selectRecord<Value>(records: Iterable<Value>, index: number): Value | undefined {
  const values = [...records];
  return values[index % values.length];
}

/** Returns a function that turns an action into an operation, or a falsy value without a target. */
export function createOperationFactory(today: string) {
  let timestamp = 0;

  return (records: SellerRecords, { type, index, amount }: Action) => {
    timestamp += 10;
    const id = `operation-${timestamp}`;
    const liveItems = [...records.items.values()].filter((item) => item.deleted_at === null);
    const item = selectRecord(liveItems, index);
    const customer = { id: `customer-${index}`, name: `Client ${index}`, phone: null };
    const fields = { id, created_at: timestamp, business_day: today, cancelled_at: null };
    const sale: Sale = {
      ...fields,
      kind: 'sale',
      lines: [{ item_id: item?.id ?? null, label: 'Savon', qty: amount, unit_minor: 100 }],
      total_minor: amount * 100,
      paid_minor: 0,
      customer,
      stock_removed: {},
      stock_removed_at: 0,
    };
    const oldDebt = { kind: 'opening_balance', lines: [], business_day: addDays(today, -100) };
    const existingSale = selectRecord(records.sales.values(), index);
    const existingPayment = selectRecord(records.payments.values(), index);
    const editItem = (changes: object) =>
      item && { type: 'update_item', item_id: item.id, changes };

    const drafts: Record<string, object | false | undefined> = {
      create_store: {
        type,
        store_id: 'store',
        owner_id: 'seller',
        slug: 'chez-awa',
        currency: 'XOF',
        input: buildStoreInput(),
      },
      update_store: { type, changes: { name: `Store ${amount}` } },
      create_item: { type, item_id: `item-${timestamp}`, input: buildItemInput({ stock: amount }) },
      edit_price: editItem({ price_minor: amount }),
      rename_item: editItem({ name: `Item ${amount}` }),
      add_photo: editItem({ photos: [buildLocalPhotoReference(id)] }),
      publish_item: editItem({ photos: ['https://etala.example/photo.jpg'], is_draft: false }),
      recount: editItem({ stock: amount }),
      restock: item && { type: 'restock_item', item_id: item.id, quantity: amount },
      delete_item: item && { type, item_id: item.id, item_name: item.name },
      sell: { type: 'record_sale', sale: { ...sale, customer: null, paid_minor: amount * 100 } },
      sell_on_credit: { type: 'record_sale', sale },
      add_opening_balance: { type: 'record_sale', sale: { ...sale, ...oldDebt } },
      pay: { type: 'record_payment', payment: { ...fields, customer, amount_minor: amount * 100 } },
      cancel_sale: existingSale?.cancelled_at === null && { type, sale: existingSale },
      cancel_payment: existingPayment?.cancelled_at === null && { type, payment: existingPayment },
      rename_customer: { type: 'update_customer', customer, changes: { name: `Name ${amount}` } },
    };
    return drafts[type] && ({ ...drafts[type], id, timestamp } as SellerOperation);
  };
}
