import { ALL_CALLERS, expectAllowed, expectDenied, setUpRules } from './sellerFixture';
import { createStore } from './storeCreation';

let rules;
beforeAll(async () => {
  rules = await setUpRules();
  await rules.admin.doc('store_slugs/closed-shop').set({ store_id: 'deleted', owner_id: null });
});

const getClaim = (client) => client.doc(`store_slugs/${rules.store.slug}`);

test('any seller can check whether a slug is free', async () => {
  await expectAllowed(getClaim(rules.otherSeller).get());
  await expectAllowed(rules.otherSeller.doc('store_slugs/free').get());
});

test.each(['buyer', 'signedOut'])('%s can read only an ownerless slug', async (caller) => {
  await expectDenied(getClaim(rules[caller]).get());
  await expectAllowed(rules[caller].doc('store_slugs/closed-shop').get());
});

test.each(ALL_CALLERS)('%s cannot list, change or delete slugs', async (caller) => {
  await expectDenied(rules[caller].collection('store_slugs').get());
  await expectDenied(getClaim(rules[caller]).update({ store_id: rules.otherStore.id }));
  await expectDenied(getClaim(rules[caller]).delete());
});

test('a new store cannot take a slug in use', async () => {
  await expectDenied(createStore(await rules.addSellerWithoutStore(), { slug: rules.store.slug }));
});

test("a new store cannot take a deleted store's slug", async () => {
  await expectDenied(createStore(await rules.addSellerWithoutStore(), { slug: 'closed-shop' }));
});

test('an owner cannot claim a second slug', async () => {
  const claim = { store_id: rules.store.id, owner_id: rules.store.owner_id };

  await expectDenied(rules.owner.doc('store_slugs/second').set(claim));
});
