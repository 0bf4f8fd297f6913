import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

/** Returns the parsed `data`, or throws an `invalid_request` error that names each bad field. */
export function parseRequest<Request>(schema: z.ZodType<Request>, data: unknown): Request {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  throw new HttpsError('invalid-argument', z.prettifyError(result.error), {
    errorCode: 'invalid_request',
  });
}
