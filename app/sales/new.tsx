import { useLocalSearchParams } from 'expo-router';

import { CashierGate, NewSaleScreen } from '@/features/cashier';

export default function NewSaleRoute() {
  // A receipt returns here with its sale's id, which resets the search text and the scroll offset.
  const { after } = useLocalSearchParams<{ after?: string }>();
  return <CashierGate>{(store) => <NewSaleScreen key={after} store={store} />}</CashierGate>;
}
