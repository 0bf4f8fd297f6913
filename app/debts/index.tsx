import { CashierGate, DebtsScreen } from '@/features/cashier';

export default function DebtsRoute() {
  return <CashierGate>{(store) => <DebtsScreen store={store} />}</CashierGate>;
}
