import { MAX_AMOUNT_MINOR } from '@/domain/limits';

import { CUSTOMER, describeCancellation, describeCashierCollection } from './cashierCollection';
import { expectAllowed, expectDenied } from './sellerFixture';

const payments = describeCashierCollection('payments', {
  created_at: 1,
  business_day: '2027-03-01',
  cancelled_at: null,
  customer: CUSTOMER,
  amount_minor: 1000,
});
const { createRecord, updateRecord } = payments;

describeCancellation(payments);

test.each([
  [1, 0],
  [MAX_AMOUNT_MINOR, MAX_AMOUNT_MINOR + 1],
])('an amount of %d is allowed and %d is denied', async (validAmount, invalidAmount) => {
  await expectAllowed(createRecord({ amount_minor: validAmount }));
  await expectDenied(createRecord({ amount_minor: invalidAmount }));
});

test('a payment needs a customer', async () => {
  await expectDenied(createRecord({ customer: null }));
});

test('the amount never changes', async () => {
  await expectDenied(updateRecord(await createRecord(), { amount_minor: 1 }));
});
