import { CashierGate, PaymentScreen } from '@/features/cashier';

export default function PaymentRoute() {
  return <CashierGate>{(store) => <PaymentScreen store={store} />}</CashierGate>;
}
