import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, spacing } from '@/constants/theme';

import { Text } from './Text';

const TOAST_DURATION_MS = 3500;
const FOOTER_CLEARANCE = 144;

const ToastContext = createContext<(message: string) => void>(() => undefined);

/** Returns `showToast(message)`, for a brief confirmation such as "Link copied". */
export function useToast() {
  return use(ToastContext);
}

export function ToastProvider({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string } | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={(message) => setToast({ message })}>
      {children}
      {toast && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.toast, { bottom: insets.bottom + FOOTER_CLEARANCE }]}
        >
          <Text variant="smallMedium" color="textOnFill" align="center">
            {toast.message}
          </Text>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.button,
    backgroundColor: colors.textPrimary,
    pointerEvents: 'none',
  },
});
