import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing, PublicStore } from '@/domain/listing';

import { IconButton } from './ui';
import { useFavouriteToggle } from './useFavouriteToggle';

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
