import { COLLECTIONS as SHARED_COLLECTIONS } from '@/domain/collections';
import { COLLECTIONS as SERVER_COLLECTIONS } from '@/functions/src/collections';

import { ALL_CALLERS, expectDenied, setUpRules } from './sellerFixture';

const SERVER_ONLY_COLLECTIONS = Object.values(SERVER_COLLECTIONS).filter(
  (name) => !Object.values(SHARED_COLLECTIONS).includes(name),
);

let rules;
beforeAll(async () => (rules = await setUpRules()));

describe.each([...SERVER_ONLY_COLLECTIONS, 'unknown_collection'])('%s', (collectionName) => {
  test.each(ALL_CALLERS)('%s can neither read nor write', async (caller) => {
    const { owner_id } = rules.store;
    const path = `${collectionName}/${owner_id}`;
    await rules.admin.doc(path).set({ owner_id });

    await expectDenied(rules[caller].doc(path).get());
    await expectDenied(rules[caller].collection(collectionName).get());
    await expectDenied(rules[caller].doc(path).set({ owner_id }));
    await expectDenied(rules[caller].doc(path).delete());
  });
});
