import {
  HttpsError,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';

import {
  requestCodeRequestSchema,
  verifyCodeRequestSchema,
  type SignInRejection,
} from '@/domain/signIn';

import type { ServerContext } from '../dependencies';
import { getClientAddress } from '../signIn/clientAddress';
import { findOrCreateSeller } from '../signIn/sellerAccounts';
import { consumeSignInCode, sendSignInCode } from '../signIn/signInCodes';
import { parseRequest } from './parseRequest';

const ERRORS: Record<SignInRejection['errorCode'], [FunctionsErrorCode, string]> = {
  invalid_request: ['invalid-argument', 'request does not match the schema'],
  invalid_phone: ['invalid-argument', 'phone is not a valid number in E.164 form'],
  country_not_supported: ['failed-precondition', 'the country of phone is not allowlisted'],
  code_requested_too_soon: ['resource-exhausted', 'a code was sent to phone in the last minute'],
  too_many_codes: ['resource-exhausted', 'the daily code limit of phone or the caller is reached'],
  sms_unavailable: ['unavailable', 'the SMS could not be sent'],
  wrong_code: ['permission-denied', 'code does not match'],
  code_expired: ['failed-precondition', 'phone has no unexpired, unused code'],
  too_many_attempts: ['resource-exhausted', 'the attempt limit of the code is reached'],
  account_suspended: ['permission-denied', 'the account of phone is suspended'],
};

function createSignInError(rejection: SignInRejection): HttpsError {
  return new HttpsError(...ERRORS[rejection.errorCode], rejection);
}

export async function requestCode(context: ServerContext, request: CallableRequest): Promise<void> {
  const rejection = await sendSignInCode(
    context,
    parseRequest(requestCodeRequestSchema, request.data),
    getClientAddress(
      request.rawRequest.get('X-Forwarded-For'),
      context.settings.trustedProxyRanges,
    ),
  );
  if (rejection) throw createSignInError(rejection);
}

export async function verifyCode(
  context: ServerContext,
  request: CallableRequest,
): Promise<{ token: string }> {
  const { phone, code } = parseRequest(verifyCodeRequestSchema, request.data);
  const rejection = await consumeSignInCode(context, { phone, code });
  if (rejection) throw createSignInError(rejection);

  const seller = await findOrCreateSeller(context, phone);
  if (!seller.isActive) throw createSignInError({ errorCode: 'account_suspended' });
  return { token: await context.auth.createCustomToken(seller.id, { seller: true }) };
}
