import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '@/constants/theme';

import { Button } from './Button';
import { ScreenModal } from './ScreenModal';
import { Text } from './Text';

interface ConfirmDialogProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
}

/** A confirmation that is open for as long as it is mounted. Children go above the buttons. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  cancelLabel,
  isDestructive = true,
  isLoading,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <ScreenModal isTransparent onClose={onCancel}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centred}>
        <View role="alertdialog" style={styles.dialog}>
          <Text variant="price" role="heading">
            {title}
          </Text>
          <Text color="textSecondary" style={styles.message}>
            {message}
          </Text>
          {children}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t('common.cancel')} variant="outline" onPress={onCancel} />
        </View>
      </ScrollView>
    </ScreenModal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centred: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  dialog: {
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radius.panel,
    backgroundColor: colors.screenBackground,
  },
  message: { marginBottom: spacing.md },
});
