import { useLocalSearchParams } from 'expo-router';

import { FavouriteButton } from '@/components/FavouriteButton';
import { ItemDetailScreen } from '@/features/item-detail';
import { ReportButton } from '@/features/safety';
import { OtherStoreListings } from '@/features/search';

export default function ItemRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ItemDetailScreen
      itemId={id}
      renderHeaderAction={(listing) => <FavouriteButton target={listing} />}
      renderReportAction={(listing) => <ReportButton itemId={listing.id} />}
      renderRelated={(listing) => <OtherStoreListings listing={listing} />}
    />
  );
}
