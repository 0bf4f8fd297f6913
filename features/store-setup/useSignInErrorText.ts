import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import type { SignInFailure } from '@/services/seller/remote/accountRequests';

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
