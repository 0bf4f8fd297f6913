import { ALL_CALLERS, expectAllowed, expectDenied, OUTSIDERS, setUpRules } from './sellerFixture';
import { createStore } from './storeCreation';

let rules;
beforeAll(async () => (rules = await setUpRules()));

const getClaim = (client) => client.doc(`store_owners/${rules.store.owner_id}`);

test('the owner can read the claim', async () => {
  await expectAllowed(getClaim(rules.owner).get());
});

test.each(OUTSIDERS)('%s cannot read the claim', async (caller) => {
  await expectDenied(getClaim(rules[caller]).get());
});

test.each(ALL_CALLERS)('%s cannot change or delete the claim', async (caller) => {
  await expectDenied(getClaim(rules[caller]).set({ store_id: rules.otherStore.id }));
  await expectDenied(getClaim(rules[caller]).delete());
});

test('an account cannot open a second store', async () => {
  await expectDenied(createStore({ id: rules.store.owner_id, client: rules.owner }));
});

test("a seller cannot claim another seller's store", async () => {
  const { id, client } = await rules.addSellerWithoutStore();

  await expectDenied(client.doc(`store_owners/${id}`).set({ store_id: rules.store.id }));
});

test('an owner cannot claim a deleted store again', async () => {
  const { owner, admin, store } = await setUpRules();
  const path = `store_owners/${store.owner_id}`;
  await admin.doc(path).delete();

  await expectDenied(owner.doc(path).set({ store_id: store.id }));
});
