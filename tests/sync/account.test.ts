import { signOut } from 'firebase/auth';

import { getAccountKeyPrefix } from '@/services/storageKeys';

import { getAdminClient } from '../support/admin';
import { createUniquePhoneNumber, readSignInCode, seedStore } from '../support/fixtures';
import {
  buildSaleInput,
  createSellerPhone,
  getValue,
  startSellerPhone,
} from '../support/sellerPhone';
import { createPhone } from '../support/simulatedPhone';
import { waitUntil } from '../support/waitUntil';
import { buildStoreInput, getAmountReceived, importPhoto } from './support';

// These tests call the real functions, so they run in the default project.

async function signIn({ session }, phoneNumber) {
  await getValue(session.requestCode(phoneNumber, 'en'));
  await getValue(session.verifyCode(phoneNumber, await readSignInCode(phoneNumber)));
  await session.syncNow();
}

async function setUpAccount() {
  const { seller, store } = await seedStore();
  const phoneA = await createSellerPhone(seller);
  await getValue(phoneA.session.recordSale(buildSaleInput({ unit_minor: 1000 })));
  await phoneA.session.syncNow();
  const countSales = async () =>
    (await getAdminClient().firestore.collection(`stores/${store.id}/sales`).get()).size;
  return { seller, store, phoneA, countSales };
}

async function sellOffline(phone) {
  await phone.goOffline();
  await getValue(phone.session.recordSale(buildSaleInput({ unit_minor: 500 })));
}

function listAccountValues({ phone }, seller) {
  const entries = [...phone.storage.values];
  return entries.filter(([key]) => key.startsWith(getAccountKeyPrefix(seller.id)));
}

function setSuspended(seller, suspended) {
  return getAdminClient().firestore.doc(`sellers/${seller.id}`).update({ suspended });
}

describe('sign-in', () => {
  test('a new number signs in to an account without a store', async () => {
    const phone = await startSellerPhone(await createPhone());
    const phoneNumber = createUniquePhoneNumber();

    await signIn(phone, phoneNumber);

    expect(phone.getState()).toMatchObject({ status: 'no_store', account: { phone: phoneNumber } });
  });

  test('a wrong code reports the remaining attempts', async () => {
    const { session } = await startSellerPhone(await createPhone());
    const phoneNumber = createUniquePhoneNumber();
    await getValue(session.requestCode(phoneNumber, 'en'));
    const wrongCode = (await readSignInCode(phoneNumber)) === '000000' ? '111111' : '000000';

    const result = await session.verifyCode(phoneNumber, wrongCode);

    expect(result).toEqual({ errorCode: 'wrong_code', remainingAttemptCount: 4 });
  });

  test('a code still works when the network failed just after its verification', async () => {
    const { session, phone } = await startSellerPhone(await createPhone());
    const phoneNumber = createUniquePhoneNumber();
    await getValue(session.requestCode(phoneNumber, 'en'));
    const code = await readSignInCode(phoneNumber);
    phone.network.setMode(({ path }) => (path.includes('verifyCode') ? 'online' : 'offline'));
    expect(await session.verifyCode(phoneNumber, code)).toEqual({ errorCode: 'offline' });

    phone.network.setMode('online');

    expect(await session.verifyCode(phoneNumber, code)).toEqual({ value: null });
  });

  test('a restart opens the store while no request gets a response', async () => {
    const { phoneA } = await setUpAccount();
    phoneA.phone.network.setMode('stalled');

    await phoneA.restart();

    expect(phoneA.getState().status).toBe('ready');
    expect(getAmountReceived(phoneA)).toBe(1000);
  });

  test('a lost Firebase sign-in keeps unsent work until the seller signs in again', async () => {
    const { phoneA, seller, countSales } = await setUpAccount();
    await sellOffline(phoneA);
    await signOut(phoneA.phone.context.sellerClient.auth);
    await phoneA.goOnline();
    expect(phoneA.getState()).toMatchObject({ status: 'ready', accessIssue: 'sign_in_required' });

    await signIn(phoneA, seller.phone);

    expect(phoneA.getState()).toMatchObject({ accessIssue: null, pendingChanges: [] });
    expect(await countSales()).toBe(2);
  });
});

