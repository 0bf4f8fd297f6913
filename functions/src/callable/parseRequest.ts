import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

export function createInvalidRequestError(message: string): HttpsError {
  return new HttpsError('invalid-argument', message, { errorCode: 'invalid_request' });
}

/** Returns the parsed `data`, or throws an `invalid_request` error that names each bad field. */
export function parseRequest<Request>(schema: z.ZodType<Request>, data: unknown): Request {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  throw createInvalidRequestError(z.prettifyError(result.error));
}
