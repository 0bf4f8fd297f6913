import { startLoopbackServer } from '@/tests/support/loopbackServer';

jest.mock('firebase-functions/logger');

const UNREGISTERED = { status: 'error', message: '', details: { error: 'DeviceNotRegistered' } };
let sender;
let server;
let respond;

function buildToken(name) {
  return `ExponentPushToken[${name}]`;
}

function buildMessage(token) {
  return { token, title: 'Title', body: 'Body', data: { item_id: 'item' }, collapseKey: 'item' };
}

function buildMessages(messageCount) {
  return Array.from({ length: messageCount }, (_value, id) => buildMessage(buildToken(id)));
}

function acceptMessages(messages) {
  return { body: { data: messages.map(({ to }) => ({ status: 'ok', id: `receipt-${to}` })) } };
}

function getRequestBodies() {
  return server.requests.map(({ body }) => JSON.parse(body));
}

beforeAll(async () => {
  server = await startLoopbackServer(({ body }) => respond(JSON.parse(body)));
  // The SDK reads this variable when it is loaded, so the sender is loaded after it is set.
  Object.assign(process.env, { EXPO_BASE_URL: server.url });
  sender = jest.requireActual('./expoPushSender').createExpoPushSender('access-token');
});

beforeEach(() => {
  server.requests.length = 0;
  respond = acceptMessages;
});

describe('sendMessages', () => {
  test('sends the message on the price-drop channel', async () => {
    const token = buildToken('a');
    await sender.sendMessages([buildMessage(token)]);
    expect(getRequestBodies()).toMatchObject([
      [{ to: token, title: 'Title', data: { item_id: 'item' }, channelId: 'price-drops' }],
    ]);
  });

  test('sends the access token', async () => {
    await sender.sendMessages(buildMessages(1));
    expect(server.requests[0].headers.authorization).toBe('Bearer access-token');
  });

  test('marks the message so that a second copy replaces the first on the phone', async () => {
    await sender.sendMessages(buildMessages(1));
    expect(getRequestBodies()).toMatchObject([[{ collapseId: 'item', tag: 'item' }]]);
  });

  test('returns the ticket of an accepted message', async () => {
    const token = buildToken('a');
    const { tickets } = await sender.sendMessages([buildMessage(token)]);
    expect(tickets).toEqual([{ token, receiptId: `receipt-${token}` }]);
  });

  test('sends at most 100 messages a request', async () => {
    await sender.sendMessages(buildMessages(250));
    expect(getRequestBodies().map((messages) => messages.length)).toEqual([100, 100, 50]);
  });

  test('reports a token that Expo knows as unregistered', async () => {
    respond = () => ({ body: { data: [{ status: 'ok', id: 'receipt' }, UNREGISTERED] } });
    const result = await sender.sendMessages(['a', 'b'].map(buildToken).map(buildMessage));
    expect(result.unregisteredTokens).toEqual([buildToken('b')]);
  });

  test('reports a malformed token without sending to it', async () => {
    const result = await sender.sendMessages([buildMessage('malformed')]);
    expect(result.unregisteredTokens).toEqual(['malformed']);
    expect(server.requests).toEqual([]);
  });

  test.each([429, 503])('repeats a request that fails with status %i', async (status) => {
    respond = (messages) =>
      server.requests.length === 1 ? { status, body: '' } : acceptMessages(messages);
    expect((await sender.sendMessages(buildMessages(1))).tickets).toHaveLength(1);
  });

  test('repeats a request that gets no response', async () => {
    jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(AbortSignal.timeout(200));
    respond = (messages) => (server.requests.length === 1 ? null : acceptMessages(messages));
    expect((await sender.sendMessages(buildMessages(1))).tickets).toHaveLength(1);
  });

  test('reports the remaining tokens as unsent after three failed attempts', async () => {
    respond = (messages) =>
      server.requests.length === 1 ? acceptMessages(messages) : { status: 502, body: '' };
    const messages = buildMessages(201);
    const { unsentTokens } = await sender.sendMessages(messages);
    expect(unsentTokens).toEqual(messages.slice(100).map(({ token }) => token));
    expect(server.requests).toHaveLength(4);
  });

  test('continues after a request that Expo rejects, without repeating it', async () => {
    respond = (messages) =>
      server.requests.length === 1 ? { status: 400, body: '' } : acceptMessages(messages);
    const { tickets, unsentTokens } = await sender.sendMessages(buildMessages(101));
    expect([tickets.length, unsentTokens.length, server.requests.length]).toEqual([1, 0, 2]);
  });

  test("delivers the other messages when a request holds another project's token", async () => {
    const [ownToken, foreignToken] = ['own', 'foreign'].map(buildToken);
    const details = { '@etala/etala': [ownToken], '@other/app': [foreignToken] };
    const errors = [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', message: '', details }];
    respond = (messages) =>
      messages.length > 1 ? { status: 400, body: { errors } } : acceptMessages(messages);
    const { tickets } = await sender.sendMessages([ownToken, foreignToken].map(buildMessage));
    expect(tickets.map(({ token }) => token)).toContain(ownToken);
  });
});

describe('findUnregisteredTokens', () => {
  test('returns only the tokens whose receipt is DeviceNotRegistered', async () => {
    const tooBig = { status: 'error', message: '', details: { error: 'MessageTooBig' } };
    respond = () => ({ body: { data: { a: { status: 'ok' }, b: UNREGISTERED, c: tooBig } } });
    const tickets = ['a', 'b', 'c', 'd'].map((id) => ({ token: buildToken(id), receiptId: id }));
    expect(await sender.findUnregisteredTokens(tickets)).toEqual([buildToken('b')]);
  });

  test('requests at most 300 receipts at once', async () => {
    respond = () => ({ body: { data: {} } });
    const tickets = Array.from({ length: 500 }, (_, id) => ({ token: '', receiptId: `${id}` }));
    await sender.findUnregisteredTokens(tickets);
    expect(getRequestBodies().map(({ ids }) => ids.length)).toEqual([300, 200]);
  });
});
