import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { SyncBanner } from '@/components/seller/SyncStatus';
import { useSyncRefresh } from '@/components/seller/useSyncRefresh';
import { Avatar, Header, IconButton, Screen, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { getStoreLogo, type Store } from '@/domain/store';
import { usePhotoUri } from '@/hooks/seller/usePhotoUri';
import { useSellerState } from '@/hooks/seller/useSellerState';
import { useLabels } from '@/hooks/useLabels';

import { NextStepCard } from './NextStepCard';
import { StoreMenu } from './StoreMenu';

/** A longer word would be split in the large face at 320 dp with 130% text. */
const MAX_LARGE_NAME_LENGTH = 11;

export function MyStoreHeader() {
  const { t } = useTranslation();
  return (
    <Header
      title={t('seller.myStore.title')}
      hasBackButton={false}
      actions={
        <IconButton
          icon="settings-outline"
          accessibilityLabel={t('seller.myStore.settings')}
          onPress={() => router.push('/settings')}
        />
      }
    />
  );
}

export function MyStoreScreen({ store }: { store: Store }) {
  const { t } = useTranslation();
  const { describeStore } = useLabels();
  const refresh = useSyncRefresh();
  const items = [...useSellerState((state) => state.items).values()];
  const logoUri = usePhotoUri(getStoreLogo(store));

  return (
    <Screen header={<MyStoreHeader />}>
      <SyncBanner />
      <ScrollView
        refreshControl={<RefreshControl {...refresh} />}
        contentContainerStyle={styles.content}
      >
        <View style={styles.identity}>
          <Avatar name={store.name} logoUri={logoUri} size={64} />
          <View style={styles.identityText}>
            <Text
              variant={store.name.length > MAX_LARGE_NAME_LENGTH ? 'price' : 'title'}
              numberOfLines={3}
            >
              {store.name}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {describeStore(store, store.city_name)}
            </Text>
          </View>
          <IconButton
            icon="pencil"
            accessibilityLabel={t('seller.storeForm.editHeader')}
            onPress={() => router.push('/edit-store')}
          />
        </View>
        <NextStepCard isEmpty={items.length === 0} />
        <StoreMenu store={store} items={items} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.lg,
    paddingRight: spacing.md,
  },
  identityText: { flex: 1, gap: 2, marginLeft: spacing.md },
});
