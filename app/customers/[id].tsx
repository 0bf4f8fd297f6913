import { useLocalSearchParams } from 'expo-router';

import { CashierGate, CustomerScreen } from '@/features/cashier';

export default function CustomerRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CashierGate>{(store) => <CustomerScreen store={store} customerId={id} />}</CashierGate>;
}
