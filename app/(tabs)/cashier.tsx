import { CashierGate, ReportsScreen } from '@/features/cashier';

export default function CashierRoute() {
  return <CashierGate isTab>{(store) => <ReportsScreen store={store} />}</CashierGate>;
}
