import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '@/constants/theme';

import { Icon, Text, Touchable } from './ui';

const TABS = [
  { routeName: 'index', labelKey: 'home', icon: 'home' },
  { routeName: 'favourites', labelKey: 'favourites', icon: 'heart' },
  { routeName: 'sell', labelKey: 'sell', icon: 'add' },
  { routeName: 'cashier', labelKey: 'cashier', icon: 'calculator' },
  { routeName: 'my-store', labelKey: 'myStore', icon: 'storefront' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();

  function selectTab(routeName: string) {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(routeName);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isActive = state.routes[state.index]?.name === routeName;
        const color = isActive ? 'accentText' : 'textSecondary';
        const label = t(`common.tabs.${labelKey}`);
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isActive}
            accessibilityLabel={label}
            onPress={() => selectTab(routeName)}
            style={styles.tab}
          >
            {routeName === 'sell' ? (
              <View style={styles.sellButton}>
                <Icon name={icon} size={26} color="textOnFill" />
              </View>
            ) : (
              <Icon name={isActive ? icon : `${icon}-outline`} size={24} color={color} />
            )}
            <Text variant="tabLabel" color={color} numberOfLines={1} maxFontSizeMultiplier={1}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.barBackground,
  },
  tab: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    paddingBottom: spacing.sm,
  },
  sellButton: {
    marginTop: -spacing.md,
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.panel,
    backgroundColor: colors.textPrimary,
  },
});
