import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { getPriceBeforeRecentDrop, type Listing } from '@/domain/listing';
import { formatAmount } from '@/domain/money';
import { calculateDropPercent } from '@/domain/priceDrop';
import { useOpenListing } from '@/hooks/useCatalogue';
import { useMountTime } from '@/hooks/useMountTime';

import { FavouriteButton } from '../FavouriteButton';
import { Amount, Badge, Icon, Photo, Text, Touchable } from '../ui';

interface ListingCardProps {
  listing: Listing;
  /** False on the store's own page. */
  showsStore?: boolean;
}

export function ListingCard({ listing, showsStore = true }: ListingCardProps) {
  const { t } = useTranslation();
  const openListing = useOpenListing();
  const previousPriceMinor = getPriceBeforeRecentDrop(listing, useMountTime());
  const percent =
    previousPriceMinor && calculateDropPercent(previousPriceMinor, listing.price_minor);

  const accessibilityLabel = [
    listing.name,
    formatAmount(listing.price_minor, listing.currency),
    percent && t('catalogue.card.priceDrop', { percent }),
    listing.store.name,
    listing.city_name,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View>
      <Touchable accessibilityLabel={accessibilityLabel} onPress={() => openListing(listing)}>
        <View style={styles.photo}>
          <Photo uri={listing.photo_urls[0]} />
          {percent ? (
            <Badge
              tone="success"
              icon="arrow-down"
              label={t('catalogue.card.percent', { percent })}
              style={styles.dropBadge}
            />
          ) : null}
        </View>
        <Amount amountMinor={listing.price_minor} currency={listing.currency} color="accentText" />
        <Text variant="small" numberOfLines={2} style={styles.name}>
          {listing.name}
        </Text>
        {showsStore && (
          <View style={styles.origin}>
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={styles.shrinking}
            >
              {listing.store.name}
            </Text>
            <View style={styles.city}>
              <Icon name="location-outline" size={12} color="textSecondary" />
              <Text
                variant="caption"
                color="textSecondary"
                numberOfLines={1}
                style={styles.shrinking}
              >
                {listing.city_name}
              </Text>
            </View>
          </View>
        )}
      </Touchable>
      <FavouriteButton target={listing} style={styles.favouriteButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { marginBottom: spacing.sm },
  favouriteButton: { position: 'absolute', top: 2, right: 2 },
  dropBadge: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
  name: { marginVertical: 2 },
  // The city moves to a second line instead of truncating the store's name.
  origin: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  city: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 1 },
  shrinking: { flexShrink: 1 },
});
