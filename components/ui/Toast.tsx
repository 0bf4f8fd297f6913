import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';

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
          style={[styles.position, { bottom: insets.bottom + FOOTER_CLEARANCE }]}
        >
          <View style={styles.toast}>
            <Text variant="small" color="textOnFill" align="center">
              {toast.message}
            </Text>
          </View>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  position: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  // Rounder and lighter than a button, so that it does not invite a tap.
  toast: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: spacing.xl,
    backgroundColor: colors.textSecondary,
  },
});
