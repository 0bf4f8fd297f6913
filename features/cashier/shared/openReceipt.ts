import { router } from 'expo-router';

export function openReceipt(record: { id: string; business_day: string }): void {
  router.push({ pathname: '/receipts/[id]', params: { id: record.id, day: record.business_day } });
}
