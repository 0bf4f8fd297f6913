import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PendingState } from '@/components/DataState';
import { ListingGridSkeleton } from '@/components/listings/ListingGrid';
import { ShareButton } from '@/components/ShareButton';
import { Awning, BackButton, Screen } from '@/components/ui';
import { UnavailableScreen } from '@/components/UnavailableScreen';
import { colors, spacing } from '@/constants/theme';
import { buildStoreUrl } from '@/domain/links';
import type { PublicStore } from '@/domain/listing';
import { usePublicStore } from '@/hooks/useCatalogue';
import { useServices } from '@/hooks/useServices';

import { StoreCatalogue } from './StoreCatalogue';
import { StoreProfile, StoreProfileSkeleton } from './StoreProfile';

interface StorePageScreenProps {
  slug: string;
  renderHeaderAction?: (store: PublicStore) => ReactNode;
  renderFollowAction?: (store: PublicStore) => ReactNode;
}

export function StorePageScreen({
  slug,
  renderHeaderAction,
  renderFollowAction,
}: StorePageScreenProps) {
  const { t } = useTranslation();
  const { config } = useServices();
  const insets = useSafeAreaInsets();
  const remote = usePublicStore(slug);
  const store = remote.data;
  const storeUrl = buildStoreUrl(config.publicBaseUrl, store?.slug ?? slug);

  if (store === null) {
    return (
      <UnavailableScreen
        icon="lock-closed-outline"
        title={t('catalogue.store.unavailableTitle')}
        message={t('catalogue.store.unavailableMessage')}
      />
    );
  }

  const header = (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Awning height={28} />
      <View style={styles.toolbar}>
        <BackButton />
        {store && (
          <View style={styles.toolbarActions}>
            <ShareButton
              message={t('catalogue.store.shareMessage', { store: store.name, url: storeUrl })}
            />
            {renderHeaderAction?.(store)}
          </View>
        )}
      </View>
    </View>
  );

  return (
    <Screen header={header}>
      {store ? (
        <StoreCatalogue
          store={store}
          onRefresh={remote.refresh}
          profile={
            <StoreProfile
              store={store}
              storeUrl={storeUrl}
              followAction={renderFollowAction?.(store)}
            />
          }
        />
      ) : (
        <PendingState
          remote={remote}
          skeleton={
            <>
              <StoreProfileSkeleton />
              <ListingGridSkeleton />
            </>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.barBackground },
  toolbar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  toolbarActions: { flexDirection: 'row' },
});
