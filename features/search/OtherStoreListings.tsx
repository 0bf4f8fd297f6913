import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ListingCard } from '@/components/listings/ListingCard';
import { ListingCardSkeleton } from '@/components/listings/ListingCardSkeleton';
import { Banner, SectionTitle, Skeleton, Text } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import type { Listing } from '@/domain/listing';
import { useUnblockedListings } from '@/hooks/useStoreBlocking';

import { useSimilarListings } from './useSearchQueries';

function CardRowSkeleton() {
  return (
    <Skeleton style={styles.cards}>
      {Array.from({ length: 3 }, (_value, index) => (
        <ListingCardSkeleton key={index} style={styles.card} />
      ))}
    </Skeleton>
  );
}

/** "In other shops": the closest listings in the same city, cheapest first. */
export function OtherStoreListings({ listing }: { listing: Listing }) {
  const { t } = useTranslation();
  const remote = useSimilarListings(listing);
  const similarListings = useUnblockedListings(remote.data ?? []);

  function renderContent() {
    if (similarListings.length > 0) {
      return (
        <>
          <Text variant="caption" color="textSecondary" style={styles.caption}>
            {t(remote.isShowingSaved ? 'search.similar.saved' : 'search.similar.order')}
          </Text>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.cards}
          >
            {similarListings.map((similarListing) => (
              <View key={similarListing.id} style={styles.card}>
                <ListingCard listing={similarListing} />
              </View>
            ))}
          </ScrollView>
        </>
      );
    }
    if (remote.error) {
      return (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message={t('search.similar.loadFailed')}
          action={{ label: t('common.retry'), onPress: remote.refresh }}
          style={styles.failure}
        />
      );
    }
    if (remote.data === undefined) return <CardRowSkeleton />;
    return (
      <Text variant="caption" color="textSecondary" style={styles.caption}>
        {t('search.similar.none', { city: listing.city_name })}
      </Text>
    );
  }

  return (
    <View style={styles.section}>
      <SectionTitle title={t('search.similar.title')} />
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.lg, borderTopWidth: 1, borderTopColor: colors.divider },
  caption: { paddingHorizontal: spacing.lg },
  cards: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  card: { width: 140 },
  failure: { marginTop: spacing.sm },
});
