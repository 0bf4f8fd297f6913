import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc } from 'firebase/firestore/lite';

import { LANGUAGES } from '@/domain/language';

import { createBuyerProject, DEVICE_ID, NON_OWNERS } from './buyerAccess';

const PATH = `devices/${DEVICE_ID}`;
const DEVICE = { push_token: 'ExponentPushToken[abc]', language: 'en' };
const project = createBuyerProject();
const writeAsOwner = (fields) => setDoc(doc(project.owner, PATH), { ...DEVICE, ...fields });

beforeEach(() => project.adminFirestore.doc(PATH).set(DEVICE));

test('the owner creates its record', async () => {
  await project.adminFirestore.doc(PATH).delete();
  await assertSucceeds(writeAsOwner({}));
});

test('the owner reads its record', () => assertSucceeds(getDoc(doc(project.owner, PATH))));

test('the owner removes its token', () => assertSucceeds(writeAsOwner({ push_token: null })));

test.each(LANGUAGES)('the owner sets the language %s', (language) =>
  assertSucceeds(writeAsOwner({ language })),
);

test('the owner cannot list devices', () =>
  assertFails(getDocs(collection(project.owner, 'devices'))));

test.each([
  ['an unknown language', { language: 'de' }],
  ['a token over 200 characters', { push_token: 'x'.repeat(201) }],
  ['a token that is not text', { push_token: 1 }],
  ['a role', { role: 'moderator' }],
])('a record with %s is denied', (_description, fields) => assertFails(writeAsOwner(fields)));

describe.each(NON_OWNERS)('%s', (caller) => {
  const reference = doc(project[caller], PATH);

  test('cannot read the push token', () => assertFails(getDoc(reference)));

  test('cannot replace the push token', () =>
    assertFails(setDoc(reference, { ...DEVICE, push_token: 'ExponentPushToken[other]' })));

  test('cannot delete the record', () => assertFails(deleteDoc(reference)));
});
