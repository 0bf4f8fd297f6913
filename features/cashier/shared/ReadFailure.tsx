import { useTranslation } from 'react-i18next';

import { Button, ScrollingStateMessage } from '@/components/ui';

/** Shown when the phone's storage could not be read. The network is not involved. */
export function ReadFailure({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <ScrollingStateMessage
      icon="construct-outline"
      title={t('cashier.readFailed.title')}
      message={t('cashier.readFailed.message')}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
    </ScrollingStateMessage>
  );
}
