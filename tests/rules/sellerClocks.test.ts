import { serverTimestamp } from 'firebase/firestore';

import { expectAllowed, expectDenied, OUTSIDERS, setUpRules } from './sellerFixture';

let rules;
beforeAll(async () => (rules = await setUpRules()));

const getClock = (client, uid = rules.store.owner_id) => client.doc(`seller_clocks/${uid}`);

test("a seller can write and read back the server's time", async () => {
  await expectAllowed(getClock(rules.owner).set({ synced_at: serverTimestamp() }));
  await expectAllowed(getClock(rules.owner).get());
});

test('a seller can write nothing else', async () => {
  await expectDenied(getClock(rules.owner).set({ synced_at: 1 }));
  await expectDenied(getClock(rules.owner).set({ synced_at: serverTimestamp(), note: 'a' }));
});

test.each(OUTSIDERS)("%s has no access to a seller's clock", async (caller) => {
  await expectDenied(getClock(rules[caller]).set({ synced_at: serverTimestamp() }));
  await expectDenied(getClock(rules[caller]).get());
});

test('a deleted seller cannot write a clock', async () => {
  const { id, client } = await rules.addSellerWithoutStore();
  await rules.admin.doc(`sellers/${id}`).delete();

  await expectDenied(getClock(client, id).set({ synced_at: serverTimestamp() }));
});
