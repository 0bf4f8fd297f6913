import { useLocalSearchParams } from 'expo-router';

import { CashierGate, OpeningBalanceScreen } from '@/features/cashier';

export default function OpeningBalanceRoute() {
  const { customerId } = useLocalSearchParams<{ customerId?: string }>();
  return (
    <CashierGate>
      {(store) => <OpeningBalanceScreen store={store} customerId={customerId} />}
    </CashierGate>
  );
}
