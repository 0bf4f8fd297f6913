import { Timestamp } from 'firebase-admin/firestore';

import { DAY_MS } from '@/domain/duration';

import { buildSaleInput, getValue } from '../support/sellerPhone';
import { getAmountReceived, listBalances, setUpItem, setUpStore } from './support';

const CORRUPT_TEXT = '{"version":1,"value":';

async function restartWithCorruptKey(sellerPhone, keyPattern) {
  const { values } = sellerPhone.phone.storage;
  const key = [...values.keys()].find((candidate) => keyPattern.test(candidate));
  values.set(key, CORRUPT_TEXT);
  await sellerPhone.restart();
  return () => values.get(key);
}

/** An ordinary pull would otherwise return the records of the last 30 seconds again. */
async function backdateDocuments({ firestore, store }) {
  const synced_at = Timestamp.fromMillis(Date.now() - DAY_MS);
  for (const path of ['items', `stores/${store.id}/sales`, `stores/${store.id}/customers`]) {
    for (const { ref } of (await firestore.collection(path).get()).docs)
      await ref.update({ synced_at });
  }
}

function recordCashSale({ session }, unit_minor) {
  return getValue(session.recordSale(buildSaleInput({ unit_minor })));
}

/** Returns an offline phone that has an item, a debt of 1 500 and 1 000 received. */
async function setUpCorruptPhone(keyPattern) {
  const setup = await setUpItem(10);
  const { phoneA, itemId } = setup;
  const credit = { paidMinor: 0, customer: { name: 'Yao', phone: null } };
  const sale = await getValue(phoneA.session.recordSale(buildSaleInput({}, credit)));
  await recordCashSale(phoneA, 1000);
  await phoneA.goOffline();
  await backdateDocuments(setup);
  const readCorruptValue = await restartWithCorruptKey(phoneA, keyPattern);
  return { phoneA, itemId, customerId: sale.customer.id, readCorruptValue };
}

async function readContents({ phoneA, itemId, customerId }) {
  return {
    stock: phoneA.getState().items.get(itemId)?.stock,
    statementBalance: (await phoneA.session.loadStatement(customerId))?.balanceMinor,
    customerCount: (await phoneA.session.loadCustomers()).length,
    entryCount: (await phoneA.session.loadAllEntries()).length,
    balances: listBalances(phoneA),
    hasUnreadableData: phoneA.getState().hasUnreadableData,
  };
}

test('an unreadable day is reported while the phone is offline', async () => {
  const { phoneA } = await setUpCorruptPhone(/\/days\//);

  expect(phoneA.getState().hasUnreadableData).toBe(true);
});

test('an unreadable day is kept through new sales and its repair', async () => {
  const { phoneA, readCorruptValue } = await setUpCorruptPhone(/\/days\//);

  await recordCashSale(phoneA, 500);
  await phoneA.goOnline();

  expect(getAmountReceived(phoneA)).toBe(1500);
  expect(readCorruptValue()).toBe(CORRUPT_TEXT);
});

test('an unreadable ledger, which start-up does not read, is still reported after a restart', async () => {
  const { phoneA, customerId } = await setUpCorruptPhone(/\/ledgers\//);
  await phoneA.session.loadStatement(customerId);
  await phoneA.session.syncNow();

  await phoneA.restart();

  expect(phoneA.getState().hasUnreadableData).toBe(true);
});

test.each(['ledgers', 'days', 'items', 'customers', 'debtor_index', 'day_index', 'open_debts'])(
  'an unreadable page of %s is repaired without a new sign-in',
  async (tableName) => {
    const setup = await setUpCorruptPhone(new RegExp(`/${tableName}/`));
    await readContents(setup);

    await setup.phoneA.goOnline();
    await setup.phoneA.goOffline();
    await setup.phoneA.restart();

    expect(await readContents(setup)).toEqual({
      stock: 10,
      statementBalance: 1500,
      customerCount: 1,
      entryCount: 2,
      balances: [1500],
      hasUnreadableData: false,
    });
  },
);

test('a repaired page does not restart the pull from the first document', async () => {
  const { phoneA } = await setUpCorruptPhone(/\/days\//);
  await phoneA.goOnline();
  phoneA.phone.network.requests.length = 0;

  await phoneA.restart();
  await phoneA.session.syncNow();

  const queries = phoneA.phone.network.requests.filter(({ path }) => path.includes(':runQuery'));
  expect(queries.length).toBeGreaterThan(0);
  expect(queries.filter(({ body }) => !body.includes('startAt'))).toEqual([]);
});

test('an unreadable operation counts as unsent work at sign-out', async () => {
  const { phoneA } = await setUpStore();
  await phoneA.goOffline();
  await recordCashSale(phoneA, 1000);

  await restartWithCorruptKey(phoneA, /\/outbox\/\d+$/);

  expect(phoneA.getState().hasUnreadableData).toBe(true);
  expect(await phoneA.session.signOut()).toEqual({ errorCode: 'unsent_changes' });
});

test('unreadable metadata leads to a restore that keeps unsent sales', async () => {
  const { phoneA, readRecords } = await setUpStore();
  await recordCashSale(phoneA, 1000);
  await phoneA.goOffline();
  await recordCashSale(phoneA, 500);
  await restartWithCorruptKey(phoneA, /\/metadata$/);

  await phoneA.goOnline();

  expect(phoneA.getState().status).toBe('ready');
  expect(getAmountReceived(phoneA)).toBe(1500);
  expect(await readRecords('sales')).toHaveLength(2);
});
