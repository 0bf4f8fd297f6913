import { CashierGate, SalesHistoryScreen } from '@/features/cashier';

export default function SalesHistoryRoute() {
  return <CashierGate>{(store) => <SalesHistoryScreen store={store} />}</CashierGate>;
}
