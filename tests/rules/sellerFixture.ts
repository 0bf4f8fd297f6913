import { randomUUID } from 'node:crypto';

import { assertFails, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { purgeStore } from '@/functions/src/deletion/purgeStore';

import { createIsolatedProject } from '../support/admin';
import { seedItem, seedSeller, seedStore } from '../support/fixtures';
import { addTeardownTask } from '../support/teardown';

// The SDK logs each denied write.
setLogLevel('silent');

/** The callers that must have no access to the owner's private documents. */
export const OUTSIDERS = ['otherSeller', 'buyer', 'signedOut', 'ownerWithoutSellerClaim'];

export const ALL_CALLERS = ['owner', ...OUTSIDERS];

/** Edits that end a seller's right to write while the ID token is still valid. */
export const REVOCATIONS = [
  ['suspended', (admin, uid) => admin.doc(`sellers/${uid}`).update({ suspended: true })],
  ['deleted', (admin, uid) => admin.doc(`sellers/${uid}`).delete()],
  ['without a store', (admin, uid) => admin.doc(`store_owners/${uid}`).delete()],
];

async function createProject() {
  const { projectId, firestore: admin } = createIsolatedProject();
  const environment = await initializeTestEnvironment({ projectId });
  addTeardownTask(() => environment.cleanup());
  return { projectId, admin, environment };
}

let project;

/** Creates a store, and a Firestore client for each kind of caller. */
export async function setUpRules() {
  project ??= await createProject();
  const { projectId, admin, environment } = project;
  const [{ seller, store }, other] = await Promise.all([
    seedStore({ projectId }),
    seedStore({ projectId }),
  ]);
  const connect = (uid, claims) => environment.authenticatedContext(uid, claims).firestore();
  return {
    projectId,
    admin,
    store,
    otherStore: other.store,
    owner: connect(seller.id, { seller: true }),
    otherSeller: connect(other.seller.id, { seller: true }),
    ownerWithoutSellerClaim: connect(seller.id),
    buyer: connect(randomUUID().replaceAll('-', ''), { provider_id: 'anonymous' }),
    signedOut: environment.unauthenticatedContext().firestore(),
    async addSellerWithoutStore() {
      const { id } = await seedSeller(projectId);
      return { id, client: connect(id, { seller: true }) };
    },
  };
}

/** Creates a store with one item, and runs its deletion job. */
export async function createPurgedStore({ projectId, admin }) {
  const { store } = await seedStore({ projectId });
  const item = await seedItem(store, { projectId });
  await admin.doc(`stores/${store.id}`).update({ deleted_at: Date.now() });
  await purgeStore(admin, store.id);
  return { store, item };
}

export async function expectAllowed(request) {
  await expect(request.then(() => 'allowed')).resolves.toBe('allowed');
}

export async function expectDenied(request) {
  expect(await assertFails(request)).toMatchObject({ code: 'permission-denied' });
}

/** Returns the rows `[field, last valid value, first invalid value]` of a text field's bound. */
export function buildTextBound(field, maxLength) {
  // The schemas count an emoji as one character, although it is two UTF-16 units.
  return [field, '🛒'.repeat(maxLength), 'a'.repeat(maxLength + 1)];
}
