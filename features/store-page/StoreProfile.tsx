import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Text } from '@/components/ui';
import { WhatsAppButton } from '@/components/WhatsAppButton';
import { colors, spacing } from '@/constants/theme';
import type { PublicStore } from '@/domain/listing';
import { useLabels } from '@/hooks/useLabels';

interface StoreProfileProps {
  store: PublicStore;
  storeUrl: string;
  followAction: ReactNode;
}

export function StoreProfile({ store, storeUrl, followAction }: StoreProfileProps) {
  const { t } = useTranslation();
  const { describeStore, formatItemCount } = useLabels();

  return (
    <View style={styles.profile}>
      <View style={styles.identity}>
        <Avatar name={store.name} logoUri={store.logo_url} size={64} />
        <View style={styles.fill}>
          <Text variant="title" role="heading">
            {store.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {`${describeStore(store, store.city_name)} · ${formatItemCount(store.item_count)}`}
          </Text>
        </View>
      </View>
      {store.description ? <Text>{store.description}</Text> : null}
      <View style={styles.actions}>
        <View style={styles.fill}>{followAction}</View>
        <View style={styles.fill}>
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
  actions: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
});
