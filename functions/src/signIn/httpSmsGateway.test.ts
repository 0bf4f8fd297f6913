import { startLoopbackServer } from '@/tests/support/loopbackServer';

import { createHttpSmsGateway, smsRequestSchema } from './httpSmsGateway';

const PHONE = '+2250701234567';
const TEXT = '123456 est votre code & "à" {phone} $&';

async function createGateway(settings, respond = () => ({ body: 'ok' }), timeoutMs = undefined) {
  const server = await startLoopbackServer(respond);
  const smsRequest = smsRequestSchema.parse({
    url: `${server.url}/sms?key=secret`,
    encoding: 'form',
    fields: { to: '{phone}', message: '{text}' },
    ...settings,
  });
  const gateway = createHttpSmsGateway(smsRequest, timeoutMs);
  return { requests: server.requests, send: () => gateway.sendMessage(PHONE, TEXT) };
}

test('form encoding posts the fields with the configured headers', async () => {
  const { send, requests } = await createGateway({ headers: { apiKey: 'key' } });
  await send();
  expect(requests).toMatchObject([{ method: 'POST', headers: { apikey: 'key' } }]);
  expect(Object.fromEntries(new URLSearchParams(requests[0].body))).toEqual({
    to: PHONE,
    message: TEXT,
  });
});

test('json encoding fills nested fields', async () => {
  const fields = { messages: [{ to: ['{phoneDigits}'], text: '{text}' }], flash: false };
  const { send, requests } = await createGateway({ encoding: 'json', fields });
  await send();
  expect(requests[0].headers['content-type']).toBe('application/json');
  expect(JSON.parse(requests[0].body)).toEqual({
    messages: [{ to: ['2250701234567'], text: TEXT }],
    flash: false,
  });
});

test('query encoding adds the fields to the URL of a GET', async () => {
  const { send, requests } = await createGateway({ encoding: 'query' });
  await send();
  expect(requests[0].method).toBe('GET');
  expect(Object.fromEntries(new URLSearchParams(requests[0].url.split('?')[1]))).toEqual({
    key: 'secret',
    to: PHONE,
    message: TEXT,
  });
});

test('an error status rejects', async () => {
  const { send } = await createGateway({}, () => ({ status: 401, body: 'bad key' }));
  await expect(send()).rejects.toThrow('status 401');
});

test('a response with successText resolves', async () => {
  const { send } = await createGateway({ successText: 'Success' }, () => ({ body: 'Success' }));
  await expect(send()).resolves.toBeUndefined();
});

test('a 200 response without successText rejects', async () => {
  const { send } = await createGateway({ successText: 'Success' }, () => ({ body: 'NoCredit' }));
  await expect(send()).rejects.toThrow('successText');
});

test('a gateway that does not respond times out', async () => {
  const { send } = await createGateway({}, () => null, 50);
  await expect(send()).rejects.toMatchObject({ name: 'TimeoutError' });
});
