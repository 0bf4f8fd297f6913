export { OpenStoreScreen as default } from '@/features/store-setup';
