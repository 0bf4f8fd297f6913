import fc from 'fast-check';

import { DAY_MS, MINUTE_MS } from '@/domain/duration';
import { requestCode, verifyCode } from '@/functions/src/callable/signIn';

import { buildCallableRequest, createTestServer } from './testServer';

jest.mock('firebase-functions/logger');

const PHONE = '+2250701234567';

function createSignInServer(settings = {}) {
  const server = createTestServer(settings);
  const sendCode = async ({ phone = PHONE, language = 'en', address = undefined } = {}) => {
    await requestCode(server.context, buildCallableRequest({ phone, language }, { address }));
    return server.smsMessages.at(-1).text.slice(0, 6);
  };
  const submitCode = (code, phone = PHONE) =>
    verifyCode(server.context, buildCallableRequest({ phone, code }));
  // Moves the stored expiry times back, because a mocked clock breaks the SDK's deadlines.
  const advanceTime = async (durationMs) => {
    for (const name of ['sign_in_codes', 'rate_limits']) {
      for (const snapshot of (await server.firestore.collection(name).get()).docs) {
        const expiresAtMs = snapshot.get('expires_at').toMillis() - durationMs;
        await snapshot.ref.update({ expires_at: new Date(expiresAtMs) });
      }
    }
  };
  return { ...server, sendCode, submitCode, advanceTime };
}

function buildWrongCode(code, offset = 1) {
  return String((Number(code) + offset) % 1_000_000).padStart(6, '0');
}

function readTokenPayload({ token }) {
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());
}

function expectRejection(promise, errorCode, details = {}) {
  return expect(promise).rejects.toMatchObject({ details: { errorCode, ...details } });
}

describe('requestCode', () => {
  test('sends the code in the requested language', async () => {
    const server = createSignInServer();
    await server.sendCode({ language: 'fr' });
    expect(server.smsMessages).toEqual([
      { phone: PHONE, text: expect.stringMatching(/^\d{6} est votre code Etala/) },
    ]);
  });

  test('stores neither the code nor the number', async () => {
    const server = createSignInServer();
    await server.sendCode();
    expect(await server.readCollection('sign_in_codes')).toEqual([
      {
        code_hash: expect.stringMatching(/^[0-9a-f]{64}$/),
        attempt_count: 0,
        expires_at: expect.anything(),
      },
    ]);
    expect((await server.listAllPaths()).join()).not.toContain(PHONE.slice(1));
  });

  test('rejects a second request within a minute and says how long to wait', async () => {
    const server = createSignInServer();
    await server.sendCode();
    await expectRejection(server.sendCode(), 'code_requested_too_soon', {
      retryAfterSeconds: expect.any(Number),
    });
  });

  test('sends one SMS for concurrent requests', async () => {
    const server = createSignInServer();
    await Promise.allSettled([server.sendCode(), server.sendCode(), server.sendCode()]);
    expect(server.smsMessages).toHaveLength(1);
  });

  test('sends ten codes a day to a number and no more', async () => {
    const server = createSignInServer();
    for (let index = 0; index < 10; index += 1) {
      await server.sendCode();
      await server.advanceTime(MINUTE_MS);
    }
    await expectRejection(server.sendCode(), 'too_many_codes');
    await server.advanceTime(DAY_MS);
    await server.sendCode();
    expect(server.smsMessages).toHaveLength(11);
  });

  test('caps the codes per IP address', async () => {
    const server = createSignInServer({ maxCodesPerIpPerDay: 1 });
    await server.sendCode({ address: '192.0.2.1' });
    const phone = '+2250701234568';
    await expectRejection(server.sendCode({ phone, address: '192.0.2.1' }), 'too_many_codes');
    await server.sendCode({ phone, address: '192.0.2.2' });
  });

  test('caps the codes overall', async () => {
    const server = createSignInServer({ maxCodesPerDay: 1 });
    await server.sendCode();
    const request = server.sendCode({ phone: '+2250701234568', address: '192.0.2.2' });
    await expectRejection(request, 'sms_unavailable');
  });

  test('rejects a country outside the allowlist', async () => {
    const server = createSignInServer({ signInCountryCodes: ['NG'] });
    await expectRejection(server.sendCode(), 'country_not_supported');
  });

  test.each(['+22507123456', '+23408031234567'])('rejects the invalid number %s', async (phone) => {
    await expectRejection(createSignInServer().sendCode({ phone }), 'invalid_phone');
  });

  test('reports a gateway failure', async () => {
    const server = createSignInServer();
    server.context.smsGateway.sendMessage = () => Promise.reject(new Error('status 500'));
    await expectRejection(server.sendCode(), 'sms_unavailable');
  });
});

