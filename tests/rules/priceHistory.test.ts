import { ALL_CALLERS, expectAllowed, expectDenied, OUTSIDERS, setUpRules } from './sellerFixture';

const PATH = 'price_history/change';

let rules;
beforeAll(async () => {
  rules = await setUpRules();
  await rules.admin.doc(PATH).set({ owner_id: rules.store.owner_id, old_minor: 2, new_minor: 1 });
});

test('the owner can read a price change', async () => {
  await expectAllowed(rules.owner.doc(PATH).get());
});

test.each(OUTSIDERS)('%s cannot read a price change', async (caller) => {
  await expectDenied(rules[caller].doc(PATH).get());
});

test.each(ALL_CALLERS)('%s cannot write a price change', async (caller) => {
  await expectDenied(
    rules[caller].collection('price_history').add({ owner_id: rules.store.owner_id }),
  );
  await expectDenied(rules[caller].doc(PATH).update({ old_minor: 9 }));
  await expectDenied(rules[caller].doc(PATH).delete());
});
