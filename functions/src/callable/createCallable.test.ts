import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { createCallable } from './createCallable';

jest.mock('firebase-functions/logger');

const callFailingFunction = (error) => createCallable(() => Promise.reject(error)).run({});

test('an unexpected error is answered as unknown, without its message', async () => {
  await expect(callFailingFunction(new Error('secret'))).rejects.toMatchObject({
    code: 'unknown',
    message: 'the function failed',
  });
});

test('an unexpected error is logged', async () => {
  const error = new Error('index missing');
  await callFailingFunction(error).catch(() => {});
  expect(logger.error).toHaveBeenCalledWith(expect.any(String), error);
});

test('an HttpsError is answered unchanged', async () => {
  const error = new HttpsError('invalid-argument', 'text is too long');
  await expect(callFailingFunction(error)).rejects.toBe(error);
});