describe('verifyCode', () => {
  test('returns a token with the seller claim', async () => {
    const server = createSignInServer();
    const { claims } = readTokenPayload(await server.submitCode(await server.sendCode()));
    expect(claims).toEqual({ seller: true });
  });

  test('creates the seller', async () => {
    const server = createSignInServer();
    const { uid } = readTokenPayload(await server.submitCode(await server.sendCode()));
    expect(await server.readDocument(`sellers/${uid}`)).toMatchObject({
      phone: PHONE,
      suspended: false,
    });
  });

  test('returns the same account at the next sign-in', async () => {
    const server = createSignInServer();
    const first = readTokenPayload(await server.submitCode(await server.sendCode()));
    await server.advanceTime(MINUTE_MS);
    const second = readTokenPayload(await server.submitCode(await server.sendCode()));
    expect(second.uid).toBe(first.uid);
  });

  test('accepts a code typed with a space', async () => {
    const server = createSignInServer();
    const code = await server.sendCode();
    const response = await server.submitCode(`${code.slice(0, 3)} ${code.slice(3)}`);
    expect(response.token).toBeTruthy();
  });

  test('accepts a code once, also when it is submitted concurrently', async () => {
    const server = createSignInServer();
    const code = await server.sendCode();
    const results = await Promise.allSettled([server.submitCode(code), server.submitCode(code)]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('accepts a code after nine minutes', async () => {
    const server = createSignInServer();
    const code = await server.sendCode();
    await server.advanceTime(9 * MINUTE_MS);
    expect((await server.submitCode(code)).token).toBeTruthy();
  });

  test('rejects a code after ten minutes', async () => {
    const server = createSignInServer();
    const code = await server.sendCode();
    await server.advanceTime(10 * MINUTE_MS);
    await expectRejection(server.submitCode(code), 'code_expired');
  });

  test('rejects the code of another number', async () => {
    const server = createSignInServer();
    const code = await server.sendCode();
    await expectRejection(server.submitCode(code, '+2250701234568'), 'code_expired');
  });

  test('rejects a code after a change of the hash key', async () => {
    const server = createSignInServer();
    const code = await server.sendCode();
    server.context.settings.signInSecret = 'another key';
    await expectRejection(server.submitCode(code), 'code_expired');
  });

  test('accepts the right code as the fifth attempt', async () => {
    const server = createSignInServer();
    const code = await server.sendCode();
    for (const remainingAttemptCount of [4, 3, 2, 1]) {
      await expectRejection(server.submitCode(buildWrongCode(code)), 'wrong_code', {
        remainingAttemptCount,
      });
    }
    expect((await server.submitCode(code)).token).toBeTruthy();
  });

  test('evaluates five of eight concurrent guesses, then rejects the right code', async () => {
    const server = createSignInServer();
    const code = await server.sendCode();
    await Promise.allSettled(
      Array.from({ length: 8 }, (_, index) => server.submitCode(buildWrongCode(code, index + 1))),
    );
    expect(await server.readCollection('sign_in_codes')).toMatchObject([{ attempt_count: 5 }]);
    await expectRejection(server.submitCode(code), 'too_many_attempts');
  });

  test('gives a suspended seller no token', async () => {
    const server = createSignInServer();
    await server.firestore.doc('sellers/suspended').set({ phone: PHONE, suspended: true });
    await expectRejection(server.submitCode(await server.sendCode()), 'account_suspended');
  });
});

describe.each([
  ['requestCode', requestCode, { phone: PHONE, language: 'en' }],
  ['verifyCode', verifyCode, { phone: PHONE, code: '123456' }],
])('%s with bad input', (_name, handler, validData) => {
  const badValue = fc.oneof(
    fc.anything().filter((value) => typeof value !== 'string'),
    fc.string().map((text) => `${text}x`),
    fc.constant('9'.repeat(1_000_000)),
  );

  test('names the bad field and changes nothing', async () => {
    const server = createTestServer();
    const field = fc.constantFrom(...Object.keys(validData));
    await fc.assert(
      fc.asyncProperty(field, badValue, async (name, value) => {
        const request = buildCallableRequest({ ...validData, [name]: value });
        await expect(handler(server.context, request)).rejects.toMatchObject({
          code: 'invalid-argument',
          message: expect.stringContaining(name),
        });
      }),
    );
    expect([...server.smsMessages, ...(await server.listAllPaths())]).toEqual([]);
  });

  test('rejects data of any other shape', async () => {
    const { context } = createTestServer();
    await fc.assert(
      fc.asyncProperty(fc.jsonValue(), (data) =>
        expectRejection(handler(context, buildCallableRequest(data)), 'invalid_request'),
      ),
    );
  });
});
