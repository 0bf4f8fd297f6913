import { useTranslation } from 'react-i18next';

import { IconButton } from './ui';
import { useShareMessage } from './useShareMessage';

export function ShareButton({ message }: { message: string }) {
  const { t } = useTranslation();
  const { openShareSheet } = useShareMessage();
  return (
    <IconButton
      icon="share-social-outline"
      accessibilityLabel={t('common.share')}
      onPress={() => openShareSheet(message)}
    />
  );
}
