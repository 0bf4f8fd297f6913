import * as cashier from './cashierOperations';
import * as items from './itemOperations';
import type { SellerOperation } from './operation';
import { getLiveItem, getStore, type RecordChanges, type SellerRecords } from './records';
import * as stores from './storeOperations';

/**
 * Returns the records that `operation` changes, and nothing when it was already applied. The
 * screens' view and the Firestore transaction both call it, so they cannot disagree.
 */
export function applyOperation(records: SellerRecords, operation: SellerOperation): RecordChanges {
  const store = getStore(records);
  const item = 'item_id' in operation ? getLiveItem(records, operation.item_id) : undefined;

  switch (operation.type) {
    case 'create_store':
      return store ? {} : stores.createStore(operation);
    case 'update_store':
      return store ? stores.updateStore(store, operation) : {};
    case 'attach_logo':
      return store ? stores.attachLogo(store, operation) : {};
    case 'create_item':
      return items.createItem(records, operation);
    case 'update_item':
      return item ? items.updateItem(records, item, operation) : {};
    case 'attach_photo':
      return item ? items.attachPhoto(item, operation) : {};
    case 'restock_item':
      return item ? items.restockItem(records, item, operation) : {};
    case 'request_review':
      return item ? items.requestReview(item, operation.timestamp) : {};
    case 'delete_item':
      return item ? items.deleteItem(item, operation.timestamp) : {};
    case 'record_sale':
      return cashier.recordSale(records, operation);
    case 'cancel_sale':
      return cashier.cancelSale(records, operation);
    case 'record_payment':
      return cashier.recordPayment(records, operation);
    case 'cancel_payment':
      return cashier.cancelPayment(records, operation);
    case 'update_customer':
      return cashier.updateCustomer(records, operation);
  }
}
