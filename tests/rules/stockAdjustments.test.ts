import { MAX_STOCK } from '@/domain/limits';

import { describeCashierCollection } from './cashierCollection';
import { expectAllowed, expectDenied } from './sellerFixture';

const { createRecord, updateRecord } = describeCashierCollection('stock_adjustments', {
  item_id: 'item-1',
  kind: 'restock',
  quantity: 5,
  created_at: 1,
});

test('the bound of quantity equals that of the domain', async () => {
  await expectAllowed(createRecord({ quantity: MAX_STOCK }));
  await expectDenied(createRecord({ quantity: MAX_STOCK + 1 }));
});

test('only a recount can have no quantity', async () => {
  await expectAllowed(createRecord({ kind: 'recount', quantity: null }));
  await expectDenied(createRecord({ kind: 'restock', quantity: null }));
});

test('an adjustment never changes', async () => {
  await expectDenied(updateRecord(await createRecord(), { quantity: 6 }));
});
