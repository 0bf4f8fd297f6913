import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Header, Screen, ScrollingStateMessage, type IconName } from './ui';

interface UnavailableScreenProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Where a link leads when its target does not exist. */
export function UnavailableScreen(props: UnavailableScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('common.appName')} />}>
      <ScrollingStateMessage {...props}>
        <Button label={t('common.goHome')} onPress={() => router.dismissTo('/')} />
      </ScrollingStateMessage>
    </Screen>
  );
}
