import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner, Header, Screen } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import { getItemStatus } from '@/domain/item';
import { buildStoreUrl } from '@/domain/links';
import type { Store } from '@/domain/store';
import { useSellerState } from '@/hooks/seller/useSellerState';
import { useServices } from '@/hooks/useServices';

import { LinkActions } from './LinkActions';
import { Poster } from './Poster';
import { PosterActions } from './PosterActions';
import { PrintablePoster } from './PrintablePoster';
import { UnpublishedStoreMessage } from './UnpublishedStoreMessage';

const PREVIEW_WIDTH_RATIO = 0.72;
const MAX_PREVIEW_WIDTH = 360;

export function ShareCatalogueScreen({ store }: { store: Store }) {
  const { t } = useTranslation();
  const { config } = useServices();
  const { width: windowWidth } = useWindowDimensions();
  const posterRef = useRef<View>(null);
  const isPublished = useSellerState(
    (state) => state.isStoreSynced && state.accessIssue !== 'suspended',
  );
  const hasActiveItem = useSellerState((state) =>
    [...state.items.values()].some((item) => getItemStatus(item) === 'active'),
  );

  const header = <Header title={t('share.title')} />;
  if (!isPublished) {
    return (
      <Screen header={header}>
        <UnpublishedStoreMessage />
      </Screen>
    );
  }

  const storeUrl = buildStoreUrl(config.publicBaseUrl, store.slug);
  const previewWidth = Math.min(windowWidth * PREVIEW_WIDTH_RATIO, MAX_PREVIEW_WIDTH);
  return (
    <Screen header={header} footer={<PosterActions posterRef={posterRef} />}>
      {!hasActiveItem && (
        <Banner
          tone="warning"
          icon="pricetags-outline"
          message={t('share.emptyCatalogue')}
          action={{ label: t('share.addItem'), onPress: () => router.push('/items/new') }}
        />
      )}
      <ScrollView contentContainerStyle={styles.content}>
        <LinkActions storeName={store.name} storeUrl={storeUrl} />
        <View
          accessible
          role="img"
          aria-label={t('share.poster.description', { store: store.name })}
          style={styles.preview}
        >
          <Poster store={store} storeUrl={storeUrl} width={previewWidth} />
        </View>
      </ScrollView>
      <PrintablePoster ref={posterRef} store={store} storeUrl={storeUrl} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg },
  preview: { alignSelf: 'center', borderWidth: 1, borderColor: colors.divider },
});
