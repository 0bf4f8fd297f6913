import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog } from '../ui';

interface LeaveGuardProps {
  hasChanges: boolean;
  /** A ref, because a form navigates in the same tick in which it is saved. */
  isSavedRef: RefObject<boolean>;
  onDiscard?: () => void;
  /** Adds a button that leaves without calling `onDiscard`. */
  keepLabel?: string;
}

/** Asks before the back button or gesture leaves a form that has unsaved changes. */
export function LeaveGuard({ hasChanges, isSavedRef, onDiscard, keepLabel }: LeaveGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  if (!blockedAction) return null;

  const leave = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  return (
    <ConfirmDialog
      title={t('seller.form.discardTitle')}
      message={t(keepLabel ? 'seller.form.keepMessage' : 'seller.form.discardMessage')}
      confirmLabel={t('seller.form.discard')}
      cancelLabel={t('seller.form.keepEditing')}
      onConfirm={() => {
        onDiscard?.();
        leave();
      }}
      onCancel={() => setBlockedAction(null)}
    >
      {keepLabel ? <Button label={keepLabel} onPress={leave} /> : null}
    </ConfirmDialog>
  );
}
