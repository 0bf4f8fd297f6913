import { signInWithCustomToken } from 'firebase/auth';

import type { Language } from '@/domain/language';
import {
  signInRejectionSchema,
  verifyCodeResponseSchema,
  type SignInRejection,
} from '@/domain/signIn';

import { isNetworkError } from '../../connectivity';
import { callFunction } from '../../firebase/callFunction';
import type { ServiceContext } from '../../serviceContext';

export type RequestFailure = { errorCode: 'offline' | 'unknown' };

export type SignInFailure = Omit<SignInRejection, 'errorCode'> & {
  errorCode: SignInRejection['errorCode'] | RequestFailure['errorCode'];
};

export function toRequestFailure(error: unknown): RequestFailure {
  return { errorCode: isNetworkError(error) ? 'offline' : 'unknown' };
}

export function toSignInFailure(error: unknown): SignInFailure {
  const details = (error as { details?: unknown } | null)?.details;
  return signInRejectionSchema.safeParse(details).data ?? toRequestFailure(error);
}

export async function requestSignInCode(
  context: ServiceContext,
  phone: string,
  language: Language,
): Promise<{ value: null } | SignInFailure> {
  try {
    await callFunction(context, context.sellerClient, 'requestCode', { phone, language });
    return { value: null };
  } catch (error) {
    return toSignInFailure(error);
  }
}

/** Returns a function that signs in with a code and resolves to the account's id. */
export function createCodeVerifier(context: ServiceContext) {
  const { sellerClient, connectivity } = context;
  // A code is single-use, so its token is kept in case the network fails between the two steps.
  let verified: { phone: string; code: string; token: string } | undefined;

  return async (phone: string, code: string): Promise<string> => {
    if (verified?.phone !== phone || verified.code !== code) {
      const response = await callFunction(context, sellerClient, 'verifyCode', { phone, code });
      verified = { phone, code, ...verifyCodeResponseSchema.parse(response) };
    }
    const { token } = verified;
    const { user } = await connectivity.runRequest(() =>
      signInWithCustomToken(sellerClient.auth, token),
    );
    verified = undefined;
    return user.uid;
  };
}
