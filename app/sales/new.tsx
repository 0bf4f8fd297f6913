import { CashierGate, NewSaleScreen } from '@/features/cashier';

export default function NewSaleRoute() {
  return <CashierGate>{(store) => <NewSaleScreen store={store} />}</CashierGate>;
}
