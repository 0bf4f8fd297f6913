import { createBuyer, listDeviceDocuments } from '@/tests/support/buyerFixtures';

async function readDeviceRecord({ session, phone }) {
  await session.priceAlerts.syncDevice();
  await session.syncNow();
  return (await listDeviceDocuments(phone, 'devices'))[0];
}

async function createRegisteredBuyer() {
  const buyer = await createBuyer();
  buyer.phone.push.permission = 'granted';
  await buyer.saveListing();
  await readDeviceRecord(buyer);
  return buyer;
}

test('a saved item registers the push token and the language', async () => {
  const buyer = await createRegisteredBuyer();

  expect(await readDeviceRecord(buyer)).toEqual({
    push_token: buyer.phone.push.token,
    language: 'en',
  });
});

test('no device record is written without the permission', async () => {
  const buyer = await createBuyer();

  await buyer.saveListing();

  expect(await readDeviceRecord(buyer)).toBeUndefined();
});

test('a language change updates the device record', async () => {
  const buyer = await createRegisteredBuyer();

  buyer.settings.language = 'fr';

  expect(await readDeviceRecord(buyer)).toMatchObject({ language: 'fr' });
});

test('turning alerts off removes the token, also after a restart', async () => {
  const buyer = await createRegisteredBuyer();

  await buyer.session.priceAlerts.saveChoice('off');
  await buyer.restart();

  expect(await readDeviceRecord(buyer)).toMatchObject({ push_token: null });
});

test('a permission that is withdrawn in the OS removes the token', async () => {
  const buyer = await createRegisteredBuyer();

  buyer.phone.push.permission = 'blocked';

  expect(await readDeviceRecord(buyer)).toMatchObject({ push_token: null });
});

test('a token that changed replaces the registered one at the next start', async () => {
  const buyer = await createRegisteredBuyer();

  buyer.phone.push.token = 'ExponentPushToken[rotated]';
  await buyer.restart();

  expect(await readDeviceRecord(buyer)).toMatchObject({ push_token: 'ExponentPushToken[rotated]' });
});

test('a failed token request keeps the registered token', async () => {
  const buyer = await createRegisteredBuyer();

  jest.spyOn(buyer.phone.push, 'fetchToken').mockRejectedValue(new Error('no network'));
  await buyer.restart();

  expect(await readDeviceRecord(buyer)).toMatchObject({ push_token: buyer.phone.push.token });
});

test('a failed token request is retried at the next sync', async () => {
  const buyer = await createBuyer();
  buyer.phone.push.permission = 'granted';
  const fetchToken = jest.spyOn(buyer.phone.push, 'fetchToken');
  fetchToken.mockRejectedValue(new Error('no network'));
  await buyer.saveListing();

  fetchToken.mockRestore();

  expect(await readDeviceRecord(buyer)).toMatchObject({ push_token: buyer.phone.push.token });
});

test('an unchanged device record is not written again after a restart', async () => {
  const buyer = await createRegisteredBuyer();
  await buyer.restart();
  buyer.phone.network.requests.length = 0;

  await readDeviceRecord(buyer);

  expect(buyer.phone.network.requests.filter(({ path }) => path.includes(':commit'))).toEqual([]);
});
