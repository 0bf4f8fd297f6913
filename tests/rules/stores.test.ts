import { serverTimestamp } from 'firebase/firestore';

import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '@/domain/limits';
import { BUSINESS_TYPES } from '@/domain/taxonomy';

import {
  ALL_CALLERS,
  buildTextBound,
  createPurgedStore,
  expectAllowed,
  expectDenied,
  OUTSIDERS,
  REVOCATIONS,
  setUpRules,
} from './sellerFixture';
import { createStore } from './storeCreation';

let rules;
beforeAll(async () => (rules = await setUpRules()));

function updateStore(client, fields, store = rules.store) {
  return client.doc(`stores/${store.id}`).update({ synced_at: serverTimestamp(), ...fields });
}

test('a seller can create a store with both of its claims', async () => {
  await expectAllowed(createStore(await rules.addSellerWithoutStore()));
});

test.each(['ownerClaim', 'slugClaim'])('a store without its %s is denied', async (claimName) => {
  await expectDenied(createStore(await rules.addSellerWithoutStore(), {}, { [claimName]: null }));
});

test.each([
  ['another owner', { owner_id: 'other' }],
  ['the server-only deleted_at', { deleted_at: null }],
  ['a slug that is not URL-safe', { slug: 'Chez Awa' }],
  ['a district of 100 000 characters', { district: 'a'.repeat(100_000) }],
  ['no acceptance of the terms', { terms_accepted_at: null }],
])('a new store with %s is denied', async (_name, fields) => {
  await expectDenied(createStore(await rules.addSellerWithoutStore(), fields));
});

test('a store cannot take the id, and so the followers and photo URLs, of a deleted store', async () => {
  const { store } = await createPurgedStore(rules);

  await expectDenied(createStore(await rules.addSellerWithoutStore(), { id: store.id }));
});

test.each(REVOCATIONS.slice(0, 2))(
  'a seller who is %s cannot create a store',
  async (_name, revoke) => {
    const seller = await rules.addSellerWithoutStore();

    await revoke(rules.admin, seller.id);

    await expectDenied(createStore(seller));
  },
);

test.each(['buyer', 'signedOut'])('%s cannot create a store', async (caller) => {
  const { id } = await rules.addSellerWithoutStore();

  await expectDenied(createStore({ id, client: rules[caller] }));
});

test('the owner can read and update the store', async () => {
  await expectAllowed(rules.owner.doc(`stores/${rules.store.id}`).get());
  await expectAllowed(updateStore(rules.owner, { name: 'Awa Couture' }));
});

test.each(OUTSIDERS)('%s cannot read or update the store', async (caller) => {
  await expectDenied(rules[caller].doc(`stores/${rules.store.id}`).get());
  await expectDenied(updateStore(rules[caller], { name: 'Mine' }));
});

test.each(ALL_CALLERS)('%s cannot list or delete stores', async (caller) => {
  await expectDenied(rules[caller].collection('stores').get());
  await expectDenied(rules[caller].doc(`stores/${rules.store.id}`).delete());
});

test.each(REVOCATIONS)('a seller who is %s cannot update the store', async (_name, revoke) => {
  const { owner, admin, store } = await setUpRules();

  await revoke(admin, store.owner_id);

  await expectDenied(updateStore(owner, { name: 'Awa Couture' }, store));
});

test.each([
  ['id', 'other'],
  ['owner_id', 'other'],
  ['slug', 'other'],
  ['currency', 'NGN'],
  ['deleted_at', 1],
  ['terms_accepted_at', 2],
  ['synced_at', 1],
  ['whatsapp', '0701234567'],
  ['business_type', 'bank'],
])('the owner cannot set %s to %s', async (field, value) => {
  await expectDenied(updateStore(rules.owner, { [field]: value }));
});

test('every business type is allowed', async () => {
  for (const business_type of BUSINESS_TYPES) {
    await expectAllowed(updateStore(rules.owner, { business_type }));
  }
});

test.each([
  ['name', 'a', ''],
  buildTextBound('name', MAX_NAME_LENGTH),
  buildTextBound('city_name', MAX_NAME_LENGTH),
  buildTextBound('district', MAX_NAME_LENGTH),
  buildTextBound('description', MAX_DESCRIPTION_LENGTH),
])('a bound of %s equals that of the domain', async (field, validValue, invalidValue) => {
  await expectAllowed(updateStore(rules.owner, { [field]: validValue }));
  await expectDenied(updateStore(rules.owner, { [field]: invalidValue }));
});
