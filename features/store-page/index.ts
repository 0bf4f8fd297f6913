export { StorePageScreen } from './StorePageScreen';
