import { ALL_CALLERS, expectAllowed, expectDenied, setUpRules } from './sellerFixture';

let rules;
beforeAll(async () => (rules = await setUpRules()));

describe.each(['cities', 'public_stores', 'listings'])('%s', (collectionName) => {
  const getPath = () => `${collectionName}/${rules.store.id}`;
  beforeAll(() => rules.admin.doc(getPath()).set({ name: 'Public' }));

  test.each(ALL_CALLERS)('%s can read and list', async (caller) => {
    await expectAllowed(rules[caller].doc(getPath()).get());
    await expectAllowed(rules[caller].collection(collectionName).limit(100).get());
  });

  test('a query without a limit is denied', async () => {
    await expectDenied(rules.signedOut.collection(collectionName).get());
  });

  test('a query for more than 100 documents is denied', async () => {
    await expectDenied(rules.signedOut.collection(collectionName).limit(101).get());
  });

  test.each(ALL_CALLERS)('%s cannot write', async (caller) => {
    await expectDenied(rules[caller].collection(collectionName).add({ name: 'New' }));
    await expectDenied(rules[caller].doc(getPath()).update({ name: 'Changed' }));
    await expectDenied(rules[caller].doc(getPath()).delete());
  });
});
