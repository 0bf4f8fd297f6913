import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore/lite';

import { buildNotice } from '@/tests/support/buyerFixtures';

import { createBuyerProject, DEVICE_ID, NON_OWNERS } from './buyerAccess';

const NOTICE = { ...buildNotice(DEVICE_ID), expires_at: new Date(Date.UTC(2100, 0, 1)) };
const SERVER_ONLY_FIELDS = Object.keys(NOTICE).filter((field) => field !== 'read');
const PATH = `notices/${NOTICE.id}`;
const project = createBuyerProject();
const ownerReference = doc(project.owner, PATH);
const listOwnerNotices = (client) =>
  getDocs(query(collection(client, 'notices'), where('device_id', '==', DEVICE_ID)));

beforeEach(() => project.adminFirestore.doc(PATH).set(NOTICE));

test('the owner lists its notices', () => assertSucceeds(listOwnerNotices(project.owner)));

test('the owner marks a notice as read', () =>
  assertSucceeds(updateDoc(ownerReference, { read: true })));

test('the owner cannot set read to a value that is not a boolean', () =>
  assertFails(updateDoc(ownerReference, { read: 'yes' })));

test.each(SERVER_ONLY_FIELDS)('the owner cannot change %s', (field) =>
  assertFails(updateDoc(ownerReference, { read: true, [field]: 1 })),
);

test('the owner cannot remove the expiry', () =>
  assertFails(updateDoc(ownerReference, { expires_at: deleteField() })));

test('the owner cannot delete a notice', () => assertFails(deleteDoc(ownerReference)));

test("the owner cannot list every device's notices", () =>
  assertFails(getDocs(collection(project.owner, 'notices'))));

test.each(['owner', ...NON_OWNERS])('%s cannot create a notice', (caller) => {
  const notice = buildNotice(DEVICE_ID);
  return assertFails(setDoc(doc(project[caller], 'notices', notice.id), notice));
});

describe.each(NON_OWNERS)('%s', (caller) => {
  const reference = doc(project[caller], PATH);

  test("cannot read the owner's notice", () => assertFails(getDoc(reference)));

  test('cannot learn that a notice is missing', () =>
    assertFails(getDoc(doc(project[caller], `notices/${DEVICE_ID}_missing`))));

  test("cannot list the owner's notices", () => assertFails(listOwnerNotices(project[caller])));

  test("cannot mark the owner's notice as read", () =>
    assertFails(updateDoc(reference, { read: true })));
});
