import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describePriceDrop, PriceDropBadge } from '@/components/PriceDropBadge';
import { Badge, Photo, sharedStyles, Text, Touchable } from '@/components/ui';
import { useSaveFeedback } from '@/components/useSaveFeedback';
import { colors, spacing } from '@/constants/theme';
import { MINUTE_MS } from '@/domain/duration';
import type { Notice } from '@/domain/engagement';
import { useMountTime } from '@/hooks/useMountTime';
import { useServices } from '@/hooks/useServices';

function describeAge(t: TFunction, ageMs: number): string {
  const minuteCount = Math.floor(ageMs / MINUTE_MS);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return t('favourites.notices.justNow');
  if (hourCount < 1) return t('favourites.notices.minutesAgo', { count: minuteCount });
  if (hourCount < 24) return t('favourites.notices.hoursAgo', { count: hourCount });
  return t('favourites.notices.daysAgo', { count: Math.floor(hourCount / 24) });
}

export function NoticeRow({ notice }: { notice: Notice }) {
  const { t } = useTranslation();
  const { buyerSession } = useServices();
  const showSaveFeedback = useSaveFeedback();
  const age = describeAge(t, useMountTime() - notice.created_at);
  const unreadLabel = notice.read ? null : t('favourites.notices.unread');
  const drop = {
    oldMinor: notice.old_minor,
    newMinor: notice.new_minor,
    currency: notice.currency,
  };

  function openItem() {
    showSaveFeedback(buyerSession.markNoticesRead(notice.item_id));
    router.push(`/i/${notice.item_id}`);
  }

  return (
    <Touchable
      accessibilityLabel={[unreadLabel, notice.item_name, describePriceDrop(t, drop), age]
        .filter(Boolean)
        .join(', ')}
      onPress={openItem}
      style={[sharedStyles.listRow, !notice.read && styles.unreadRow]}
    >
      <Photo uri={notice.photo_url} size={64} />
      <View style={styles.text}>
        <Text variant={notice.read ? 'body' : 'bodyMedium'} numberOfLines={2}>
          {notice.item_name}
        </Text>
        <PriceDropBadge {...drop} />
        <View style={styles.status}>
          <Text variant="caption" color="textSecondary">
            {age}
          </Text>
          {unreadLabel && <Badge tone="accent" label={unreadLabel} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  unreadRow: { backgroundColor: colors.inputBackground },
  text: { flex: 1, gap: spacing.xs },
  status: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
