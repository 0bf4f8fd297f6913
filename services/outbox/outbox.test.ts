import { z } from 'zod';

import { createMemoryStorage } from '@/tests/support/memoryStorage';

import { createOutbox, OperationRejectedError } from './outbox';

// An operation is a string, and depends on any earlier one that is a prefix of it.
async function setUpOutbox(storage = createMemoryStorage()) {
  const send = jest.fn(async (operation) => `result of ${operation}`);
  const saveResult = jest.fn(async () => {});
  const pull = jest.fn(async () => {});
  const outbox = createOutbox({
    storage,
    keyPrefix: 'outbox/',
    operationSchema: z.string(),
    resultSchema: z.string(),
    dependsOn: (operation, earlier) => operation.startsWith(earlier),
    send,
    saveResult,
    pull,
  });
  await outbox.load();
  return {
    outbox,
    storage,
    send,
    saveResult,
    pull,
    listQueued: () => outbox.state.getState().entries.map((entry) => entry.operation),
    listSent: () => send.mock.calls.map(([operation]) => operation),
    rejectOperation: (rejected) =>
      send.mockImplementation(async (operation) => {
        if (operation === rejected) throw new OperationRejectedError('denied');
        return `result of ${operation}`;
      }),
    async enqueueAll(...operations) {
      for (const operation of operations) await outbox.enqueue(operation, operation);
      await outbox.waitUntilIdle();
    },
  };
}

async function setUpOfflineOutbox(...operations) {
  const setup = await setUpOutbox();
  setup.send.mockRejectedValue(new Error('offline'));
  await setup.enqueueAll(...operations);
  return setup;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('operations are sent in order and then removed from storage', async () => {
  const { enqueueAll, listSent, storage } = await setUpOutbox();

  await enqueueAll('a', 'b', 'c');

  expect(listSent()).toEqual(['a', 'b', 'c']);
  expect([...storage.values.keys()]).toEqual(['outbox/index']);
});

test('an id that is already queued is not queued again', async () => {
  const { listQueued } = await setUpOfflineOutbox('a', 'a');

  expect(listQueued()).toEqual(['a']);
});

test('a failure is retried after 5 s, 30 s, 2 min, then every 10 min', async () => {
  const { send } = await setUpOfflineOutbox('a');

  for (const delayMs of [5000, 30_000, 120_000, 600_000, 600_000]) {
    send.mockClear();
    await jest.advanceTimersByTimeAsync(delayMs - 1);
    expect(send).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(send).toHaveBeenCalledTimes(1);
  }
});

test('a failure that follows a commit is retried after 5 s again', async () => {
  const { send, listQueued } = await setUpOfflineOutbox('a', 'b');
  await jest.advanceTimersByTimeAsync(5000 + 30_000);
  send.mockResolvedValueOnce('result of a');
  await jest.advanceTimersByTimeAsync(120_000);

  send.mockResolvedValue('result of b');
  await jest.advanceTimersByTimeAsync(5000);

  expect(listQueued()).toEqual([]);
});

test('a first failure is retried after 5 s although a rejected operation is queued', async () => {
  const { send, rejectOperation, enqueueAll, listQueued } = await setUpOutbox();
  rejectOperation('a');
  await enqueueAll('a');
  await jest.advanceTimersByTimeAsync(5000 + 30_000 + 120_000);

  send.mockRejectedValueOnce(new Error('offline'));
  await enqueueAll('b');
  await jest.advanceTimersByTimeAsync(5000);

  expect(listQueued()).toEqual(['a']);
});

test('a stopped outbox does not retry', async () => {
  const { outbox, send } = await setUpOfflineOutbox('a');

  outbox.stop();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(send).toHaveBeenCalledTimes(1);
});

test('nothing is pulled while an outcome is unknown, and the pull follows the retry', async () => {
  const { outbox, send, pull } = await setUpOfflineOutbox('a');
  await outbox.syncNow();
  expect(pull).not.toHaveBeenCalled();

  send.mockResolvedValue('result');
  await jest.advanceTimersByTimeAsync(5000);

  expect(pull).toHaveBeenCalledTimes(1);
});

test('a rejected operation holds back only its dependents', async () => {
  const { rejectOperation, enqueueAll, listSent, listQueued } = await setUpOutbox();
  rejectOperation('a');

  await enqueueAll('a', 'a1', 'b');

  expect(listSent()).toEqual(['a', 'b']);
  expect(listQueued()).toEqual(['a', 'a1']);
});

test('a rejected operation is retried on the schedule', async () => {
  const { rejectOperation, enqueueAll, listQueued } = await setUpOutbox();
  rejectOperation('a');
  await enqueueAll('a', 'a1');

  rejectOperation(null);
  await jest.advanceTimersByTimeAsync(5000);

  expect(listQueued()).toEqual([]);
});

test('discard removes an operation with its dependents', async () => {
  const { outbox, listQueued } = await setUpOfflineOutbox('a', 'b', 'a1');

  await outbox.discard('a');

  expect(listQueued()).toEqual(['b']);
});

test('a restart loads a rejected entry with its code, and the entries after a gap', async () => {
  const { rejectOperation, enqueueAll, send, storage } = await setUpOutbox();
  rejectOperation('a');
  await enqueueAll('a', 'b');
  send.mockRejectedValue(new Error('offline'));
  await enqueueAll('c');

  const { outbox } = await setUpOutbox(storage);

  expect(outbox.state.getState().entries).toMatchObject([
    { operation: 'a', rejection_code: 'denied' },
    { operation: 'c', rejection_code: null },
  ]);
});

test('a stored result is copied after a restart without sending again', async () => {
  const first = await setUpOutbox();
  first.saveResult.mockRejectedValue(new Error('killed'));
  await first.enqueueAll('a');

  const { outbox, send, saveResult } = await setUpOutbox(first.storage);
  await outbox.syncNow();

  expect(send).not.toHaveBeenCalled();
  expect(saveResult).toHaveBeenCalledWith('result of a');
});

test('an unreadable entry is kept and counted, and later entries are sent', async () => {
  const { storage } = await setUpOfflineOutbox('a', 'b');
  storage.values.set('outbox/0', '{"version":1,');

  const { outbox, listSent } = await setUpOutbox(storage);
  await outbox.syncNow();

  expect(listSent()).toEqual(['b']);
  expect((await setUpOutbox(storage)).outbox.state.getState().unreadableCount).toBe(1);
});

test('an unreadable index is rebuilt from the keys', async () => {
  const { enqueueAll, send, storage } = await setUpOutbox();
  await enqueueAll('a');
  send.mockRejectedValue(new Error('offline'));
  await enqueueAll('b', 'c');
  storage.values.set('outbox/index', 'corrupt');

  const { listQueued } = await setUpOutbox(storage);

  expect(listQueued()).toEqual(['b', 'c']);
});
