import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';

import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';
import { Text } from './Text';

export function BackButton({ onPress = navigateBack }: { onPress?: () => void }) {
  const { t } = useTranslation();
  return <IconButton icon="chevron-back" accessibilityLabel={t('common.back')} onPress={onPress} />;
}

/** The bar at the top of a screen, clear of the status bar. */
export function HeaderBar({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return <View style={[styles.bar, { paddingTop: insets.top }]}>{children}</View>;
}

interface HeaderProps extends PropsWithChildren {
  /** Fixed text only, since it is set in the serif face. */
  title: string;
  /** False on the tab screens. */
  hasBackButton?: boolean;
  onBack?: () => void;
  actions?: ReactNode;
}

/** A title bar. Children go under the title, inside the bar. */
export function Header({ title, hasBackButton = true, onBack, actions, children }: HeaderProps) {
  return (
    <HeaderBar>
      <View style={styles.row}>
        {hasBackButton && <BackButton onPress={onBack} />}
        <Text variant="heading" role="heading" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.barBackground,
  },
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
  },
  title: { flex: 1, margin: spacing.xs },
});
