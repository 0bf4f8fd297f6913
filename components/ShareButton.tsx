import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { IconButton, useToast } from './ui';

/** Opens the system share sheet. `message` contains the link, since Android has no URL field. */
export function ShareButton({ message }: { message: string }) {
  const { t } = useTranslation();
  const showToast = useToast();
  return (
    <IconButton
      icon="share-social-outline"
      accessibilityLabel={t('common.share')}
      onPress={() =>
        void Share.share({ message }).catch(() => showToast(t('common.failure.title')))
      }
    />
  );
}
