import { MAX_AMOUNT_MINOR, MAX_NAME_LENGTH, MAX_SALE_LINE_COUNT } from '@/domain/limits';

import { CUSTOMER, describeCancellation, describeCashierCollection } from './cashierCollection';
import { expectAllowed, expectDenied } from './sellerFixture';

const LINE = { item_id: 'item-1', label: 'Savon', qty: 2, unit_minor: 500 };

const sales = describeCashierCollection('sales', {
  kind: 'sale',
  created_at: 1,
  business_day: '2027-03-01',
  cancelled_at: null,
  lines: [LINE],
  total_minor: 1000,
  paid_minor: 0,
  customer: CUSTOMER,
  stock_removed: { 'item-1': 2 },
  stock_removed_at: 1,
});
const { createRecord, updateRecord } = sales;

describeCancellation(sales);

test.each([
  ['lines', Array(MAX_SALE_LINE_COUNT).fill(LINE), Array(MAX_SALE_LINE_COUNT + 1).fill(LINE)],
  ['lines', [LINE], []],
  ['lines', [LINE], Array(2000).fill(LINE)],
  ['total_minor', MAX_AMOUNT_MINOR, Number.MAX_SAFE_INTEGER],
  ['total_minor', MAX_AMOUNT_MINOR, MAX_AMOUNT_MINOR + 1],
  ['total_minor', 1, 0],
  ['paid_minor', 1000, 1001],
  ['paid_minor', 0, -1],
  [
    'customer',
    { ...CUSTOMER, name: 'a'.repeat(MAX_NAME_LENGTH) },
    { ...CUSTOMER, name: 'a'.repeat(MAX_NAME_LENGTH + 1) },
  ],
])('a bound of %s equals that of the domain', async (field, validValue, invalidValue) => {
  await expectAllowed(createRecord({ [field]: validValue }));
  await expectDenied(createRecord({ [field]: invalidValue }));
});

test('only a sale that is paid in full can have no customer', async () => {
  await expectAllowed(createRecord({ customer: null, paid_minor: 1000 }));
  await expectDenied(createRecord({ customer: null, paid_minor: 999 }));
});

test('an opening balance has no lines and no amount paid', async () => {
  const openingBalance = { kind: 'opening_balance', lines: [], stock_removed: {} };

  await expectAllowed(createRecord(openingBalance));
  await expectDenied(createRecord({ ...openingBalance, lines: [LINE] }));
  await expectDenied(createRecord({ ...openingBalance, paid_minor: 1 }));
});

test.each([
  ['total_minor', 1],
  ['paid_minor', 1000],
  ['lines', [{ ...LINE, qty: 1 }]],
  ['business_day', '2027-03-02'],
  ['customer', { ...CUSTOMER, id: 'customer-2' }],
])('the field %s never changes, even with a cancellation', async (field, value) => {
  const path = await createRecord();

  await expectDenied(updateRecord(path, { [field]: value }));
  await expectDenied(updateRecord(path, { [field]: value, cancelled_at: 2 }));
});

test('a late count can correct the units that a sale removed', async () => {
  await expectAllowed(updateRecord(await createRecord(), { stock_removed: { 'item-1': 1 } }));
});
