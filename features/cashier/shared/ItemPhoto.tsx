import { Photo } from '@/components/ui';
import { getItemPhotos, type Item } from '@/domain/item';
import { usePhotoUri } from '@/hooks/seller/usePhotoUri';

export const ITEM_PHOTO_SIZE = 48;

/** The cover of `item`, or a placeholder for a draft without photos or a deleted item. */
export function ItemPhoto({ item }: { item: Item | undefined }) {
  const uri = usePhotoUri(item && getItemPhotos(item)[0]);
  return <Photo uri={uri} size={ITEM_PHOTO_SIZE} placeholderIcon="pricetag-outline" />;
}
