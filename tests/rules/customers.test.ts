import { MAX_NAME_LENGTH } from '@/domain/limits';

import { describeCashierCollection } from './cashierCollection';
import { buildTextBound, expectAllowed, expectDenied } from './sellerFixture';

const { createRecord, updateRecord } = describeCashierCollection('customers', {
  name: 'Yao',
  phone: null,
  updated_at: 0,
  field_updated_at: {},
});

test.each([
  ['name', 'a', ''],
  buildTextBound('name', MAX_NAME_LENGTH),
  ['phone', '+2250701234567', '07 01 23 45 67'],
])('the owner can change %s to a valid value only', async (field, validValue, invalidValue) => {
  const path = await createRecord();

  await expectAllowed(updateRecord(path, { [field]: validValue }));
  await expectDenied(updateRecord(path, { [field]: invalidValue }));
});
