import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing, PublicStore } from '@/domain/listing';
import { useIsFavourite } from '@/hooks/useBuyer';
import { useServices } from '@/hooks/useServices';
import { playLightHaptic } from '@/services/device/haptics';

import { IconButton } from './ui';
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

type FavouriteButtonProps = Pick<ComponentProps<typeof IconButton>, 'variant' | 'style'> & {
  target: Listing | PublicStore;
};

/** Subscribes to its own target only, so a tap re-renders neither the card nor the list. */
export function FavouriteButton({ target, ...props }: FavouriteButtonProps) {
  const { t } = useTranslation();
  const { isFavourite, toggleFavourite } = useFavouriteToggle(target);
  return (
    <IconButton
      {...props}
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? 'accentFill' : 'textPrimary'}
      accessibilityLabel={t(isFavourite ? 'favourites.unsave' : 'favourites.save', {
        name: target.name,
      })}
      isSelected={isFavourite}
      onPress={toggleFavourite}
    />
  );
}
