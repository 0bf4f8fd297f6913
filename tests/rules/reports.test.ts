import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore/lite';

import { REPORT_REASONS } from '@/domain/engagement';

import { createBuyerProject, DEVICE_ID, NON_OWNERS, OTHER_DEVICE_ID } from './buyerAccess';

const PATH = `reports/${DEVICE_ID}_item-1`;
const REPORT = { device_id: DEVICE_ID, item_id: 'item-1', reason: 'scam', created_at: 1 };
const project = createBuyerProject();
const writeAsOwner = (fields) => setDoc(doc(project.owner, PATH), { ...REPORT, ...fields });

describe('before a report', () => {
  beforeEach(() => project.adminFirestore.doc(PATH).delete());

  test.each(REPORT_REASONS)('the owner reports with the reason %s', (reason) =>
    assertSucceeds(writeAsOwner({ reason })),
  );

  test('the owner checks that it has not reported yet', () =>
    assertSucceeds(getDoc(doc(project.owner, PATH))));

  test.each([
    ["another device's id", { device_id: OTHER_DEVICE_ID }],
    ['an item that differs from its document id', { item_id: 'item-2' }],
    ['an unknown reason', { reason: 'spam' }],
    ['a moderation status', { moderation_status: 'hidden' }],
  ])('a report with %s is denied', (_description, fields) => assertFails(writeAsOwner(fields)));

  test.each(NON_OWNERS)("%s cannot report in the owner's name", (caller) =>
    assertFails(setDoc(doc(project[caller], PATH), REPORT)),
  );

  test("the owner cannot write an item's report tally", () =>
    assertFails(setDoc(doc(project.owner, 'report_tallies/item-1'), { open_reports: [] })));
});

describe('after a report', () => {
  beforeEach(() => project.adminFirestore.doc(PATH).set(REPORT));

  test('the owner reads it', () => assertSucceeds(getDoc(doc(project.owner, PATH))));

  test('the owner cannot change it', () => assertFails(writeAsOwner({ reason: 'other' })));

  test('the owner cannot delete it to report again', () =>
    assertFails(deleteDoc(doc(project.owner, PATH))));

  test('the owner cannot report the item under a second document id', () =>
    assertFails(setDoc(doc(project.owner, `${PATH}_2`), REPORT)));

  describe.each(NON_OWNERS)('%s', (caller) => {
    const client = project[caller];

    test('cannot read it', () => assertFails(getDoc(doc(client, PATH))));

    test("cannot list the item's reporters", () =>
      assertFails(getDocs(query(collection(client, 'reports'), where('item_id', '==', 'item-1')))));

    test('cannot delete it', () => assertFails(deleteDoc(doc(client, PATH))));
  });
});
