import { router } from 'expo-router';

export function openCustomer(customerId: string): void {
  router.navigate({ pathname: '/customers/[id]', params: { id: customerId } });
}
