import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorMessage, Text } from '@/components/ui';

import type { CodeRequest, SentCode } from './useCodeRequest';

/** Counts from the clock, because timers pause while the seller reads the SMS in another app. */
function useRemainingSeconds(endTimeMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const remainingSeconds = Math.max(0, Math.ceil((endTimeMs - nowMs) / 1000));
  const isRunning = remainingSeconds > 0;
  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);
  return remainingSeconds;
}

export function ResendControl({
  sentCode,
  codeRequest,
}: {
  sentCode: SentCode;
  codeRequest: CodeRequest;
}) {
  const { t } = useTranslation();
  const seconds = useRemainingSeconds(sentCode.resendTimeMs);

  if (seconds > 0) {
    const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
    return (
      <Text variant="small" color="textSecondary">
        {t('seller.signIn.resendIn', { time })}
      </Text>
    );
  }
  return (
    <>
      <Button
        label={t('seller.signIn.resend')}
        icon="refresh"
        variant="outline"
        isLoading={codeRequest.isSending}
        onPress={() => void codeRequest.sendCode(sentCode.phone)}
      />
      {codeRequest.error && <ErrorMessage message={codeRequest.error} />}
    </>
  );
}
