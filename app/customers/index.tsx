import { CashierGate, CustomerListScreen } from '@/features/cashier';

export default function CustomerListRoute() {
  return <CashierGate>{(store) => <CustomerListScreen store={store} />}</CashierGate>;
}
