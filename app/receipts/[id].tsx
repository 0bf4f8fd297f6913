import { useLocalSearchParams } from 'expo-router';

import { CashierGate, ReceiptScreen } from '@/features/cashier';

export default function ReceiptRoute() {
  const { id, day, change } = useLocalSearchParams<{ id: string; day: string; change?: string }>();
  const changeMinor = Number.isSafeInteger(Number(change)) ? Number(change) : null;
  return (
    <CashierGate>
      {(store) => (
        <ReceiptScreen store={store} entryId={id} businessDay={day} changeMinor={changeMinor} />
      )}
    </CashierGate>
  );
}
