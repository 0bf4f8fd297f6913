import { useStore } from 'zustand';

import type { SellerState } from '@/services/seller/sellerState';

import { useServices } from '../useServices';

/** `selector` must return a part of the state or a primitive, not a new object. */
export function useSellerState<Selection>(selector: (state: SellerState) => Selection): Selection {
  return useStore(useServices().sellerSession.state, selector);
}
