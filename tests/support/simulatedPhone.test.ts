import { randomUUID } from 'node:crypto';

import { buildMediaPath } from '@/domain/links';
import { isNetworkError } from '@/services/connectivity';
import { callFunction } from '@/services/firebase/callFunction';

import {
  createJpeg,
  createUniquePhoneNumber,
  readSignInCode,
  seedSeller,
  seedStore,
} from './fixtures';
import { createPhone } from './simulatedPhone';
import { waitUntil } from './waitUntil';

function requestCode({ context }, phoneNumber) {
  const request = { phone: phoneNumber, language: 'en' };
  return callFunction(context, context.sellerClient, 'requestCode', request);
}

test('a seller stays signed in after an offline restart', async () => {
  const [seller, phone] = await Promise.all([seedSeller(), createPhone()]);
  await phone.signInAsSeller(seller.id);

  phone.network.setMode('offline');
  await phone.restart();

  const { auth } = phone.dependencies.sellerClient;
  await auth.authStateReady();
  expect(auth.currentUser?.uid).toBe(seller.id);
});

test('an offline phone gets a network error while another phone stays online', async () => {
  const [offlinePhone, onlinePhone] = await Promise.all([createPhone(), createPhone()]);
  const phoneNumber = createUniquePhoneNumber();
  offlinePhone.network.setMode('offline');

  expect(await requestCode(offlinePhone, phoneNumber).catch(isNetworkError)).toBe(true);
  await requestCode(onlinePhone, phoneNumber);
  expect(await readSignInCode(phoneNumber)).toMatch(/^\d{6}$/);
});

test('the server processes a request whose response is lost', async () => {
  const phone = await createPhone();
  const phoneNumber = createUniquePhoneNumber();
  phone.network.setMode('response_lost');

  expect(await requestCode(phone, phoneNumber).catch(isNetworkError)).toBe(true);
  expect(await readSignInCode(phoneNumber)).toMatch(/^\d{6}$/);
});

test('a stalled request reaches the server when the phone goes online', async () => {
  const phone = await createPhone();
  phone.network.setMode('stalled');
  const response = requestCode(phone, createUniquePhoneNumber());
  const stalledRequest = await waitUntil(() => phone.network.requests[0] ?? null);
  expect(stalledRequest.responseBody).toBeNull();

  phone.network.setMode('online');
  await response;
  expect(stalledRequest.responseBody).not.toBeNull();
});

test('the real MediaStore uploads a cached file to the Functions emulator', async () => {
  const [{ seller, store }, phone] = await Promise.all([seedStore(), createPhone()]);
  await phone.signInAsSeller(seller.id);
  const uri = phone.fileStore.addCachedFile(await createJpeg());
  const mediaPath = buildMediaPath(store.id, randomUUID());

  const url = await phone.dependencies.mediaStore.upload(uri, mediaPath);

  expect(url).toBe(`${phone.dependencies.config.publicBaseUrl}/m/${mediaPath}.jpg`);
});

test('a killed process cannot write to storage', async () => {
  const phone = await createPhone();
  const killedStorage = phone.dependencies.storage;
  await phone.restart();

  void killedStorage.setItem('key', 'value');

  expect(await phone.dependencies.storage.getItem('key')).toBeNull();
});
