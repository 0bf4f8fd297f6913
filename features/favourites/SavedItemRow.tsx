import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { describePriceDrop, PriceDropBadge } from '@/components/PriceDropBadge';
import { Amount, Photo } from '@/components/ui';
import { formatAmount } from '@/domain/money';
import { getSavedItemOldPrice, type SavedItem } from '@/domain/savedFavourite';
import { useOpenListing } from '@/hooks/useCatalogue';
import { useMountTime } from '@/hooks/useMountTime';

import { FavouriteRow } from './FavouriteRow';

const NARROW_WINDOW_WIDTH = 360;

export function SavedItemRow({ savedItem }: { savedItem: SavedItem }) {
  const { t } = useTranslation();
  const openListing = useOpenListing();
  const photoSize = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 64 : 84;
  const listing = savedItem.target;
  const { price_minor: newMinor, currency } = listing;
  const oldMinor = getSavedItemOldPrice(savedItem, useMountTime());
  const drop = oldMinor === null ? null : { oldMinor, newMinor, currency };

  return (
    <FavouriteRow
      favourite={savedItem}
      thumbnail={<Photo uri={listing.photo_urls[0]} size={photoSize} />}
      subtitle={`${listing.store.name} · ${listing.city_name}`}
      detailLabel={drop ? describePriceDrop(t, drop) : formatAmount(newMinor, currency)}
      onPress={() => openListing(listing)}
    >
      {drop ? (
        <PriceDropBadge {...drop} />
      ) : (
        <Amount amountMinor={newMinor} currency={currency} color="accentText" />
      )}
    </FavouriteRow>
  );
}
