import type { Listing, PublicStore } from '@/domain/listing';
import { useIsFavourite } from '@/hooks/useBuyer';
import { useServices } from '@/hooks/useServices';
import { playLightHaptic } from '@/services/device/haptics';

import { useSaveFeedback } from './useSaveFeedback';

export function useFavouriteToggle(target: Listing | PublicStore) {
  const { buyerSession } = useServices();
  const showSaveFeedback = useSaveFeedback();
  const isFavourite = useIsFavourite(target.id);

  function toggleFavourite() {
    if (!isFavourite) playLightHaptic();
    showSaveFeedback(buyerSession.toggleFavourite(target));
  }

  return { isFavourite, toggleFavourite };
}
