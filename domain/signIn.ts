import { z } from 'zod';

import { LANGUAGES } from './language';
import { SIGN_IN_CODE_LENGTH } from './limits';

export const requestCodeRequestSchema = z.object({
  phone: z.e164(),
  language: z.enum(LANGUAGES),
});
export type RequestCodeRequest = z.infer<typeof requestCodeRequestSchema>;

export const verifyCodeRequestSchema = z.object({
  phone: z.e164(),
  code: z
    .string()
    .overwrite((text) => text.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `expected ${SIGN_IN_CODE_LENGTH} digits`),
});
export type VerifyCodeRequest = z.infer<typeof verifyCodeRequestSchema>;

export const verifyCodeResponseSchema = z.object({ token: z.string() });

/** The `details` of the error with which `requestCode` or `verifyCode` rejects a request. */
export const signInRejectionSchema = z.object({
  errorCode: z.enum([
    'invalid_request',
    'invalid_phone',
    'country_not_supported',
    'code_requested_too_soon',
    'too_many_codes',
    'sms_unavailable',
    'wrong_code',
    'code_expired',
    'too_many_attempts',
    'account_suspended',
  ]),
  /** Set with `code_requested_too_soon` and `too_many_codes`. */
  retryAfterSeconds: z.int().optional(),
  /** Set with `wrong_code`. */
  remainingAttemptCount: z.int().optional(),
});
export type SignInRejection = z.infer<typeof signInRejectionSchema>;
