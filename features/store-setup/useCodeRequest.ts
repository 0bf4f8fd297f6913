import { useState } from 'react';

import { SIGN_IN_CODE_INTERVAL_MS } from '@/domain/limits';
import { useLanguage } from '@/hooks/usePreferences';
import { useServices } from '@/hooks/useServices';

import { useSignInErrorText } from './useSignInErrorText';

export interface SentCode {
  phone: string;
  /** The earliest time at which the server sends another code. */
  resendTimeMs: number;
}

export type CodeRequest = ReturnType<typeof useCodeRequest>;

export function useCodeRequest() {
  const { sellerSession } = useServices();
  const language = useLanguage();
  const describeError = useSignInErrorText();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [isSending, setIsSending] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function sendCode(phone: string) {
    setIsSending(true);
    setError(null);
    const result = await sellerSession.requestCode(phone, language);
    setIsSending(false);
    if ('value' in result) {
      setSentCode({ phone, resendTimeMs: Date.now() + SIGN_IN_CODE_INTERVAL_MS });
    } else if (result.errorCode === 'code_requested_too_soon' && result.retryAfterSeconds) {
      // The code sent moments ago is still valid, also when that request's response was lost.
      setSentCode({ phone, resendTimeMs: Date.now() + 1000 * result.retryAfterSeconds });
    } else {
      setError(describeError(result));
    }
  }

  function resetRequest() {
    setSentCode(null);
    setError(null);
  }

  return { sentCode, isSending, error, sendCode, resetRequest };
}
