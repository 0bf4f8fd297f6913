import { useIsFocused } from 'expo-router';
import { useEffect, type PropsWithChildren } from 'react';
import { Keyboard, Modal } from 'react-native';

interface ScreenModalProps extends PropsWithChildren {
  /** Called by Android's back button. */
  onClose: () => void;
  isTransparent?: boolean;
}

/**
 * An edge-to-edge native modal that is open for as long as it is mounted. It is hidden while a
 * link or a push has opened another screen, which it would cover.
 */
export function ScreenModal({ onClose, isTransparent = false, children }: ScreenModalProps) {
  const isScreenFocused = useIsFocused();
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      visible={isScreenFocused}
      transparent={isTransparent}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
