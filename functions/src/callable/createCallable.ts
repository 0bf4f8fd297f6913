import { HttpsError, onCall, type CallableRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

/**
 * `onCall`, except that an unexpected error is answered as `unknown`. By default it would be
 * `internal`, which the client SDK also reports for a failed fetch, so the app would show "offline".
 */
export function createCallable<Result>(
  handleRequest: (request: CallableRequest) => Promise<Result>,
) {
  return onCall(async (request) => {
    try {
      return await handleRequest(request);
    } catch (error) {
      if (error instanceof HttpsError) throw error;
      logger.error('Unhandled error', error);
      throw new HttpsError('unknown', 'the function failed');
    }
  });
}
