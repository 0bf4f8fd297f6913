import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PendingState, SavedResultsBanner } from '@/components/DataState';
import { ShareButton } from '@/components/ShareButton';
import { BackButton, Footer, Header, Screen, Skeleton, SkeletonBlock } from '@/components/ui';
import { UnavailableScreen } from '@/components/UnavailableScreen';
import { WhatsAppButton } from '@/components/WhatsAppButton';
import { colors, spacing } from '@/constants/theme';
import { buildItemUrl } from '@/domain/links';
import type { Listing } from '@/domain/listing';
import { formatAmount } from '@/domain/money';
import { useListing } from '@/hooks/useCatalogue';
import { useServices } from '@/hooks/useServices';

import { ItemSummary } from './ItemSummary';
import { PhotoGallery, useGalleryHeight } from './PhotoGallery';

const TOOLBAR_HEIGHT = 60;

function ItemSkeleton() {
  const galleryHeight = useGalleryHeight();
  return (
    <Skeleton>
      <SkeletonBlock width="100%" height={galleryHeight} />
      <View style={styles.skeletonLines}>
        <SkeletonBlock width="45%" height={30} />
        <SkeletonBlock width="80%" height={18} />
        <SkeletonBlock width="100%" height={68} />
      </View>
    </Skeleton>
  );
}

interface ItemDetailScreenProps {
  itemId: string;
  renderHeaderAction?: (listing: Listing) => ReactNode;
  renderReportAction?: (listing: Listing) => ReactNode;
  /** A section under the description, which supplies its own screen gutter. */
  renderRelated?: (listing: Listing) => ReactNode;
}

export function ItemDetailScreen({
  itemId,
  renderHeaderAction,
  renderReportAction,
  renderRelated,
}: ItemDetailScreenProps) {
  const { t } = useTranslation();
  const { config } = useServices();
  const insets = useSafeAreaInsets();
  const remote = useListing(itemId);
  const listing = remote.data;
  const galleryHeight = useGalleryHeight();
  const [isPastGallery, setIsPastGallery] = useState(false);

  if (listing === null) {
    return (
      <UnavailableScreen
        icon="pricetag-outline"
        title={t('common.noLongerAvailable')}
        message={t('catalogue.item.unavailableMessage')}
      />
    );
  }

  if (listing === undefined) {
    return (
      <Screen header={<Header title={t('common.appName')} />}>
        <PendingState remote={remote} skeleton={<ItemSkeleton />} />
      </Screen>
    );
  }

  const messageValues = {
    name: listing.name,
    price: formatAmount(listing.price_minor, listing.currency),
    store: listing.store.name,
    url: buildItemUrl(config.publicBaseUrl, listing.id),
  };

  const header = (
    <View style={[styles.statusBar, { paddingTop: insets.top }]}>
      {remote.isShowingSaved && <SavedResultsBanner />}
    </View>
  );

  const footer = (
    <Footer>
      <WhatsAppButton
        label={t('catalogue.item.messageSeller')}
        phoneNumber={listing.store.whatsapp}
        message={t('catalogue.item.orderMessage', messageValues)}
      />
    </Footer>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScrollView
        contentContainerStyle={styles.content}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setIsPastGallery(nativeEvent.contentOffset.y > galleryHeight - TOOLBAR_HEIGHT)
        }
        refreshControl={
          <RefreshControl refreshing={remote.isRefreshing} onRefresh={remote.refresh} />
        }
      >
        <PhotoGallery photoUrls={listing.photo_urls} />
        <ItemSummary listing={listing} reportAction={renderReportAction?.(listing)} />
        {renderRelated?.(listing)}
      </ScrollView>
      <View style={[styles.toolbar, isPastGallery && styles.opaqueToolbar]}>
        <BackButton />
        <View style={styles.toolbarActions}>
          <ShareButton message={t('catalogue.item.shareMessage', messageValues)} />
          {renderHeaderAction?.(listing)}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusBar: { backgroundColor: colors.barBackground },
  content: { paddingBottom: spacing.xl },
  toolbar: {
    position: 'absolute',
    width: '100%',
    top: 0,
    height: TOOLBAR_HEIGHT,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  opaqueToolbar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.barBackground,
    pointerEvents: 'auto',
  },
  toolbarActions: { flexDirection: 'row' },
  skeletonLines: { gap: spacing.md, padding: spacing.lg },
});
