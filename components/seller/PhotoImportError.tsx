import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';

import type { PhotoErrorCode } from '@/services/device/photoErrors';

import { Button, ErrorMessage } from '../ui';

export function PhotoImportError({ errorCode }: { errorCode: PhotoErrorCode }) {
  const { t } = useTranslation();
  if (errorCode === 'storage_failed') return <ErrorMessage message={t('common.saveFailed')} />;
  return (
    <>
      <ErrorMessage message={t(`items.photos.errors.${errorCode}`)} />
      {errorCode === 'gallery_denied' && (
        <Button
          label={t('common.openSettings')}
          icon="settings-outline"
          variant="outline"
          onPress={() => void Linking.openSettings()}
        />
      )}
    </>
  );
}
