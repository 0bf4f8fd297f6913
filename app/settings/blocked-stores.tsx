export { BlockedStoresScreen as default } from '@/features/safety';
