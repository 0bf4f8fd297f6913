import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { createI18n } from '@/services/i18n';

import { Button, Screen, ScrollingStateMessage } from './ui';

/** Rendered outside the router and the providers, so its text is in the phone's language. */
export function StartupFailureScreen({ onRetry }: { onRetry: () => void }) {
  const [{ t }] = useState(createI18n);
  useEffect(() => SplashScreen.hide(), []);

  return (
    <Screen>
      <ScrollingStateMessage
        icon="construct-outline"
        title={t('common.startupFailure.title')}
        message={t('common.startupFailure.message')}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
      </ScrollingStateMessage>
    </Screen>
  );
}
