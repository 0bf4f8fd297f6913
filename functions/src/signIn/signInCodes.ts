import { randomInt, timingSafeEqual } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { DAY_MS } from '@/domain/duration';
import type { Language } from '@/domain/language';
import {
  MAX_SIGN_IN_ATTEMPTS,
  MAX_SIGN_IN_CODES_PER_DAY,
  SIGN_IN_CODE_INTERVAL_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MS,
} from '@/domain/limits';
import { getPhoneCountryCode, normalizePhoneNumber } from '@/domain/phone';
import type { RequestCodeRequest, SignInRejection, VerifyCodeRequest } from '@/domain/signIn';

import { getDocumentReference } from '../collections';
import type { ServerContext, Settings } from '../dependencies';
import { consumeRateLimits, type RateLimit } from '../rateLimit';
import { computeKeyedHash } from './keyedHash';

const LIFETIME_MINUTES = SIGN_IN_CODE_LIFETIME_MS / 60_000;

// Both texts use only the GSM 7-bit alphabet, so each is billed as one SMS.
const SMS_TEXT_BUILDERS: Record<Language, (code: string) => string> = {
  en: (code) =>
    `${code} is your Etala code. It expires in ${LIFETIME_MINUTES} minutes. Do not share it.`,
  fr: (code) =>
    `${code} est votre code Etala. Il expire dans ${LIFETIME_MINUTES} minutes. Ne le donnez à personne.`,
};

function buildSendLimits(
  settings: Settings,
  phone: string,
  clientAddress: string,
): (RateLimit & Pick<SignInRejection, 'errorCode'>)[] {
  const phoneHash = computeKeyedHash(settings, phone);
  return [
    {
      key: `codes_per_number_${phoneHash}`,
      maxCount: MAX_SIGN_IN_CODES_PER_DAY,
      windowMs: DAY_MS,
      errorCode: 'too_many_codes',
    },
    {
      key: `code_interval_${phoneHash}`,
      maxCount: 1,
      windowMs: SIGN_IN_CODE_INTERVAL_MS,
      errorCode: 'code_requested_too_soon',
    },
    {
      key: `codes_per_address_${computeKeyedHash(settings, clientAddress)}`,
      maxCount: settings.maxCodesPerIpPerDay,
      windowMs: DAY_MS,
      errorCode: 'too_many_codes',
    },
    {
      key: 'codes_overall',
      maxCount: settings.maxCodesPerDay,
      windowMs: DAY_MS,
      errorCode: 'sms_unavailable',
    },
  ];
}

function getCodeReference({ firestore, settings }: ServerContext, phone: string) {
  return getDocumentReference(firestore, 'signInCodes', computeKeyedHash(settings, phone));
}

/** Sends a new code, which replaces the number's previous one. Resolves to null on success. */
export async function sendSignInCode(
  context: ServerContext,
  { phone, language }: RequestCodeRequest,
  clientAddress: string,
): Promise<SignInRejection | null> {
  const { firestore, settings, smsGateway } = context;
  const normalizedPhone = normalizePhoneNumber(phone, '');
  // A second spelling of a number, such as +2340803…, would get its own limits and account.
  if (!('value' in normalizedPhone) || normalizedPhone.value !== phone) {
    return { errorCode: 'invalid_phone' };
  }
  if (!settings.signInCountryCodes.includes(getPhoneCountryCode(phone) ?? '')) {
    return { errorCode: 'country_not_supported' };
  }

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const limits = buildSendLimits(settings, phone, clientAddress);
  const exhausted = await firestore.runTransaction(async (transaction) => {
    const result = await consumeRateLimits(firestore, transaction, limits);
    if (result) return result;
    transaction.set(getCodeReference(context, phone), {
      code_hash: computeKeyedHash(settings, `${phone}:${code}`),
      attempt_count: 0,
      expires_at: Timestamp.fromMillis(Date.now() + SIGN_IN_CODE_LIFETIME_MS),
    });
    return null;
  });
  if (exhausted) {
    const { limit, retryAfterMs } = exhausted;
    if (limit.errorCode === 'sms_unavailable') {
      logger.error(`MAX_CODES_PER_DAY (${limit.maxCount}) is exhausted`);
    }
    return { errorCode: limit.errorCode, retryAfterSeconds: Math.ceil(retryAfterMs / 1000) };
  }

  try {
    await smsGateway.sendMessage(phone, SMS_TEXT_BUILDERS[language](code));
    return null;
  } catch (error) {
    // The limits stay consumed, because a gateway that timed out may still deliver and bill.
    logger.error('SMS gateway request failed', error);
    return { errorCode: 'sms_unavailable' };
  }
}

/**
 * Checks `code` and deletes it when it matches. Resolves to null on success. The outcome of a
 * guess is returned only after its attempt is committed, so concurrent guesses share the limit.
 */
export function consumeSignInCode(
  context: ServerContext,
  { phone, code }: VerifyCodeRequest,
): Promise<SignInRejection | null> {
  const reference = getCodeReference(context, phone);
  const codeHash = computeKeyedHash(context.settings, `${phone}:${code}`);

  return context.firestore.runTransaction<SignInRejection | null>(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (!stored || stored.expires_at.toMillis() <= Date.now()) return { errorCode: 'code_expired' };
    if (stored.attempt_count >= MAX_SIGN_IN_ATTEMPTS) return { errorCode: 'too_many_attempts' };

    if (timingSafeEqual(Buffer.from(stored.code_hash), Buffer.from(codeHash))) {
      transaction.delete(reference);
      return null;
    }
    const attemptCount: number = stored.attempt_count + 1;
    transaction.update(reference, { attempt_count: attemptCount });
    const remainingAttemptCount = MAX_SIGN_IN_ATTEMPTS - attemptCount;
    return remainingAttemptCount > 0
      ? { errorCode: 'wrong_code', remainingAttemptCount }
      : { errorCode: 'too_many_attempts' };
  });
}
