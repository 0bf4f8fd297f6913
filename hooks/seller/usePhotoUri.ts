import { getPhotoUri } from '@/services/seller/sellerState';

import { useSellerState } from './useSellerState';

/** Returns the URI to display for a photo reference: its URL, or its file on this phone. */
export function usePhotoUri(reference: string | null | undefined): string | null {
  return useSellerState((state) => (reference ? getPhotoUri(state, reference) : null));
}
