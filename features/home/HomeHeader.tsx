import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeaderBar, Icon, SearchButton, Text, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';

interface HomeHeaderProps extends PropsWithChildren {
  cityName: string;
  action: ReactNode;
}

export function HomeHeader({ cityName, action, children }: HomeHeaderProps) {
  const { t } = useTranslation();
  return (
    <HeaderBar>
      <View style={styles.titleRow}>
        <Text variant="display" role="heading" style={styles.brand}>
          {t('common.appName')}
        </Text>
        <Touchable
          accessibilityLabel={t('catalogue.home.changeCity', { city: cityName })}
          onPress={() => router.push('/city')}
          style={styles.city}
        >
          <Icon name="location-outline" size={18} color="accentText" />
          <Text variant="bodyMedium" numberOfLines={1} style={styles.cityName}>
            {cityName}
          </Text>
          <Icon name="chevron-down" size={16} />
        </Touchable>
        {action}
      </View>
      <View style={styles.search}>
        <SearchButton
          label={t('catalogue.home.search', { city: cityName })}
          onPress={() => router.push('/search')}
        />
      </View>
      <View style={styles.chips}>{children}</View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  brand: { flexGrow: 1, flexShrink: 0, marginRight: spacing.md },
  city: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.sm,
  },
  cityName: { flexShrink: 1 },
  search: { paddingHorizontal: spacing.lg },
  chips: { paddingVertical: spacing.xs },
});
