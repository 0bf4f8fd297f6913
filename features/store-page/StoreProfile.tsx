import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, SkeletonBlock, Text } from '@/components/ui';
import { WhatsAppButton } from '@/components/WhatsAppButton';
import { colors, radius, sizes, spacing } from '@/constants/theme';
import type { PublicStore } from '@/domain/listing';
import { useLabels } from '@/hooks/useLabels';

const LOGO_SIZE = 64;
/** A longer name would fill a small screen at the title size. */
const MAX_TITLE_CHARACTER_COUNT = 24;

interface StoreProfileProps {
  store: PublicStore;
  storeUrl: string;
  followAction: ReactNode;
}

export function StoreProfile({ store, storeUrl, followAction }: StoreProfileProps) {
  const { t } = useTranslation();
  const { describeStoreWithCount } = useLabels();

  return (
    <View style={styles.profile}>
      <View style={styles.identity}>
        <Avatar name={store.name} logoUri={store.logo_url} size={LOGO_SIZE} />
        <View style={styles.fill}>
          <Text
            variant={store.name.length > MAX_TITLE_CHARACTER_COUNT ? 'price' : 'title'}
            role="heading"
          >
            {store.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {describeStoreWithCount(store)}
          </Text>
        </View>
      </View>
      {store.description ? <Text>{store.description}</Text> : null}
      <View style={styles.actions}>
        <View style={styles.action}>{followAction}</View>
        <View style={styles.action}>
          <WhatsAppButton
            label={t('catalogue.store.whatsapp')}
            phoneNumber={store.whatsapp}
            message={t('catalogue.store.contactMessage', { store: store.name, url: storeUrl })}
          />
        </View>
      </View>
    </View>
  );
}

export function StoreProfileSkeleton() {
  return (
    <View style={styles.profile}>
      <View style={styles.identity}>
        <SkeletonBlock width={LOGO_SIZE} height={LOGO_SIZE} borderRadius={radius.full} />
        <SkeletonBlock width="55%" height={22} />
      </View>
      <SkeletonBlock width="100%" height={sizes.button} borderRadius={radius.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  profile: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.barBackground,
  },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '48%' },
  fill: { flex: 1 },
});
