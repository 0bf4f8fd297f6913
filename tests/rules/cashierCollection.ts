import { randomUUID } from 'node:crypto';

import { serverTimestamp } from 'firebase/firestore';

import { expectAllowed, expectDenied, OUTSIDERS, REVOCATIONS, setUpRules } from './sellerFixture';

export const CUSTOMER = { id: 'customer-1', name: 'Yao', phone: null };

/** Declares the tests that every cashier collection shares, and returns the owner's writes. */
export function describeCashierCollection(collectionName, validFields) {
  let rules;
  beforeAll(async () => (rules = await setUpRules()));

  async function createRecord(fields = {}, client = rules.owner, store = rules.store) {
    const id = randomUUID();
    const path = `stores/${store.id}/${collectionName}/${id}`;
    await client.doc(path).set({ id, ...validFields, synced_at: serverTimestamp(), ...fields });
    return path;
  }

  function updateRecord(path, fields, client = rules.owner) {
    return client.doc(path).update({ synced_at: serverTimestamp(), ...fields });
  }

  function listRecords(client) {
    return client.collection(`stores/${rules.store.id}/${collectionName}`).get();
  }

  test('the owner can create, read and list records', async () => {
    await expectAllowed(rules.owner.doc(await createRecord()).get());
    await expectAllowed(listRecords(rules.owner));
  });

  test('the owner cannot delete a record', async () => {
    await expectDenied(rules.owner.doc(await createRecord()).delete());
  });

  test.each(OUTSIDERS)('%s has no access', async (caller) => {
    const path = await createRecord();

    await expectDenied(rules[caller].doc(path).get());
    await expectDenied(listRecords(rules[caller]));
    await expectDenied(createRecord({}, rules[caller]));
    await expectDenied(updateRecord(path, {}, rules[caller]));
    await expectDenied(rules[caller].doc(path).delete());
  });

  test.each(REVOCATIONS)('a seller who is %s cannot create a record', async (_name, revoke) => {
    const { owner, admin, store } = await setUpRules();

    await revoke(admin, store.owner_id);

    await expectDenied(createRecord({}, owner, store));
  });

  test.each([
    ['an unknown field', { note: 'a' }],
    ["an id other than the document's", { id: 'other' }],
    ['a client time as synced_at', { synced_at: 1 }],
  ])('a record with %s is denied', async (_name, fields) => {
    await expectDenied(createRecord(fields));
  });

  return { createRecord, updateRecord };
}

export function describeCancellation({ createRecord, updateRecord }) {
  test('a record can be cancelled once, and never restored', async () => {
    const path = await createRecord();

    await expectAllowed(updateRecord(path, { cancelled_at: 2 }));
    await expectDenied(updateRecord(path, { cancelled_at: 3 }));
    await expectDenied(updateRecord(path, { cancelled_at: null }));
  });
}
