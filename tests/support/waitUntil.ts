export { waitUntil } from '@/dev/scripts/waitUntil';
