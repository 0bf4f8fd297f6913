import { useNavigation } from 'expo-router';
import {
  StackActions,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from 'expo-router/react-navigation';
import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog } from '../ui';

interface LeaveGuardProps {
  hasChanges: boolean;
  /** A ref, because a form navigates in the same tick in which it is saved. */
  isSavedRef: RefObject<boolean>;
  onDiscard?: () => void;
  /** Adds a button that leaves without calling `onDiscard`. */
  canFinishLater?: boolean;
  /** Holds that button back, because the stored form does not have the photo yet. */
  isImportingPhoto?: boolean;
}

/** Asks before the back button or gesture leaves a form that has unsaved changes. */
export function LeaveGuard({
  hasChanges,
  isSavedRef,
  onDiscard,
  canFinishLater,
  isImportingPhoto,
}: LeaveGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isLeavingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // A covered screen cannot show a dialog, so the screens that a link opened over it close first.
  function uncoverForm() {
    const routes = navigation.getState()?.routes ?? [];
    const coveringCount = routes.length - 1 - routes.findIndex(({ key }) => key === route.key);
    if (coveringCount > 0) navigation.dispatch(StackActions.pop(coveringCount));
  }

  usePreventRemove(hasChanges, ({ data }) => {
    if (isSavedRef.current || isLeavingRef.current) return navigation.dispatch(data.action);
    setBlockedAction(data.action);
    uncoverForm();
  });

  if (!blockedAction) return null;

  const leaveScreen = () => {
    isLeavingRef.current = true;
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  return (
    <ConfirmDialog
      title={t('seller.form.discardTitle')}
      message={t(canFinishLater ? 'seller.form.keepMessage' : 'seller.form.discardMessage')}
      confirmLabel={t('seller.form.discard')}
      cancelLabel={t('seller.form.keepEditing')}
      onConfirm={() => {
        onDiscard?.();
        leaveScreen();
      }}
      onCancel={() => setBlockedAction(null)}
    >
      {canFinishLater && (
        <Button
          label={t('seller.form.finishLater')}
          isLoading={isImportingPhoto}
          onPress={leaveScreen}
        />
      )}
    </ConfirmDialog>
  );
}
