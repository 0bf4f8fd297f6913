import { ALL_CALLERS, expectAllowed, expectDenied, OUTSIDERS, setUpRules } from './sellerFixture';

let rules;
beforeAll(async () => (rules = await setUpRules()));

const getSeller = (client) => client.doc(`sellers/${rules.store.owner_id}`);

test('a seller can read their own record', async () => {
  await expectAllowed(getSeller(rules.owner).get());
});

test.each(OUTSIDERS)("%s cannot read a seller's record", async (caller) => {
  await expectDenied(getSeller(rules[caller]).get());
});

test.each(ALL_CALLERS)('%s cannot list or write sellers', async (caller) => {
  await expectDenied(rules[caller].collection('sellers').get());
  await expectDenied(getSeller(rules[caller]).update({ suspended: false }));
  await expectDenied(getSeller(rules[caller]).delete());
});

test('a deleted seller cannot create their record again', async () => {
  const { id, client } = await rules.addSellerWithoutStore();
  await rules.admin.doc(`sellers/${id}`).delete();

  await expectDenied(client.doc(`sellers/${id}`).set({ suspended: false }));
});
