import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { Button } from './ui';

interface CameraPermissionButtonsProps {
  canAskAgain: boolean;
  requestPermission: () => Promise<unknown>;
  variant?: 'primary' | 'outline';
}

/** Allow stays when the system no longer asks, because it also picks up a change in Settings. */
export function CameraPermissionButtons({
  canAskAgain,
  requestPermission,
  variant,
}: CameraPermissionButtonsProps) {
  const { t } = useTranslation();
  return (
    <>
      <Button
        label={t('common.scanner.allow')}
        variant={variant}
        onPress={() => void requestPermission()}
      />
      {!canAskAgain && (
        <Button
          label={t('common.openSettings')}
          variant="link"
          onPress={() => void Linking.openSettings()}
        />
      )}
    </>
  );
}
