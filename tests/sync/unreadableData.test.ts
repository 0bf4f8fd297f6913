import { buildSaleInput, getValue } from '../support/sellerPhone';
import { getAmountReceived, setUpStore } from './support';

const CORRUPT_TEXT = '{"version":1,"value":';

async function restartWithCorruptKey(sellerPhone, keyPattern) {
  const { values } = sellerPhone.phone.storage;
  const key = [...values.keys()].find((candidate) => keyPattern.test(candidate));
  values.set(key, CORRUPT_TEXT);
  await sellerPhone.restart();
  return () => values.get(key);
}

function sellFor({ session }, unit_minor) {
  return getValue(session.recordSale(buildSaleInput({ unit_minor })));
}

test('an unreadable day is reported and kept while new sales are recorded', async () => {
  const { phoneA } = await setUpStore();
  await sellFor(phoneA, 1000);
  await phoneA.goOffline();
  const readCorruptValue = await restartWithCorruptKey(phoneA, /\/days\//);

  await sellFor(phoneA, 500);
  await phoneA.goOnline();

  expect(phoneA.getState()).toMatchObject({ hasUnreadableData: true, pendingChanges: [] });
  expect(readCorruptValue()).toBe(CORRUPT_TEXT);
});

test('an unreadable ledger, which start-up does not read, is still reported after a restart', async () => {
  const { phoneA } = await setUpStore();
  const credit = { paidMinor: 0, customer: { name: 'Yao', phone: null } };
  await getValue(phoneA.session.recordSale(buildSaleInput({}, credit)));
  await phoneA.goOffline();
  await restartWithCorruptKey(phoneA, /\/ledgers\//);
  await phoneA.session.loadStatement(Object.keys(phoneA.getState().debts)[0]);
  await phoneA.session.syncNow();

  await phoneA.restart();

  expect(phoneA.getState().hasUnreadableData).toBe(true);
});

test('an unreadable operation counts as unsent work at sign-out', async () => {
  const { phoneA } = await setUpStore();
  await phoneA.goOffline();
  await sellFor(phoneA, 1000);

  await restartWithCorruptKey(phoneA, /\/outbox\/\d+$/);

  expect(phoneA.getState().hasUnreadableData).toBe(true);
  expect(await phoneA.session.signOut()).toEqual({ errorCode: 'unsent_changes' });
});

test('unreadable metadata leads to a restore that keeps unsent sales', async () => {
  const { phoneA, readRecords } = await setUpStore();
  await sellFor(phoneA, 1000);
  await phoneA.goOffline();
  await sellFor(phoneA, 500);
  await restartWithCorruptKey(phoneA, /\/metadata$/);

  await phoneA.goOnline();

  expect(phoneA.getState().status).toBe('ready');
  expect(getAmountReceived(phoneA)).toBe(1500);
  expect(await readRecords('sales')).toHaveLength(2);
});
