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

import { MAX_AMOUNT_MINOR } from '@/domain/limits';

import { createBuyerProject, DEVICE_ID, NON_OWNERS, OTHER_DEVICE_ID } from './buyerAccess';

const PATH = `favourites/${DEVICE_ID}_item-1`;
const FAVOURITE = {
  device_id: DEVICE_ID,
  kind: 'item',
  target_id: 'item-1',
  saved_price_minor: 10_000,
  created_at: 1,
};
const project = createBuyerProject();
const writeAsOwner = (fields) => setDoc(doc(project.owner, PATH), { ...FAVOURITE, ...fields });
const seedFavourite = () => project.adminFirestore.doc(PATH).set(FAVOURITE);
const listFavourites = (client, field, value) =>
  getDocs(query(collection(client, 'favourites'), where(field, '==', value)));

beforeEach(() => project.adminFirestore.doc(PATH).delete());

test('the owner saves an item at the highest price', () =>
  assertSucceeds(writeAsOwner({ saved_price_minor: MAX_AMOUNT_MINOR })));

test('the owner follows a store', () =>
  assertSucceeds(writeAsOwner({ kind: 'store', saved_price_minor: null })));

test('the owner repeats a save', async () => {
  await seedFavourite();
  await assertSucceeds(writeAsOwner({}));
});

test('the owner repeats a removal', async () => {
  await seedFavourite();
  await assertSucceeds(deleteDoc(doc(project.owner, PATH)));
  await assertSucceeds(deleteDoc(doc(project.owner, PATH)));
});

test('the owner lists its favourites', () =>
  assertSucceeds(listFavourites(project.owner, 'device_id', DEVICE_ID)));

test('the owner cannot list who else saved an item', () =>
  assertFails(listFavourites(project.owner, 'target_id', 'item-1')));

test.each([
  ["another device's id", { device_id: OTHER_DEVICE_ID }],
  ['a target that differs from its document id', { target_id: 'item-2' }],
  ['an unknown kind', { kind: 'city' }],
  ['a price of 0', { saved_price_minor: 0 }],
  ['a price above the limit', { saved_price_minor: MAX_AMOUNT_MINOR + 1 }],
  ['a time that is not a number', { created_at: 'today' }],
  ['an unknown field', { note: 'text' }],
])('a favourite with %s is denied', (_description, fields) => assertFails(writeAsOwner(fields)));

describe.each(NON_OWNERS)('%s', (caller) => {
  const reference = doc(project[caller], PATH);

  test("cannot save in the owner's name", () => assertFails(setDoc(reference, FAVOURITE)));

  test('cannot learn that a favourite is missing', () => assertFails(getDoc(reference)));

  describe('with an existing favourite', () => {
    beforeEach(seedFavourite);

    test('cannot read it', () => assertFails(getDoc(reference)));

    test('cannot list it', () =>
      assertFails(listFavourites(project[caller], 'device_id', DEVICE_ID)));

    test('cannot take it over', () =>
      assertFails(setDoc(reference, { ...FAVOURITE, device_id: OTHER_DEVICE_ID })));

    test('cannot delete it', () => assertFails(deleteDoc(reference)));
  });
});
