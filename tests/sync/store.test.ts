import { createIsolatedProject } from '../support/admin';
import { createUniqueCity } from '../support/fixtures';
import { buildSaleInput, getValue } from '../support/sellerPhone';
import {
  buildStoreInput,
  getAmountReceived,
  importPhoto,
  loseCommitResponses,
  setUpSeller,
  setUpStore,
} from './support';

async function createSyncedStore(phone, input = buildStoreInput()) {
  await getValue(phone.session.createStore(input));
  await phone.goOnline();
  return phone.getState().store;
}

test('a store opened offline can sell at once, and syncs with its sale', async () => {
  const { phoneA, firestore } = await setUpSeller();
  expect(phoneA.getState().status).toBe('no_store');
  await phoneA.goOffline();

  await getValue(phoneA.session.createStore(buildStoreInput()));
  await getValue(phoneA.session.recordSale(buildSaleInput({})));
  expect(phoneA.getState()).toMatchObject({ status: 'ready', isStoreSynced: false });
  await phoneA.goOnline();

  const { store, ...state } = phoneA.getState();
  expect(state).toMatchObject({ isStoreSynced: true, pendingChanges: [] });
  expect(store).toMatchObject({ slug: 'chez-awa', currency: 'XOF' });
  expect((await firestore.collection(`stores/${store.id}/sales`).get()).size).toBe(1);
});

test('two stores of the same name that sync together get different slugs', async () => {
  const project = createIsolatedProject();
  const sellers = [await setUpSeller(project), await setUpSeller(project)];

  const stores = await Promise.all(sellers.map(({ phoneA }) => createSyncedStore(phoneA)));

  expect(stores.map((store) => store.slug).sort()).toEqual([
    'chez-awa',
    expect.stringMatching(/^chez-awa-[0-9a-f]{4}$/),
  ]);
});

test('a store whose creation lost its response keeps its slug', async () => {
  const { phoneA } = await setUpSeller();
  loseCommitResponses(phoneA);
  await getValue(phoneA.session.createStore(buildStoreInput()));
  await phoneA.session.syncNow();

  await phoneA.goOnline();

  expect(phoneA.getState()).toMatchObject({ store: { slug: 'chez-awa' }, pendingChanges: [] });
});

test.each(['متجر النور', '🛒'.repeat(80), 'ሱቅ'])('a store named %s syncs', async (name) => {
  const { phoneA } = await setUpSeller();

  await createSyncedStore(phoneA, buildStoreInput({ name }));

  expect(phoneA.getState()).toMatchObject({ isStoreSynced: true, store: { name } });
});

test('two offline phones that each open a store share the first, with all sales', async () => {
  const { phoneA, addPhone } = await setUpSeller();
  const phoneB = await addPhone();
  for (const phone of [phoneA, phoneB]) {
    await phone.goOffline();
    await getValue(phone.session.createStore(buildStoreInput()));
    await getValue(phone.session.recordSale(buildSaleInput({ unit_minor: 1000 })));
  }

  for (const phone of [phoneA, phoneB]) await phone.goOnline();

  expect(phoneB.getState().store).toEqual(phoneA.getState().store);
  expect(getAmountReceived(phoneB)).toBe(2000);
});

test('a logo is uploaded after its store exists', async () => {
  const { phoneA, mediaStore } = await setUpSeller();

  const store = await createSyncedStore(
    phoneA,
    buildStoreInput({ logo: await importPhoto(phoneA) }),
  );

  expect(store).toMatchObject({ logo_url: [...mediaStore.files.keys()][0], pending_logo: null });
  expect(phoneA.getState().pendingChanges).toEqual([]);
});

test('a store can move to a city with the same currency', async () => {
  const { phoneA, firestore, store } = await setUpStore();
  const { city } = buildStoreInput({}, createUniqueCity('SN'));

  await getValue(phoneA.session.updateStore({ city }));
  await phoneA.session.syncNow();

  expect((await firestore.doc(`stores/${store.id}`).get()).data()).toMatchObject(city);
});

test('a store cannot move to a city with another currency', async () => {
  const { phoneA } = await setUpStore();
  const { city } = buildStoreInput({}, createUniqueCity('NG'));

  expect(await phoneA.session.updateStore({ city })).toEqual({ errorCode: 'currency_mismatch' });
});
