import { useTranslation } from 'react-i18next';

import type { SignInRejection } from '@/domain/signIn';
import { useServices } from '@/hooks/useServices';

interface SignInFailure {
  errorCode: SignInRejection['errorCode'] | 'offline' | 'unknown';
  remainingAttemptCount?: number;
}

/** Returns a function that puts a failure of `requestCode` or `verifyCode` in the seller's words. */
export function useSignInErrorText() {
  const { t } = useTranslation();
  const { config } = useServices();
  return ({ errorCode, remainingAttemptCount }: SignInFailure): string => {
    if (remainingAttemptCount === 0) return t('seller.signIn.errors.too_many_attempts');
    const cause = t(`seller.signIn.errors.${errorCode}`, { email: config.supportEmail });
    if (remainingAttemptCount === undefined) return cause;
    return `${cause} ${t('seller.signIn.remainingAttempts', { count: remainingAttemptCount })}`;
  };
}
