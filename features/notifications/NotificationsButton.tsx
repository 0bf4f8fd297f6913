import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '@/components/ui';
import { colors, radius, spacing } from '@/constants/theme';
import { useNoticesRefresh } from '@/hooks/useBuyer';

import { useNotices } from './useNotices';

const MAX_DISPLAYED_COUNT = 9;

export function NotificationsButton() {
  const { t } = useTranslation();
  useNoticesRefresh();
  const count = useNotices().filter((notice) => !notice.read).length;

  return (
    <View>
      <IconButton
        icon="notifications-outline"
        accessibilityLabel={
          count > 0 ? t('favourites.notices.unreadCount', { count }) : t('favourites.notices.title')
        }
        onPress={() => router.push('/notifications')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="tabLabel" color="textOnFill" allowFontScaling={false}>
            {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    right: -2,
    minWidth: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.barBackground,
    backgroundColor: colors.accentFill,
    pointerEvents: 'none',
  },
});