describe('sign-out', () => {
  test('is rejected while a change is unsent', async () => {
    const { phoneA } = await setUpAccount();
    await sellOffline(phoneA);

    expect(await phoneA.session.signOut()).toEqual({ errorCode: 'unsent_changes' });
    expect(getAmountReceived(phoneA)).toBe(1500);
  });

  test("erases the account's keys, photo files and Firebase user", async () => {
    const { phoneA } = await setUpAccount();
    await importPhoto(phoneA);
    await sellOffline(phoneA);

    await getValue(phoneA.session.signOut({ discardUnsentChanges: true }));

    const { storage, fileStore, context } = phoneA.phone;
    await waitUntil(() => context.sellerClient.auth.currentUser === null);
    expect([storage.values.size, fileStore.files.size]).toEqual([0, 0]);
    expect(phoneA.getState().status).toBe('signed_out');
  });

  test('that is interrupted is finished at the next start', async () => {
    const { phoneA, seller } = await setUpAccount();
    const { storage } = phoneA.phone;
    storage.onBeforeWrite = (key) => {
      if (key.includes('/days/')) throw new Error('killed');
    };
    await phoneA.session.signOut();
    storage.onBeforeWrite = null;

    await phoneA.restart();

    expect(phoneA.getState().status).toBe('signed_out');
    expect(listAccountValues(phoneA, seller)).toEqual([]);
  });

  test('leaves nothing for the next account to see', async () => {
    const { phoneA } = await setUpAccount();
    await getValue(phoneA.session.signOut());

    await signIn(phoneA, createUniquePhoneNumber());

    expect(phoneA.getState()).toMatchObject({ status: 'no_store', store: null });
    expect(await phoneA.session.loadAllEntries()).toEqual([]);
  });
});

describe('suspension', () => {
  test('holds sales back with its reason, and sends them once it ends', async () => {
    const { phoneA, seller, countSales } = await setUpAccount();
    await sellOffline(phoneA);
    await setSuspended(seller, true);
    await phoneA.goOnline();
    expect(phoneA.getState()).toMatchObject({
      accessIssue: 'suspended',
      pendingChanges: [{ rejectionCode: 'suspended' }],
    });

    await setSuspended(seller, false);
    await phoneA.session.syncNow();

    expect(phoneA.getState()).toMatchObject({ accessIssue: null, pendingChanges: [] });
    expect(await countSales()).toBe(2);
  });
});

describe('deletion', () => {
  test('needs the network, and keeps the data without it', async () => {
    const { phoneA } = await setUpAccount();
    await phoneA.goOffline();

    expect(await phoneA.session.deleteStore()).toEqual({ errorCode: 'offline' });
    expect(getAmountReceived(phoneA)).toBe(1000);
  });

  test('of the store erases the cashier at once and allows a new store', async () => {
    const { phoneA, store } = await setUpAccount();

    await getValue(phoneA.session.deleteStore());
    expect(await phoneA.session.loadAllEntries()).toEqual([]);
    await phoneA.session.syncNow();
    await getValue(phoneA.session.createStore(buildStoreInput()));
    await phoneA.session.syncNow();

    expect(phoneA.getState()).toMatchObject({ isStoreSynced: true, deletionNotice: null });
    expect(phoneA.getState().store.id).not.toBe(store.id);
  });

  test('of the account erases everything and signs out', async () => {
    const { phoneA, seller } = await setUpAccount();

    await getValue(phoneA.session.deleteAccount());

    expect(phoneA.getState()).toMatchObject({ status: 'signed_out', deletionNotice: null });
    expect(listAccountValues(phoneA, seller)).toEqual([]);
  });

  test.each([
    ['deleteStore', 'store_deleted', 'no_store'],
    ['deleteAccount', 'account_deleted', 'signed_out'],
  ])('by %s erases a second phone and drops its outbox', async (actionName, notice, status) => {
    const { phoneA, seller, countSales } = await setUpAccount();
    const phoneB = await createSellerPhone(seller);
    await sellOffline(phoneB);
    await getValue(phoneA.session[actionName]());
    await waitUntil(async () => (await countSales()) === 0);

    await phoneB.goOnline();

    await waitUntil(() => phoneB.getState().status === status);
    expect(phoneB.getState()).toMatchObject({ deletionNotice: notice, pendingChanges: [] });
    expect(await phoneB.session.loadAllEntries()).toEqual([]);
    expect(await countSales()).toBe(0);
  });

  test('of the account erases a second phone that starts without a Firebase user', async () => {
    const { phoneA, seller } = await setUpAccount();
    const phoneB = await createSellerPhone(seller);
    await getValue(phoneA.session.deleteAccount());

    await phoneB.restart();

    await waitUntil(() => listAccountValues(phoneB, seller).length === 0);
    expect(phoneB.getState().deletionNotice).toBe('account_deleted');
  });
});
