import { useSellerState } from '@/hooks/seller/useSellerState';

/** Negative when the customer has overpaid, and 0 when `customerId` is null. */
export function useCustomerBalance(customerId: string | null): number {
  return useSellerState((state) =>
    customerId === null ? 0 : (state.debts.get(customerId)?.balanceMinor ?? 0),
  );
}
